import type { Provider } from './provider';

/** In display order. `seniors` stands for both the age group and the target group. */
const PROVIDER_FILTERS = [
  'seniors',
  'dementia',
  'children',
  'autism',
  'in_home',
  'residential',
  'outpatient',
  'disability',
  'adults',
  'chronic_illness',
  'mental_illness',
  'addiction',
  'palliative',
  'carers',
] as const;
export type ProviderFilter = (typeof PROVIDER_FILTERS)[number];

export type FilterResult = 'match' | 'unknown' | 'excluded';

function evaluateFilter(provider: Provider, filter: ProviderFilter): FilterResult {
  switch (filter) {
    case 'in_home':
    case 'outpatient':
    case 'residential':
      return evaluateCompleteList(provider.serviceForms, filter);
    case 'children':
    case 'adults':
      return evaluateCompleteList(provider.ageGroups, filter);
    case 'seniors':
      return provider.targetGroups.includes(filter)
        ? 'match'
        : evaluateCompleteList(provider.ageGroups, filter);
    default:
      // The registries' target groups are incomplete, so a missing one excludes nobody.
      return provider.targetGroups.includes(filter) ? 'match' : 'unknown';
  }
}

function evaluateCompleteList<T>(values: T[], expectedValue: T): FilterResult {
  if (values.length === 0) return 'unknown';
  return values.includes(expectedValue) ? 'match' : 'excluded';
}

export function evaluateFilters(provider: Provider, filters: ProviderFilter[]): FilterResult {
  const results = filters.map((filter) => evaluateFilter(provider, filter));
  if (results.includes('excluded')) return 'excluded';
  return results.includes('unknown') ? 'unknown' : 'match';
}

/** Returns the filters that match some of `providers`. One that matches all of them would change nothing. */
export function listAvailableFilters(providers: Provider[]): ProviderFilter[] {
  return PROVIDER_FILTERS.filter((filter) => {
    const isMatch = (provider: Provider): boolean => evaluateFilter(provider, filter) === 'match';
    return providers.some(isMatch) && !providers.every(isMatch);
  });
}
