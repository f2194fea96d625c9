import { createCountryContext } from '../country-context';
import { createDistrictParser } from './district';

test.each([
  ['CZ', 'cz0204', 'CZ0204'],
  ['CZ', 'okres KOLIN', 'CZ0204'],
  ['CZ', 'Hlavní město Praha', 'CZ0100'],
  ['CZ', 'Praha 10', 'CZ0100'],
  ['CZ', 'Praha - východ', 'CZ0209'],
  ['CZ', 'Prešov', null],
  ['SK', 'Bratislava 2', 'SK0102'],
  ['SK', 'Košice-okolie', 'SK0426'],
  ['SK', 'Bratislava', null],
] as const)('in %s, parses %s as %s', (countryCode, text, expected) => {
  expect(createDistrictParser(createCountryContext(countryCode).districts)(text)).toBe(expected);
});
