import { type ContentIndex, FIELD_WEIGHTS, type SearchTarget } from '@/domain/search-index';
import { MATCH_RANK } from '@/domain/text-match';

import { COMPLETE_PHRASE_SCORE, type ExpandedTerm } from './expand-synonyms';
import { scoreTerm } from './score-term';

const MIN_STRONG_SCORE = FIELD_WEIGHTS.summary * MATCH_RANK.wordPrefix;

export type ContentGroup = {
  id: SearchTarget['kind'];
  targets: SearchTarget[];
  /** Some target matches every term. */
  hasFullMatch: boolean;
  /** The targets that match every term by a synonym, their title or their summary. */
  strongTargets: SearchTarget[];
};

/**
 * Groups the help types, articles, calculators and helplines, best first. A complete synonym phrase finds its
 * targets whatever else the query says, so that a whole sentence about a crisis still finds a helpline.
 */
export function searchContent(index: ContentIndex, terms: ExpandedTerm[]): ContentGroup[] {
  const scoresByTerm = terms.map((term) => scoreTerm(index, term));
  const matches = index.targets
    .map((target, entryIndex) => {
      const termScores = scoresByTerm.map((scores) => scores[entryIndex] ?? 0);
      const totalScore = termScores.reduce((sum, score) => sum + score, 0);
      const minScore = Math.min(...termScores);
      const hasPhrase = Math.max(...termScores) > COMPLETE_PHRASE_SCORE;
      return { target, totalScore, hasPhrase, isFull: minScore > 0, isStrong: minScore >= MIN_STRONG_SCORE };
    })
    .filter((match) => match.isFull || match.hasPhrase)
    .sort(
      (first, second) =>
        Number(second.isStrong) - Number(first.isStrong) || second.totalScore - first.totalScore,
    );

  const kinds = Array.from(new Set(matches.map(({ target }) => target.kind)));
  return kinds.map((kind) => {
    const groupMatches = matches.filter(({ target }) => target.kind === kind);
    return {
      id: kind,
      targets: groupMatches.map(({ target }) => target),
      hasFullMatch: groupMatches.some((match) => match.isFull),
      strongTargets: groupMatches.filter((match) => match.isStrong).map(({ target }) => target),
    };
  });
}
