import { getTermRank, MATCH_RANK, type MatchRank, normalizeSearchText, parseSearchTerms } from './text-match';
import { getWordStem } from './word-stem';

const MIN_INFLECTED_LENGTH = 4;
const WORD = /([0-9A-Za-z\u00c0-\u024f\u0300-\u036f]+)/;

/** One normalised word of a query, with the ways in which it may match. */
export type SearchTerm = {
  text: string;
  /** Null where other case forms do not match. */
  stem: string | null;
  isPrefixAllowed: boolean;
  /** Every matching word starts with it. */
  commonPrefix: string;
};

type TextSegment = { text: string; isMatch: boolean };

export function createSearchTerm(
  text: string,
  { isInflectionAllowed = true, isPrefixAllowed = true } = {},
): SearchTerm {
  const stem = isInflectionAllowed && text.length >= MIN_INFLECTED_LENGTH ? getWordStem(text) : null;
  return { text, stem, isPrefixAllowed, commonPrefix: stem === null ? text : stem.slice(0, -1) };
}

/** Ranks a normalised `word`. Another case form is exact, and a match inside the word does not count. */
export function getWordRank(word: string, term: SearchTerm): MatchRank {
  if (!word.startsWith(term.commonPrefix)) return MATCH_RANK.none;

  const rank = getTermRank(word, term.text);
  if (rank === MATCH_RANK.exact || (term.stem !== null && getWordStem(word) === term.stem)) {
    return MATCH_RANK.exact;
  }
  return rank === MATCH_RANK.wordPrefix && term.isPrefixAllowed ? rank : MATCH_RANK.none;
}

/** Returns those of `terms` that match a word of the displayed `text`. */
export function listMatchingTerms(text: string, terms: SearchTerm[]): SearchTerm[] {
  const words = parseSearchTerms(text);
  return terms.filter((term) => words.some((word) => getWordRank(word, term) !== MATCH_RANK.none));
}

/** Returns the words of `text` as they are written. */
export function splitWords(text: string): string[] {
  return text.split(WORD).filter((_, index) => index % 2 === 1);
}

/** Splits `text` into the words that match any of `terms` and the text between them. */
export function splitAtMatches(text: string, terms: SearchTerm[]): TextSegment[] {
  const segments: TextSegment[] = [];
  text.split(WORD).forEach((part, index) => {
    const word = index % 2 === 1 ? normalizeSearchText(part) : '';
    const isMatch = terms.some((term) => getWordRank(word, term) !== MATCH_RANK.none);
    const lastSegment = segments[segments.length - 1];
    if (lastSegment?.isMatch === isMatch) lastSegment.text += part;
    else if (part !== '') segments.push({ text: part, isMatch });
  });
  return segments;
}

/** Returns the distinct `words` that are not stop words or, if there are none, all distinct `words`. */
export function removeStopWords(words: string[], stopWords: string[]): string[] {
  const distinctWords = Array.from(new Set(words));
  const keywords = distinctWords.filter((word) => !stopWords.includes(word));
  return keywords.length > 0 ? keywords : distinctWords;
}
