import { insertNoBreakSpaces } from './typography';

test.each([
  ['V noci i v práci', 'V~noci i~v~práci'],
  ['„S čím pomoci?“', '„S~čím pomoci?“'],
  ['do 8 dnů', 'do 8~dnů'],
  ['od 1. 1. 2027', 'od 1.~1.~2027'],
  ['od 1. ledna', 'od 1.~ledna'],
  ['ve III. stupni', 've III.~stupni'],
  ['linka 116 123', 'linka 116~123'],
  ['podle § 241', 'podle §~241'],
  ['v roce 2026. Potom ne', 'v~roce 2026. Potom ne'],
  ['každý z vás pomůže', 'každý z~vás pomůže'],
])('converts "%s" to "%s"', (text, expectedText) => {
  expect(insertNoBreakSpaces(text).replaceAll('\u00a0', '~')).toBe(expectedText);
});
