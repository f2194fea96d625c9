const NO_BREAK_SPACE = '\u00a0';

const SPACE_AFTER_ONE_LETTER_WORD = /(?<=(?:^|[\s(„])[aikosuvz§]) /gi;
// Covers digit groups, dates, ordinals and a number before its unit.
const SPACE_AFTER_NUMBER = /(?<=\d) (?=[\d%\p{Ll}])|(?<=[\dIV]\.) (?=[\d\p{Ll}])/gu;

export function insertNoBreakSpaces(text: string): string {
  return text
    .replace(SPACE_AFTER_ONE_LETTER_WORD, NO_BREAK_SPACE)
    .replace(SPACE_AFTER_NUMBER, NO_BREAK_SPACE);
}
