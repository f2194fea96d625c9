import { createKeyTable, type KeyTable } from '@/domain/key-table';
import type { Provider } from '@/domain/provider';
import { normalizeSearchText } from '@/domain/text-match';

import { getUniqueValues, groupItems } from '../collections';
import type { Municipality } from '../municipality';

export function buildMunicipalityTable(municipalities: Municipality[], collator: Intl.Collator): KeyTable {
  const sortedMunicipalities = [...municipalities].sort(
    (left, right) => right.population - left.population || collator.compare(left.name, right.name),
  );
  return createKeyTable(
    sortedMunicipalities.map(({ name, districtId }) => [normalizeSearchText(name), `${districtId} ${name}`]),
  );
}

/** Includes the providers' postal codes, because a city's own row has only one of its many codes. */
export function buildPostalCodeIndex(
  municipalities: Municipality[],
  providers: Provider[],
): Record<string, string[]> {
  const siteLocations = providers
    .flatMap((provider) => provider.sites)
    .map(({ districtId, postalCode }) => ({ districtId, postalCodes: postalCode ? [postalCode] : [] }));
  const groups = groupItems([...municipalities, ...siteLocations], (location) => location.postalCodes);

  return Object.fromEntries(
    [...groups].map(([postalCode, locations]) => [
      postalCode,
      getUniqueValues(locations.map((location) => location.districtId)),
    ]),
  );
}
