import { parseCount, parsePostalCode, parseProviderId } from './scalars';

test.each([
  ['280 02', 'CZ', '28002'],
  ['8001', 'SK', '08001'],
  ['8001', 'CZ', null],
  ['00000', 'CZ', null],
] as const)('parses the postal code %s of %s as %s', (text, countryCode, expected) => {
  expect(parsePostalCode(text, countryCode)).toBe(expected);
});

test.each([
  ['1 200', 1200],
  ['1,200', null],
  ['-4', null],
])('parses the count %s as %s', (text, expected) => {
  expect(parseCount(text)).toBe(expected);
});

test('rejects an id that would break a route', () => {
  expect(parseProviderId('cz/1')).toBeNull();
});
