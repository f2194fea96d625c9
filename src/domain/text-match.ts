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

/** Ranks the best word of `searchKey` against `term`. The picker, the list filter and search all match with it. */
export function getTermRank(searchKey: string, term: string): MatchRank {
  let rank: MatchRank = MATCH_RANK.none;
  for (let start = searchKey.indexOf(term); start !== -1; start = searchKey.indexOf(term, start + 1)) {
    const end = start + term.length;
    const isWordStart = start === 0 || searchKey[start - 1] === ' ';
    const isKeyEnd = end === searchKey.length;
    if (isWordStart && (isKeyEnd || searchKey[end] === ' ')) return MATCH_RANK.exact;

    if (isWordStart) rank = MATCH_RANK.wordPrefix;
    else if (rank === MATCH_RANK.none) rank = MATCH_RANK.substring;
    if (isKeyEnd) break;
  }
  return rank;
}

/** Ranks how well `searchKey` matches all of `terms`, in any order. An exact match has no further word. */
export function getMatchRank(searchKey: string, terms: string[]): MatchRank {
  let rank: MatchRank = MATCH_RANK.exact;
  for (const term of terms) {
    const termRank = getTermRank(searchKey, term);
    if (termRank === MATCH_RANK.none) return termRank;
    if (termRank < rank) rank = termRank;
  }
  return rank === MATCH_RANK.exact && hasOtherWords(searchKey, terms) ? MATCH_RANK.wordPrefix : rank;
}

export function hasAllTerms(searchKey: string, terms: string[]): boolean {
  return terms.every((term) => getTermRank(searchKey, term) !== MATCH_RANK.none);
}

function hasOtherWords(searchKey: string, terms: string[]): boolean {
  return searchKey.split(' ').some((word) => !terms.includes(word));
}
