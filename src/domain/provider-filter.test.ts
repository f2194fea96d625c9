import { createProvider } from '@test/create-provider';

import type { Provider } from './provider';
import {
  evaluateFilters,
  listAvailableFilters,
  type FilterResult,
  type ProviderFilter,
} from './provider-filter';

test.each<[ProviderFilter[], Partial<Provider>, FilterResult]>([
  [['children'], { ageGroups: ['children'] }, 'match'],
  [['children'], { ageGroups: ['seniors'] }, 'excluded'],
  [['children'], { targetGroups: ['seniors'] }, 'unknown'],
  [['seniors'], { targetGroups: ['seniors'] }, 'match'],
  [['seniors'], { ageGroups: ['seniors'] }, 'match'],
  [['seniors'], { ageGroups: ['children'] }, 'excluded'],
  [['autism'], { targetGroups: ['disability'] }, 'unknown'],
  [['in_home'], { serviceForms: ['residential'] }, 'excluded'],
  [['in_home'], { serviceForms: [] }, 'unknown'],
  [['children', 'autism'], { ageGroups: ['children'] }, 'unknown'],
  [['children', 'autism'], { ageGroups: ['adults'], targetGroups: ['autism'] }, 'excluded'],
])('filters %j evaluate %j as %s', (filters, overrides, expected) => {
  expect(evaluateFilters(createProvider(overrides), filters)).toBe(expected);
});

test('offers only filters that have a match', () => {
  const providers = [createProvider({ targetGroups: ['autism'] }), createProvider()];

  expect(listAvailableFilters(providers)).toEqual(['autism']);
});

test('offers no filter that every provider matches', () => {
  const providers = [
    createProvider({ serviceForms: ['in_home'] }),
    createProvider({ serviceForms: ['in_home'] }),
  ];

  expect(listAvailableFilters(providers)).toEqual([]);
});
