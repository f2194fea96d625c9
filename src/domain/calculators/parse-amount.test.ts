import fc from 'fast-check';

import { PROPERTY_PARAMETERS } from '@test/property-parameters';

import { formatMoney } from '../money';
import { parseAmount } from './parse-amount';

fc.configureGlobal(PROPERTY_PARAMETERS);

const RANGE = { min: 100, max: 1_000_000 };

test.each([
  ['18500', 18_500_00],
  ['18 500', 18_500_00],
  ['18\u00a0500', 18_500_00],
  ['18\u202f500', 18_500_00],
  ['18.500', 18_500_00],
  [' 18 500 Kč ', 18_500_00],
  ['18500kc', 18_500_00],
  ['18500 korun', 18_500_00],
  ['CZK 18500', 18_500_00],
  ['18500,-', 18_500_00],
  ['18.500,– Kč', 18_500_00],
  ['1.000.000', 1_000_000_00],
  ['18.500,50', 18_500_50],
  ['18 500.50', 18_500_50],
  ['750,50', 750_50],
  ['750.50', 750_50],
  ['750,5', 750_50],
  ['750,', 750_00],
  ['1024,10', 1024_10],
])('reads "%s" as %i cents', (text, amount) => {
  expect(parseAmount(text, 'CZ', RANGE)).toEqual({ status: 'valid', amount, isUnusual: false });
});

test.each(['750,50 €', '€750.50', '750,50 eur'])('reads "%s" in Slovakia', (text) => {
  expect(parseAmount(text, 'SK', RANGE)).toMatchObject({ amount: 750_50 });
});

test.each([
  ['18,500', 'ambiguous'],
  ['-500', 'negative'],
  ['−500 Kč', 'negative'],
  ['750 €', 'other_currency'],
  ['10 000 000,01', 'too_large'],
  ['999999999999999999999999', 'too_large'],
  ['18 50', 'malformed'],
  ['1850.000', 'malformed'],
  ['0.500', 'malformed'],
  ['1.500.50', 'malformed'],
  ['18,500.50', 'malformed'],
  ['750,50,-', 'malformed'],
  ['18 tisíc', 'malformed'],
  ['1e5', 'malformed'],
  ['500-600', 'malformed'],
  ['Kč', 'malformed'],
])('rejects "%s" as %s', (text, error) => {
  expect(parseAmount(text, 'CZ', RANGE)).toEqual({ status: 'invalid', error });
});

test.each(['0', '18.5', '1 000 001'])('marks "%s" as unusual', (text) => {
  expect(parseAmount(text, 'CZ', RANGE)).toMatchObject({ status: 'valid', isUnusual: true });
});

test('treats whitespace as empty', () => {
  expect(parseAmount('  ', 'CZ', RANGE)).toEqual({ status: 'empty' });
});

test.each(['CZ', 'SK'] as const)('reads back every amount that the app formats for %s', (countryCode) => {
  fc.assert(
    fc.property(fc.nat(10_000_000_00), (amount) => {
      expect(parseAmount(formatMoney(amount / 100, countryCode), countryCode, RANGE)).toMatchObject({
        amount,
      });
    }),
  );
});

test('reads the same whole amount in every notation', () => {
  const separators = fc.constantFrom('', ' ', '.');
  const suffixes = fc.constantFrom('', ',-', ',00', ' Kč', ',- Kč');

  fc.assert(
    fc.property(fc.nat(10_000_000), separators, suffixes, (crowns, separator, suffix) => {
      const text = crowns.toLocaleString('en-US').replaceAll(',', separator) + suffix;

      expect(parseAmount(text, 'CZ', RANGE)).toMatchObject({ amount: crowns * 100 });
    }),
  );
});

test('every valid amount is a non-negative integer within the limit', () => {
  const validResults = fc
    .string({ unit: fc.constantFrom(...'0123456789 .,-eKč€'), maxLength: 24 })
    .map((text) => parseAmount(text, 'CZ', RANGE))
    .filter((result) => result.status === 'valid');

  fc.assert(
    fc.property(
      validResults,
      ({ amount }) => Number.isInteger(amount) && amount >= 0 && amount <= 10_000_000_00,
    ),
  );
});
