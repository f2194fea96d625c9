import { COUNTRY_LOCALES, type CountryCode } from '@/domain/country';
import type { DataSource } from '@/domain/data-source';
import type { Country, Directory, DistrictSummary } from '@/domain/dataset';
import { type District, selectNearbyArea } from '@/domain/district';
import { createSortedKeyTable } from '@/domain/key-table';
import type { Provider } from '@/domain/provider';
import { normalizeSearchText } from '@/domain/text-match';

import { getUniqueValues, groupItems } from '../collections';
import type { Municipality } from '../municipality';
import { buildListings } from './build-listings';
import { buildMunicipalityTable, buildPostalCodeIndex } from './build-location-indexes';
import { buildProviderIndex } from './build-provider-index';
import { buildVocabulary } from './build-word-index';
import { countProviders, createHelpTypeCounts } from './count-providers';

export type DirectoryInput = {
  countryCode: CountryCode;
  /** The districts of `countryCode` only. */
  districts: District[];
  providers: Provider[];
  municipalities: Municipality[];
  /** At least one: the newest gives the dataset its date and version. */
  sources: DataSource[];
};

/** Sorts, counts and indexes one country's providers, so that none of this happens at run time. */
export function buildDirectory(input: DirectoryInput): Directory {
  const { countryCode, districts, providers, municipalities } = input;
  const collator = new Intl.Collator(COUNTRY_LOCALES[countryCode], { numeric: true });
  const providersByDistrictId = groupItems(providers, (provider) => provider.districtIds);
  const listingsByDistrictId = Object.fromEntries(
    districts.map(({ id }) => [id, buildListings(providersByDistrictId.get(id) ?? [], id, collator)]),
  );

  return {
    country: buildCountry(input),
    districts: summarizeDistricts(input, providersByDistrictId).sort(
      (left, right) =>
        collator.compare(left.regionName, right.regionName) || collator.compare(left.name, right.name),
    ),
    listingsByDistrictId,
    districtIdByProviderId: createSortedKeyTable(
      providers.flatMap(({ id, districtIds: [districtId] }) => (districtId ? [[id, districtId]] : [])),
    ),
    municipalities: buildMunicipalityTable(municipalities, collator),
    districtIdsByPostalCode: buildPostalCodeIndex(municipalities, providers),
    searchIndex: buildProviderIndex(districts, listingsByDistrictId),
    vocabulary: buildVocabulary(providers.flatMap(({ name, town }) => [name, town])),
  };
}

function buildCountry({ countryCode, providers, sources }: DirectoryInput): Country {
  const dataDate = sources
    .map((source) => source.dataDate)
    .sort()
    .at(-1);
  if (!dataDate) throw new Error(`sources is empty for countryCode "${countryCode}"`);

  return {
    code: countryCode,
    datasetVersion: dataDate.slice(0, 'YYYY-MM'.length).replace('-', '.'),
    dataDate,
    sources,
    providerCount: providers.length,
    providerCounts: countProviders(providers),
  };
}

function summarizeDistricts(
  { districts, municipalities }: DirectoryInput,
  providersByDistrictId: Map<string, Provider[]>,
): DistrictSummary[] {
  const getProviders = (district: District): Provider[] => providersByDistrictId.get(district.id) ?? [];
  const countedDistricts = districts.map((district) => ({
    ...district,
    providerCounts: countProviders(getProviders(district)),
  }));

  return countedDistricts.map((district) => ({
    ...district,
    searchKey: normalizeSearchText(district.name),
    population: municipalities
      .filter((municipality) => municipality.districtId === district.id)
      .reduce((sum, municipality) => sum + municipality.population, 0),
    nearbyCounts: createHelpTypeCounts((helpType) => {
      const nearbyProviders = selectNearbyArea(district, countedDistricts, helpType).districts.flatMap(
        getProviders,
      );
      return getUniqueValues(nearbyProviders.filter(({ types }) => types.includes(helpType))).length;
    }),
  }));
}
