import { POSTING_BASE, type WordIndex } from '@/domain/search-index';
import { getWordRank } from '@/domain/search-term';
import { MATCH_RANK } from '@/domain/text-match';

import type { ExpandedTerm } from './expand-synonyms';
import { findLowerBound, visitPrefixRange } from './prefix-range';

/** Returns the score of each entry: that of its best tag plus that of its best word, or 0 without a match. */
export function scoreTerm(index: WordIndex, term: ExpandedTerm): Uint16Array {
  const scores = new Uint16Array(index.entryCount);

  function raiseScores(wordIndex: number, factor: number, baseScores?: Uint16Array): void {
    const postings: number[] = JSON.parse(index.postingLists[wordIndex] ?? '[]');
    postings.forEach((posting) => {
      const weight = posting % POSTING_BASE;
      const entryIndex = (posting - weight) / POSTING_BASE;
      const score = (baseScores?.[entryIndex] ?? 0) + weight * factor;
      if (score > (scores[entryIndex] ?? 0)) scores[entryIndex] = score;
    });
  }

  term.scoresByTag.forEach((score, tag) => {
    const wordIndex = findLowerBound(index.words, tag);
    if (index.words[wordIndex] === tag) raiseScores(wordIndex, score);
  });

  const tagScores = scores.slice();
  visitPrefixRange(index.words, term.commonPrefix, (word, wordIndex) => {
    const rank = getWordRank(word, term);
    if (rank !== MATCH_RANK.none) raiseScores(wordIndex, rank, tagScores);
  });
  return scores;
}

/** True where `term` matches a word of `index`. */
export function hasMatchingWord(index: WordIndex, term: ExpandedTerm): boolean {
  let hasMatch = false;
  visitPrefixRange(index.words, term.commonPrefix, (word) => {
    hasMatch ||= getWordRank(word, term) !== MATCH_RANK.none;
  });
  return hasMatch;
}
