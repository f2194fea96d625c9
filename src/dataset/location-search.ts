import type { Directory, DistrictSummary } from '@/domain/dataset';
import { getMatchRank, MATCH_RANK, parseSearchTerms } from '@/domain/text-match';

const MAX_MUNICIPALITY_COUNT = 50;
const POSTAL_AREA_LENGTH = 3;

export type LocationMatches = {
  isPostalCodeQuery: boolean;
  districts: DistrictSummary[];
  municipalities: { name: string; district: DistrictSummary }[];
  hasMoreMunicipalities: boolean;
};

/** Finds districts by their name, by a municipality's name or by a postal code. */
export function searchLocations(directory: Directory, query: string): LocationMatches {
  const terms = parseSearchTerms(query);
  const districtsByPopulation = [...directory.districts].sort(
    (first, second) => second.population - first.population,
  );

  const digits = terms.join('');
  if (/^\d{1,5}$/.test(digits)) {
    const districtIds = findDistrictIdsByPostalCode(directory, digits);
    const districts = districtsByPopulation.filter((district) => districtIds.has(district.id));
    return { isPostalCodeQuery: true, districts, municipalities: [], hasMoreMunicipalities: false };
  }

  const districtIndexes = rankSearchKeys(
    districtsByPopulation.map((district) => district.searchKey),
    terms,
  );
  const { names, districtIds, searchKeys } = directory.municipalities;
  const municipalityIndexes = rankSearchKeys(searchKeys, terms);

  return {
    isPostalCodeQuery: false,
    districts: districtIndexes.flatMap((index) => districtsByPopulation[index] ?? []),
    municipalities: municipalityIndexes.slice(0, MAX_MUNICIPALITY_COUNT).flatMap((index) => {
      const name = names[index];
      const district = directory.districts.find(({ id }) => id === districtIds[index]);
      return name && district ? { name, district } : [];
    }),
    hasMoreMunicipalities: municipalityIndexes.length > MAX_MUNICIPALITY_COUNT,
  };
}

function findDistrictIdsByPostalCode({ districtIdsByPostalCode }: Directory, digits: string): Set<string> {
  const exactDistrictIds = districtIdsByPostalCode[digits];
  if (exactDistrictIds) return new Set(exactDistrictIds);

  const prefix = digits.slice(0, POSTAL_AREA_LENGTH);
  const postalCodes = Object.keys(districtIdsByPostalCode).filter((postalCode) =>
    postalCode.startsWith(prefix),
  );
  return new Set(postalCodes.flatMap((postalCode) => districtIdsByPostalCode[postalCode] ?? []));
}

/** Returns the indexes of the matching keys: best rank first, then in their original order. */
function rankSearchKeys(searchKeys: string[], terms: string[]): number[] {
  return searchKeys
    .map((searchKey, index) => ({ index, rank: getMatchRank(searchKey, terms) }))
    .filter(({ rank }) => rank !== MATCH_RANK.none)
    .sort((first, second) => second.rank - first.rank || first.index - second.index)
    .map(({ index }) => index);
}
