import type { Directory, DistrictSummary } from '@/domain/dataset';
import { findRows, type KeyRow } from '@/domain/key-table';
import { getMatchRank, MATCH_RANK, parseSearchTerms } from '@/domain/text-match';

import { readMunicipality } from './municipalities';

const MAX_MUNICIPALITY_COUNT = 50;
const RANKS = [MATCH_RANK.exact, MATCH_RANK.wordPrefix, MATCH_RANK.substring];
const POSTAL_AREA_LENGTH = 3;
const SPACED_POSTAL_CODE = /\b(\d{3})\s(\d{1,2})\b/;
const NUMBER = /^\d+$/;
const POSTAL_CODE_BESIDE_NAME = /^\d{3,5}$/;

export type LocationMatches = {
  isPostalCodeQuery: boolean;
  districts: DistrictSummary[];
  municipalities: { name: string; district: DistrictSummary }[];
  hasMoreMunicipalities: boolean;
};

/** Removes the space from a postal code in `query`, which makes it one term. */
export function joinPostalCode(query: string): string {
  return query.replace(SPACED_POSTAL_CODE, '$1$2');
}

/** Finds districts by their name, by a municipality's name, by a postal code, or by a postal code with its town. */
export function searchLocations(directory: Directory, query: string): LocationMatches {
  const terms = parseSearchTerms(joinPostalCode(query));
  const districts = [...directory.districts].sort((first, second) => second.population - first.population);

  const digits = terms.join('');
  if (/^\d{1,5}$/.test(digits)) return searchPostalCode(directory, districts, digits);

  // No name has a number, but an address does: "Praha 6", "280 02 Kolín 2".
  const words = terms.filter((term) => !NUMBER.test(term));
  const nameTerms = words.length > 0 ? words : terms;
  const postalCode = terms.find((term) => POSTAL_CODE_BESIDE_NAME.test(term));
  const postalMatches = postalCode === undefined ? null : searchPostalCode(directory, districts, postalCode);
  if (!postalMatches?.districts.length) return searchNames(directory, districts, nameTerms);

  const nameMatches = searchNames(directory, postalMatches.districts, nameTerms);
  return nameMatches.districts.length + nameMatches.municipalities.length > 0 ? nameMatches : postalMatches;
}

/** Searches the names of `districts` and of their municipalities. */
function searchNames(directory: Directory, districts: DistrictSummary[], terms: string[]): LocationMatches {
  const districtsById = new Map(districts.map((district) => [district.id, district]));
  const rows = findMunicipalityRows(directory, terms, (row) =>
    districtsById.has(readMunicipality(directory, row).districtId),
  );

  return {
    isPostalCodeQuery: false,
    districts: RANKS.flatMap((rank) =>
      districts.filter(({ searchKey }) => getMatchRank(searchKey, terms) === rank),
    ),
    municipalities: rows.slice(0, MAX_MUNICIPALITY_COUNT).flatMap((row) => {
      const { name, districtId } = readMunicipality(directory, row);
      const district = districtsById.get(districtId);
      return district ? { name, district } : [];
    }),
    hasMoreMunicipalities: rows.length > MAX_MUNICIPALITY_COUNT,
  };
}

/** Returns the matches by rank, then by population. It stops at one more than the picker shows. */
function findMunicipalityRows(
  directory: Directory,
  terms: string[],
  isIncluded: (row: KeyRow) => boolean,
): KeyRow[] {
  // The longest term is usually in the fewest names.
  const longestTerm = terms.reduce((longest, term) => (term.length > longest.length ? term : longest), '');
  const requiredTexts = {
    [MATCH_RANK.exact]: ` ${longestTerm} `,
    [MATCH_RANK.wordPrefix]: ` ${longestTerm}`,
    [MATCH_RANK.substring]: longestTerm,
  };

  const rows: KeyRow[] = [];
  for (const rank of RANKS) {
    const isMatch = (row: KeyRow): boolean => getMatchRank(row.key, terms) === rank && isIncluded(row);
    const maxCount = MAX_MUNICIPALITY_COUNT + 1 - rows.length;
    rows.push(...findRows(directory.municipalities, requiredTexts[rank], isMatch, maxCount));
  }
  return rows;
}

function searchPostalCode(
  directory: Directory,
  districts: DistrictSummary[],
  digits: string,
): LocationMatches {
  const districtIds = findDistrictIdsByPostalCode(directory, digits);
  return {
    isPostalCodeQuery: true,
    districts: districts.filter((district) => districtIds.has(district.id)),
    municipalities: [],
    hasMoreMunicipalities: false,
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
