import type { Device } from '@/device/device';
import { COUNTRY_LANGUAGES, type CountryCode } from '@/domain/country';
import type { Dataset } from '@/domain/dataset';
import type { Dependencies } from '@/hooks/use-dependencies';
import { getSavedItemKey, KEPT_RESULT_KEY, STORAGE_VERSION } from '@/storage/records';
import { createFakeStorage, type FakeStorage } from '@test/fake-storage';
import dayjs from 'dayjs';

import type { ScenarioName } from './scenario-names';
import { createShortlist } from './shortlist';
import { FIXED_DISTRICT_IDS } from '../sample/sample-ids';
import { SAMPLE_DATA_DATE } from '../sample/sources';

const LARGEST_FONT_SCALE = 2;
const STALE_DATA_AGE_MONTHS = 14;

/** Every scenario keeps the user data in memory, so that it leaves the device's own storage untouched. */
export function applyScenarios(dependencies: Dependencies, names: ScenarioName[]): Dependencies {
  if (names.length === 0) return dependencies;

  const { dataset, device } = dependencies;
  const countryCode = names.includes('slovak') ? 'SK' : 'CZ';
  return {
    dataset: names.includes('render-error') ? createFailingDataset(dataset, countryCode) : dataset,
    storage: createScenarioStorage(dataset, countryCode, names),
    device: createScenarioDevice(device, names),
  };
}

function createScenarioStorage(
  dataset: Dataset,
  countryCode: CountryCode,
  names: ScenarioName[],
): FakeStorage {
  const settings = {
    countryCode,
    uiLanguage: COUNTRY_LANGUAGES[countryCode],
    ...(!names.includes('first-run') && { districtId: FIXED_DISTRICT_IDS[countryCode], onboarded: true }),
  };
  const entries: Record<string, string> = {};
  if (names.includes('corrupt-storage')) entries[getSavedItemKey('truncated')] = '{"version":1,"data":{"prov';
  if (names.includes('newer-version')) {
    entries[KEPT_RESULT_KEY] = JSON.stringify({ version: STORAGE_VERSION + 1 });
  }

  return createFakeStorage({
    userData: { settings, ...(names.includes('shortlist') && createShortlist(dataset, countryCode)) },
    entries,
    isReadFailing: names.includes('failed-read'),
    isWriteFailing: names.includes('failed-write'),
  });
}

function createScenarioDevice(baseDevice: Device, names: ScenarioName[]): Device {
  const device = { ...baseDevice };
  if (names.includes('no-telephony')) {
    device.canOpenUrl = async (url) => !url.startsWith('tel:') && baseDevice.canOpenUrl(url);
  }
  if (names.includes('stale-data')) {
    device.getCurrentTime = () => dayjs(SAMPLE_DATA_DATE).add(STALE_DATA_AGE_MONTHS, 'month').toDate();
  }
  if (names.includes('large-font')) device.getSystemFontScale = () => LARGEST_FONT_SCALE;
  return device;
}

/** Home needs only the counts, so it renders. A list or a detail throws. */
function createFailingDataset(dataset: Dataset, countryCode: CountryCode): Dataset {
  const directory = Object.create(dataset.directories[countryCode], {
    listingsByDistrictId: {
      get() {
        throw new Error('Scenario "render-error": listingsByDistrictId is unreadable');
      },
    },
  });
  return { ...dataset, directories: { ...dataset.directories, [countryCode]: directory } };
}
