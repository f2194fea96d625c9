import { insertNoBreakSpaces } from '@/i18n/no-break-spaces';

import { FONT_FAMILY, getFontStyle, type TextVariant } from './typography';

// React Native cannot measure text before layout, so these are upper estimates.
/** Width of an ordinary lower-case letter, in em. */
const CHARACTER_WIDTHS = {
  [FONT_FAMILY.regular]: 0.585,
  [FONT_FAMILY.semiBold]: 0.595,
  [FONT_FAMILY.heading]: 0.64,
};
const WIDE_CHARACTERS = /[\p{Lu}mw]/gu;
const WIDE_CHARACTER_EXCESS = 0.35;
const NARROW_CHARACTERS = /[fiíjlĺrŕřt.,\s]/g;
const NARROW_CHARACTER_DEFICIT = 0.4;

const LINE_BREAK_OPPORTUNITY = /[ \n]|-(?=\p{L})/u;

/** Below this size, legibility matters more than an unbroken e-mail address. */
const MIN_FITTED_FONT_SIZE = 21;

export function getCharacterWidth(variant: TextVariant): number {
  return CHARACTER_WIDTHS[getFontStyle(variant, 1).fontFamily];
}

/** Returns the length of the longest word of `text`, in ordinary letters. */
export function estimateLongestWordLength(text: string): number {
  const words = insertNoBreakSpaces(text).split(LINE_BREAK_OPPORTUNITY);
  return Math.max(...words.map(estimateWordLength));
}

function estimateWordLength(word: string): number {
  const wideCount = word.match(WIDE_CHARACTERS)?.length ?? 0;
  const narrowCount = word.match(NARROW_CHARACTERS)?.length ?? 0;
  return word.length + wideCount * WIDE_CHARACTER_EXCESS - narrowCount * NARROW_CHARACTER_DEFICIT;
}

/** Returns the largest font size at which no word of `text` is wider than `width`. */
export function calculateFittingFontSize(text: string, variant: TextVariant, width: number): number {
  const fontSize = Math.floor(width / (estimateLongestWordLength(text) * getCharacterWidth(variant)));
  return Math.max(fontSize, MIN_FITTED_FONT_SIZE);
}
