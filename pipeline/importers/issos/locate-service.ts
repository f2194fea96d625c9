import type { District } from '@/domain/district';

import { getUniqueValues, groupItems } from '../../collections';
import { createDistrictParser } from '../../normalizers/district';
import type { SiteRecord } from '../../normalizers/site-record';
import { getComparisonKey, splitList } from '../../normalizers/text';

export type PublishedLocation = { region: string; district: string; town: string; address: string };

type ServiceLocator = (location: PublishedLocation, isInHome: boolean) => SiteRecord['values'];

const TERRITORY_PREFIX = /^[úu]zemie ?: ?/i;
const COUNTRY_KEYS = ['slovensko', 'slovenskarepublika'];
/** A postal code starts its segment or follows the house number, which may have five digits itself. */
const POSTAL_CODE_AND_TOWN = /(?:^|(?<=\d\/?\p{L}?) )(\d{3} ?\d{2})(?: \p{L}.*)?$/u;

/** `allLocations` are those of the whole file, which tell the district of a municipality. */
export function createServiceLocator(
  allLocations: PublishedLocation[],
  districts: District[],
): ServiceLocator {
  const parseDistrict = createDistrictParser(districts);
  const locationsByTownKey = groupItems(allLocations, ({ town }) => (town ? [getComparisonKey(town)] : []));
  // Without its numeral, `Košice II` is a district of the city of Košice.
  const districtsByAreaKey = groupItems(districts, ({ name, regionName }) => [
    ...COUNTRY_KEYS,
    ...[regionName, regionName.replace(/ kraj$/, ''), name.replace(/ [IV]+$/, '')].map(getComparisonKey),
  ]);

  function findTownDistrictId(town: string): string | undefined {
    const townLocations = locationsByTownKey.get(getComparisonKey(town)) ?? [];
    const districtIds = getUniqueValues(
      townLocations.flatMap(({ district }) => parseDistrict(district) ?? []),
    );
    return districtIds.length === 1 ? districtIds[0] : undefined;
  }

  /** An unknown name is passed on, so that the report shows it. */
  function findAreaDistrictIds(areaName: string, rowDistrict: string): string[] {
    const areaDistricts = districtsByAreaKey.get(getComparisonKey(areaName));
    if (areaDistricts) return areaDistricts.map(({ id }) => id);
    return [
      parseDistrict(areaName) ?? parseDistrict(rowDistrict) ?? findTownDistrictId(areaName) ?? areaName,
    ];
  }

  return (location, isInHome) => {
    const { district, town, address } = location;
    const territory = getTerritory(location, isInHome);
    if (!territory) {
      return { ...parseAddress(address, town), town, district: district || findTownDistrictId(town) };
    }

    const districtIds = splitList(territory).flatMap((areaName) => findAreaDistrictIds(areaName, district));
    return {
      town: town.replace(TERRITORY_PREFIX, '') || territory,
      district: parseDistrict(district) ?? findTownDistrictId(town) ?? districtIds[0],
      served_districts: districtIds.join(';'),
    };
  };
}

function getTerritory({ region, district, town, address }: PublishedLocation, isInHome: boolean): string {
  const territoryText = [address, town].find((text) => TERRITORY_PREFIX.test(text));
  if (territoryText) return territoryText.replace(TERRITORY_PREFIX, '');
  return isInHome && !town ? district || region : '';
}

/** Splits `Hlavná 1, 080 01 Prešov`. */
function parseAddress(address: string, town: string): SiteRecord['values'] {
  const segments = splitList(address);
  const streetSegments = segments
    .map((segment) => segment.replace(POSTAL_CODE_AND_TOWN, ''))
    .filter((segment) => !['', getComparisonKey(town), ...COUNTRY_KEYS].includes(getComparisonKey(segment)));
  return {
    street: streetSegments.join(', '),
    postal_code: segments.map((segment) => POSTAL_CODE_AND_TOWN.exec(segment)?.[1]).findLast(Boolean),
  };
}
