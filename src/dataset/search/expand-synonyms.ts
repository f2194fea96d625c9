import { findRowsByPrefix, readValue } from '@/domain/key-table';
import { MAX_SYNONYM_TARGET_COUNT, MAX_WEIGHT, type SynonymTable } from '@/domain/search-index';
import { getWordRank, type SearchTerm } from '@/domain/search-term';
import { MATCH_RANK } from '@/domain/text-match';

/** A shorter query is a prefix of too many phrases. */
const MIN_PARTIAL_PHRASE_LENGTH = 3;

/** Above any score of a match in the text, so that the editor's order of a phrase's targets decides. */
const TARGET_SCORE_STEP = MAX_WEIGHT * MATCH_RANK.exact;
export const COMPLETE_PHRASE_SCORE = (MAX_SYNONYM_TARGET_COUNT + 1) * TARGET_SCORE_STEP;

/** A term with the tags that it stands for as part of a synonym phrase. */
export type ExpandedTerm = SearchTerm & { scoresByTag: Map<string, number> };

type PhraseMatch = {
  terms: SearchTerm[];
  /** Every word of the phrase is typed in full, in some case form. */
  isComplete: boolean;
  /** Every word of the phrase is typed as the editor wrote it. */
  isLiteral: boolean;
  tags: string[];
};

export function expandSynonyms(terms: SearchTerm[], synonyms: SynonymTable): ExpandedTerm[] {
  const matches: PhraseMatch[] = [];
  // No phrase starts with a one-letter word, and hundreds start with any one letter.
  for (const term of terms.filter(({ text }) => text.length > 1)) {
    for (const row of findRowsByPrefix(synonyms.phrases, term.commonPrefix)) {
      const words = row.key.split(' ');
      if (getWordRank(words[0] ?? '', term) === MATCH_RANK.none) continue;

      const match = matchPhrase(words, terms);
      const tags = match && synonyms.tagGroups[Number(readValue(synonyms.phrases, row))];
      if (tags) matches.push({ ...match, tags });
    }
  }

  return terms.map((term) => {
    const termMatches = selectMostSpecificMatches(matches.filter((match) => match.terms.includes(term)));
    // In "nemůžu dál", the word "dál" must not match as a prefix of a name.
    const isFinished = termMatches.some((match) => match.isComplete && match.terms.length > 1);
    return {
      ...term,
      isPrefixAllowed: term.isPrefixAllowed && !isFinished,
      scoresByTag: scoreTags(termMatches),
    };
  });
}

/** A phrase matches where the query has all of its words, or where it has all of the query's words. */
function matchPhrase(words: string[], queryTerms: SearchTerm[]): Omit<PhraseMatch, 'tags'> | null {
  const terms = queryTerms.filter((term) =>
    words.some((word) => getWordRank(word, term) !== MATCH_RANK.none),
  );
  const wordRanks = words.map((word) => Math.max(...terms.map((term) => getWordRank(word, term))));
  const phraseRank = terms.length < words.length ? MATCH_RANK.none : Math.min(...wordRanks);
  if (phraseRank === MATCH_RANK.exact) {
    return { terms, isComplete: true, isLiteral: terms.every((term) => words.includes(term.text)) };
  }

  const typedLength = terms.reduce((sum, term) => sum + term.text.length, 0);
  const isPartlyTyped = phraseRank !== MATCH_RANK.none || terms.length === queryTerms.length;
  if (!isPartlyTyped || typedLength < MIN_PARTIAL_PHRASE_LENGTH) return null;
  return { terms, isComplete: false, isLiteral: false };
}

/** In "cena domova", the longer phrase wins, so the word "domova" does not match the tags of homes. */
function selectMostSpecificMatches(matches: PhraseMatch[]): PhraseMatch[] {
  const getSpecificity = ({ terms, isComplete, isLiteral }: PhraseMatch): number =>
    3 * terms.length + Number(isComplete) + Number(isLiteral);
  const maxSpecificity = Math.max(...matches.map(getSpecificity));
  return matches.filter((match) => getSpecificity(match) === maxSpecificity);
}

function scoreTags(matches: PhraseMatch[]): Map<string, number> {
  const scoresByTag = new Map<string, number>();
  for (const { tags, isComplete } of matches) {
    tags.forEach((tag, index) => {
      const orderScore = (MAX_SYNONYM_TARGET_COUNT - index) * TARGET_SCORE_STEP;
      const score = isComplete ? COMPLETE_PHRASE_SCORE + orderScore : orderScore;
      scoresByTag.set(tag, Math.max(score, scoresByTag.get(tag) ?? 0));
    });
  }
  return scoresByTag;
}
