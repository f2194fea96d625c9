import type { CountryCode } from '@/domain/country';

import { parsePhones, splitPhones } from './phone';

function parseNumbers(text: string, countryCode: CountryCode = 'CZ'): string[] {
  return splitPhones(text).flatMap(
    (item) => parsePhones(item, countryCode)?.map(({ number }) => number) ?? [],
  );
}

test.each([
  '200 000 001',
  '200000001',
  '200 00 00 01',
  '200-000-001',
  '200\u00a0000\u00a0001',
  '+420200000001',
  '+ 420 200 000 001',
  '(+420) 200 000 001',
  '00420 200 000 001',
  '+0420 200 000 001',
  '420 200 000 001',
  'tel.: 200 000 001',
  '200 000 001 (recepce)',
  '200 000 001 (Po–Pá 8:00–16:00)',
  '200\u2011000\u2011001',
  '+420 (0) 200 000 001',
  '++420200000001',
  "'+420200000001",
  'tel./fax: 200 000 001',
  'tel. 200 000 001, fax: 200 000 002, 200 000 003',
  'fax: 200 000 002, tel. 200 000 001',
  '200 000 002 (fax), 200 000 001',
])('normalises the Czech number %s', (text) => {
  expect(parseNumbers(text)).toEqual(['+420200000001']);
});

test.each([
  '02/2000 0001',
  '02/2000-0001',
  '02 200 000 01',
  '220000001',
  '421220000001',
  '+421 (0)2 2000 0001',
])('normalises the Slovak number %s', (text) => {
  expect(parseNumbers(text, 'SK')).toEqual(['+421220000001']);
});

test("keeps the calling code of the other country's number", () => {
  expect(parseNumbers('420200000001', 'SK')).toEqual(['+420200000001']);
});

test.each([
  '200 000 001; 200 000 002',
  '200000001,200000002',
  '200 000 001, 200 000 002',
  '200 000 001\n200 000 002',
  '200 000 001 200 000 002',
  '+420 200 000 001 +420 200 000 002',
  '200 000 001 / 200 000 002',
  '200 000 001 nebo 200 000 002',
  '200 000 001 a 200 000 002',
  '200 000 001 | 200 000 002',
  '+420200000001+420200000002',
  'tel./fax: 200 000 001, 200 000 002',
])('finds both numbers in %j', (text) => {
  expect(parseNumbers(text)).toEqual(['+420200000001', '+420200000002']);
});

test.each(['200000154-7', '200 000 154 - 6', '200 000 154/155', '200 000 154, 155', '200 000 154, 155, 156'])(
  'keeps only the first number of the range %s',
  (text) => {
    expect(parseNumbers(text)).toEqual(['+420200000154']);
  },
);

test.each(['200 000 001 (112)', '200 000 001 kl. 112', '200 000 001, linka 112', '200 000 001 (klapka 112)'])(
  'separates the extension of %s',
  (text) => {
    expect(splitPhones(text).map((item) => parsePhones(item, 'CZ'))).toEqual([
      [{ number: '+420200000001', extension: '112' }],
    ]);
  },
);

test.each([
  ['155', '155'],
  ['116 123', '116123'],
])('keeps the short code %s as published', (text, expected) => {
  expect(parseNumbers(text)).toEqual([expected]);
});

test.each([
  ['a missing digit', '20000001'],
  ['a surplus digit', '200 0000 001'],
  ['a surplus digit after a space', '200 000 001 1'],
  ['a surplus digit among hyphens', '200-000-001-1'],
  ['a missing digit that an extension would supply', '200 000 01 (1)'],
  ['a missing digit that a range would supply', '200 000 01-3'],
  ['an unassigned prefix', '802 000 001'],
  ['a premium rate', '900 000 001'],
  ['a fax label', 'fax: 200 000 001'],
  ['a plus sign but no calling code', '+499 110 001'],
  ['a mistyped calling code', '+430 732 000 001'],
])('rejects a number with %s', (_description, text) => {
  expect(parsePhones(text, 'CZ')).toBeNull();
});

test.each(['421 900 000', '602 000 001'])('rejects the ambiguous Slovak number %s', (text) => {
  expect(parsePhones(text, 'SK')).toBeNull();
});

test.each(['+49 30 23125001', '0049 (0)30 23125001'])('normalises the foreign number %s', (text) => {
  expect(parseNumbers(text)).toEqual(['+493023125001']);
});
