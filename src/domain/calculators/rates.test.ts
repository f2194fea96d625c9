import type { Rate } from '../rate';
import { getRate, hasOutdatedRates } from './rates';

const EXPIRING_RATE: Rate = {
  value: 10,
  unit: 'currency',
  validFrom: '2026-07-01',
  validUntil: '2027-06-30',
  source: 'Invented',
};
const RATE_TABLE = { updatedAt: '2027-01-08', rates: { fee: EXPIRING_RATE } };

test('names a missing rate', () => {
  expect(() => getRate(RATE_TABLE, 'unknown.key')).toThrow('Missing rate "unknown.key"');
});

test('a used rate is current on its last day', () => {
  expect(hasOutdatedRates(RATE_TABLE, [EXPIRING_RATE], new Date(2027, 5, 30, 23, 59))).toBe(false);
});

test('a used rate is outdated after its last day', () => {
  expect(hasOutdatedRates(RATE_TABLE, [EXPIRING_RATE], new Date(2027, 6, 1))).toBe(true);
});

test('an expired rate that is not used has no effect', () => {
  expect(hasOutdatedRates(RATE_TABLE, [], new Date(2027, 6, 1))).toBe(false);
});

test('a table older than 12 months is outdated', () => {
  expect(hasOutdatedRates(RATE_TABLE, [], new Date(2028, 0, 9))).toBe(true);
});
