import { getMaxDayCount, LEAVE_TYPES, parseDayCount } from './leave-duration';
import { compileContent } from '../../../pipeline/content/compile-content';

const { countries } = compileContent();

test.each([
  ['CZ', [9, 16, 90]],
  ['SK', [14, 90]],
] as const)('the leave types of %s last up to %j days', (countryCode, expectedDayCounts) => {
  const { rateTable } = countries[countryCode];

  expect(LEAVE_TYPES[countryCode].map((type) => getMaxDayCount(rateTable, type))).toEqual(expectedDayCounts);
});

test.each([
  ['1', 1],
  [' 9 ', 9],
])('reads "%s" as a day count', (text, expectedDayCount) => {
  expect(parseDayCount(text, 9)).toBe(expectedDayCount);
});

test.each(['', '0', '10', '-1', '2,5', '2.5', '1e0'])('rejects "%s" as a day count of at most 9', (text) => {
  expect(parseDayCount(text, 9)).toBeNull();
});
