// Android selects a custom font's weight by its family name, so no style sets fontWeight.
export const FONT_FAMILY = {
  regular: 'Figtree_400Regular',
  semiBold: 'Figtree_600SemiBold',
  heading: 'Fraunces_600SemiBold',
} as const;

type FontFamily = (typeof FONT_FAMILY)[keyof typeof FONT_FAMILY];
type FontStyle = { fontFamily: FontFamily; fontSize: number; lineHeight: number };

const TEXT_VARIANTS = {
  display: { fontFamily: FONT_FAMILY.heading, fontSize: 40, lineHeight: 48 },
  title: { fontFamily: FONT_FAMILY.heading, fontSize: 30, lineHeight: 36 },
  heading: { fontFamily: FONT_FAMILY.heading, fontSize: 21, lineHeight: 27 },
  article: { fontFamily: FONT_FAMILY.regular, fontSize: 18, lineHeight: 27 },
  articleStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 18, lineHeight: 27 },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 17, lineHeight: 24 },
  bodyStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 17, lineHeight: 24 },
  label: { fontFamily: FONT_FAMILY.semiBold, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 20 },
  secondaryStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 15, lineHeight: 20 },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18 },
  captionStrong: { fontFamily: FONT_FAMILY.semiBold, fontSize: 13, lineHeight: 18 },
} satisfies Record<string, FontStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

/** Caps the text of bars that do not scroll, so that they leave room for the content at any text size. */
export const MAX_FIXED_BAR_FONT_SIZE = 22;

const MAX_COMBINED_SCALE = 2;
const MAX_PROPORTIONAL_FONT_SIZE = 18;

export function calculateEffectiveScale(systemScale: number, appScale: number): number {
  return Math.max(systemScale, Math.min(systemScale * appScale, MAX_COMBINED_SCALE));
}

/** Headings gain as many points as article text does, as in the system's non-linear font scaling. */
export function getFontStyle(variant: TextVariant, scale: number, maxFontSize = Infinity): FontStyle {
  const base = TEXT_VARIANTS[variant];
  const addedSize = Math.min(base.fontSize, MAX_PROPORTIONAL_FONT_SIZE) * (scale - 1);
  const fontSize = Math.min(base.fontSize + addedSize, maxFontSize);
  const lineHeight = Math.round((fontSize * base.lineHeight) / base.fontSize);
  return { fontFamily: base.fontFamily, fontSize, lineHeight };
}
