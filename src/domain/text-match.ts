const COMBINING_MARKS = /[\u0300-\u036f]/g;
const SEPARATORS = /[^a-z0-9]+/g;

/** A higher rank is a better match. */
export const MATCH_RANK = { none: 0, substring: 1, wordPrefix: 2, exact: 3 } as const;
export type MatchRank = (typeof MATCH_RANK)[keyof typeof MATCH_RANK];

/** Returns the search key of `text`: lower-case words without diacritics, separated by single spaces. */
export function normalizeSearchText(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase().replace(SEPARATORS, ' ').trim();
}

export function parseSearchTerms(query: string): string[] {
  const searchKey = normalizeSearchText(query);
  return searchKey === '' ? [] : searchKey.split(' ');
}

/** Ranks how well `searchKey` matches all of `terms`, in any order. */
export function getMatchRank(searchKey: string, terms: string[]): MatchRank {
  if (!terms.every((term) => searchKey.includes(term))) return MATCH_RANK.none;

  const words = searchKey.split(' ');
  if (words.every((word) => terms.includes(word))) return MATCH_RANK.exact;

  const isWordPrefixMatch = terms.every((term) => words.some((word) => word.startsWith(term)));
  return isWordPrefixMatch ? MATCH_RANK.wordPrefix : MATCH_RANK.substring;
}
