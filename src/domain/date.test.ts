import { isStale } from './date';

test('data is current on the last day of its twelve months', () => {
  expect(isStale('2026-01-08', new Date(2027, 0, 8, 23, 59))).toBe(false);
});

test('data is stale on the day after its twelve months', () => {
  expect(isStale('2026-01-08', new Date(2027, 0, 9, 0, 1))).toBe(true);
});
