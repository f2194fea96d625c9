import { findRowsByPrefix, type KeyRow, readValue } from '@/domain/key-table';
import { MAX_WEIGHT, TAG_PREFIX, WEIGHT_BIT_COUNT, type WordIndex } from '@/domain/search-index';
import { getWordRank, type SearchTerm } from '@/domain/search-term';
import { MATCH_RANK } from '@/domain/text-match';

import type { ExpandedTerm } from './expand-synonyms';

/** Returns the score of each entry: that of its best tag plus that of its best word, or 0 without a match. */
export function scoreTerm({ entryCount, words }: WordIndex, term: ExpandedTerm): Uint16Array {
  const scores = new Uint16Array(entryCount);

  function raiseScores(row: KeyRow, factor: number, baseScores?: Uint16Array): void {
    const postings: number[] = JSON.parse(readValue(words, row));
    postings.forEach((posting) => {
      const entryIndex = posting >> WEIGHT_BIT_COUNT;
      const score = (baseScores?.[entryIndex] ?? 0) + (posting & MAX_WEIGHT) * factor;
      if (score > (scores[entryIndex] ?? 0)) scores[entryIndex] = score;
    });
  }

  for (const row of term.scoresByTag.size > 0 ? findRowsByPrefix(words, TAG_PREFIX) : []) {
    const score = term.scoresByTag.get(row.key);
    if (score !== undefined) raiseScores(row, score);
  }

  const tagScores = scores.slice();
  findRowsByPrefix(words, term.commonPrefix).forEach((row) => {
    const rank = getWordRank(row.key, term);
    if (rank !== MATCH_RANK.none) raiseScores(row, rank, tagScores);
  });
  return scores;
}

export function hasMatchingWord({ words }: WordIndex, term: SearchTerm): boolean {
  return findRowsByPrefix(words, term.commonPrefix).some(
    (row) => getWordRank(row.key, term) !== MATCH_RANK.none,
  );
}
