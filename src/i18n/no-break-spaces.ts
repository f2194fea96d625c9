export const NO_BREAK_SPACE = '\u00a0';

const SPACE_AFTER_ONE_LETTER_WORD = /(?<=(?:^|[\s(„])[aikosuvz§]) /gi;
const SPACE_INSIDE_NUMBER = /(?<=\d\.?) (?=\d|%|€|Kč)/g;

/** Applies Czech and Slovak line-breaking rules: no break after a one-letter word, or inside a number or date. */
export function insertNoBreakSpaces(text: string): string {
  return text
    .replace(SPACE_AFTER_ONE_LETTER_WORD, NO_BREAK_SPACE)
    .replace(SPACE_INSIDE_NUMBER, NO_BREAK_SPACE);
}
