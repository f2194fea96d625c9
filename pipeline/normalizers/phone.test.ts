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
])('rejects a number with %s', (_description, text) => {
  expect(parsePhones(text, 'CZ')).toBeNull();
});
