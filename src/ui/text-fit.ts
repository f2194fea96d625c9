import { insertNoBreakSpaces } from '@/i18n/no-break-spaces';

import { FONT_FAMILY, getFontStyle, type TextVariant } from './typography';

// React Native cannot measure text before layout, so these are upper estimates.
/** Mean width of a lower-case character, in em. */
const CHARACTER_WIDTHS = {
  [FONT_FAMILY.regular]: 0.53,
  [FONT_FAMILY.semiBold]: 0.55,
  [FONT_FAMILY.heading]: 0.58,
};
const WIDE_CHARACTERS = /[\p{Lu}mw]/gu;
const WIDE_CHARACTER_EXCESS = 0.35;

const LINE_BREAK_OPPORTUNITY = /[ \n]|-(?=\p{L})/u;

/** Below this size, legibility matters more than an unbroken e-mail address. */
const MIN_FITTED_FONT_SIZE = 21;

export function getCharacterWidth(variant: TextVariant): number {
  return CHARACTER_WIDTHS[getFontStyle(variant, 1).fontFamily];
}

/** Returns the length of the longest word of `text`, in mean characters. */
export function estimateLongestWordLength(text: string): number {
  const words = insertNoBreakSpaces(text).split(LINE_BREAK_OPPORTUNITY);
  return Math.max(
    ...words.map((word) => word.length + WIDE_CHARACTER_EXCESS * (word.match(WIDE_CHARACTERS)?.length ?? 0)),
  );
}

/** Returns the largest font size at which no word of `text` is wider than `width`. */
export function calculateFittingFontSize(text: string, variant: TextVariant, width: number): number {
  const fontSize = Math.floor(width / (estimateLongestWordLength(text) * getCharacterWidth(variant)));
  return Math.max(fontSize, MIN_FITTED_FONT_SIZE);
}
