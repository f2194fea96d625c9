import { insertNoBreakSpaces } from './no-break-spaces';

test.each([
  ['a to i v noci', 'a\u00a0to i\u00a0v\u00a0noci'],
  ['Kolín (u nádraží)', 'Kolín (u\u00a0nádraží)'],
  ['dostane 14 800 Kč měsíčně', 'dostane 14\u00a0800\u00a0Kč měsíčně'],
  ['od 1. 1. 2027', 'od 1.\u00a01.\u00a02027'],
  ['Lípa · Kolín', 'Lípa\u00a0· Kolín'],
  ['třeba e-mailem', 'třeba e-\u2060mailem'],
  ['do 8 dnů', 'do 8\u00a0dnů'],
  ['ve III. stupni', 've III.\u00a0stupni'],
  ['podle § 241', 'podle §\u00a0241'],
  ['4 špecializované zariadenia', '4 špecializované zariadenia'],
  ['roku 2026. Potom ne', 'roku 2026. Potom ne'],
])('applies the line-breaking rules to "%s"', (text, expected) => {
  expect(insertNoBreakSpaces(text)).toBe(expected);
});
