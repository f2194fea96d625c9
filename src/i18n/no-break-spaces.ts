export const NO_BREAK_SPACE = '\u00a0';

const SPACE_AFTER_ONE_LETTER_WORD = /(?<=(?:^|[\s(„])[aikosuvz§]) /gi;
// A long word is not bound to its number, because the pair might not fit a line of large text.
const SPACE_AFTER_NUMBER = /(?<=\d|[\dIV]\.) (?=[\d%€]|Kč|[a-zá-ž]{3,6}(?![a-zá-ž]))/g;
const SPACE_BEFORE_SEPARATOR = / (?=·)/g;
const EMAIL_PREFIX = / e-(?=mail)/g;
const WORD_JOINER = '\u2060';

/** Applies Czech and Slovak line-breaking rules: no break after a one-letter word, inside a number or date, or before a unit. */
export function insertNoBreakSpaces(text: string): string {
  return text
    .replace(SPACE_AFTER_ONE_LETTER_WORD, NO_BREAK_SPACE)
    .replace(SPACE_AFTER_NUMBER, NO_BREAK_SPACE)
    .replace(SPACE_BEFORE_SEPARATOR, NO_BREAK_SPACE)
    .replace(EMAIL_PREFIX, `$&${WORD_JOINER}`);
}
