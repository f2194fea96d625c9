import { formatMoney } from './money';

test.each([
  [0, 'CZ', '0 Kč'],
  [5400, 'CZ', '5 400 Kč'],
  [1025100, 'CZ', '1 025 100 Kč'],
  [303.8, 'SK', '303,80 €'],
  [11617.88, 'SK', '11 617,88 €'],
] as const)('formats %d in %s as %s', (amount, countryCode, expected) => {
  expect(formatMoney(amount, countryCode)).toBe(expected.replaceAll(' ', '\u00a0'));
});
