import { insertNoBreakSpaces } from './no-break-spaces';

test.each([
  ['a to i v noci', 'a\u00a0to i\u00a0v\u00a0noci'],
  ['Kolín (u nádraží)', 'Kolín (u\u00a0nádraží)'],
  ['dostane 14 800 Kč měsíčně', 'dostane 14\u00a0800\u00a0Kč měsíčně'],
  ['od 1. 1. 2027 platí', 'od 1.\u00a01.\u00a02027 platí'],
])('binds the words of "%s"', (text, expected) => {
  expect(insertNoBreakSpaces(text)).toBe(expected);
});
