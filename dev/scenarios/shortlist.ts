import { createCallLogEntry } from '@/domain/call-log';
import { type CountryCode, getOtherCountryCode } from '@/domain/country';
import type { Dataset } from '@/domain/dataset';
import type { Provider } from '@/domain/provider';
import { createSavedItem } from '@test/create-saved-item';
import type { UserDataSeed } from '@test/create-user-data';

import {
  FIXED_DISTRICT_IDS,
  type FixedProviderKey,
  formatSampleId,
  getFixedProviderId,
} from '../sample/sample-ids';

const TEXTS = {
  CZ: {
    respiteNote: 'Volno mají od března. Ptát se na paní Novou.',
    homeNote: 'Mamince se líbila zahrada. Chybí ještě posudek od lékaře.',
    firstCall: 'Pošlou formulář žádosti.',
    secondCall: 'Žádost dorazila, jsme v pořadníku.',
    delistedName: 'Stacionář Starý mlýn',
  },
  SK: {
    respiteNote: 'Voľno majú od marca. Pýtať sa na pani Novú.',
    homeNote: 'Mame sa páčila záhrada. Chýba ešte posudok od lekára.',
    firstCall: 'Pošlú formulár žiadosti.',
    secondCall: 'Žiadosť prišla, sme v poradovníku.',
    delistedName: 'Stacionár Starý mlyn',
  },
};

/** Returns the data of a user who has been looking for help for a month. */
export function createShortlist(dataset: Dataset, countryCode: CountryCode): UserDataSeed {
  const texts = TEXTS[countryCode];
  const getProvider = (key: FixedProviderKey): Provider => getFixedProvider(dataset, countryCode, key);
  const delistedProvider: Provider = {
    ...getProvider('home-health'),
    id: formatSampleId(countryCode, 'delisted'),
    name: texts.delistedName,
    types: ['day_centre'],
    email: null,
    web: null,
  };

  return {
    savedItems: [
      createSavedItem({ provider: getProvider('complete'), note: texts.respiteNote }),
      createSavedItem({
        provider: getProvider('home-1'),
        note: texts.homeNote,
        application: { status: 'waiting_list', date: '2026-12-18' },
        callLog: [
          createCallLogEntry({ kind: 'call', createdAt: '2026-12-18T09:30:00.000Z', text: texts.secondCall }),
          createCallLogEntry({ kind: 'call', createdAt: '2026-12-07T13:10:00.000Z', text: texts.firstCall }),
        ],
        followUpDate: '2027-01-07',
      }),
      createSavedItem({
        provider: getProvider('home-2'),
        application: { status: 'applied', date: '2027-01-04' },
        followUpDate: '2027-02-04',
      }),
      createSavedItem({
        provider: getProvider('home-3'),
        application: { status: 'to_call', date: '2027-01-04' },
      }),
      createSavedItem({ provider: delistedProvider }),
      createSavedItem({
        provider: getFixedProvider(dataset, getOtherCountryCode(countryCode), 'counselling'),
      }),
    ],
    keptResult: { date: '2026-12-06T19:00:00.000Z', topTypes: ['respite', 'day_centre', 'support_group'] },
  };
}

function getFixedProvider(dataset: Dataset, countryCode: CountryCode, key: FixedProviderKey): Provider {
  const providerId = getFixedProviderId(countryCode, key);
  const listings = dataset.directories[countryCode].listingsByDistrictId[FIXED_DISTRICT_IDS[countryCode]];
  const listing = listings?.find(({ provider }) => provider.id === providerId);
  if (!listing) throw new Error(`The dataset has no provider "${providerId}"`);
  return listing.provider;
}
