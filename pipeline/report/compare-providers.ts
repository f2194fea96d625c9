import { HELP_TYPES, type HelpType } from '@/domain/help-type';

import { countProviders } from '../output/count-providers';
import type { ComparableProvider } from '../output/read-previous-providers';

export const MAX_DROP_PERCENT = 10;

/** Every refresh gives every provider a new date. */
const IGNORED_FIELDS = ['updatedAt'];

export type Comparison = {
  added: ComparableProvider[];
  removed: ComparableProvider[];
  changed: { provider: ComparableProvider; previousProvider: ComparableProvider; fields: string[] }[];
  /** The help types that lost more than `MAX_DROP_PERCENT` of their providers. */
  drops: { helpType: HelpType; previousCount: number; count: number }[];
};

export function compareProviders(
  previousProviders: ComparableProvider[],
  providers: ComparableProvider[],
): Comparison {
  const previousById = new Map(previousProviders.map((provider) => [provider.id, provider]));
  const currentIds = new Set(providers.map((provider) => provider.id));
  const previousCounts = countProviders(previousProviders);
  const counts = countProviders(providers);

  return {
    added: providers.filter(({ id }) => !previousById.has(id)),
    removed: previousProviders.filter(({ id }) => !currentIds.has(id)),
    changed: providers.flatMap((provider) => {
      const previousProvider = previousById.get(provider.id);
      if (!previousProvider) return [];
      const fields = findChangedFields(previousProvider, provider);
      return fields.length > 0 ? [{ provider, previousProvider, fields }] : [];
    }),
    drops: HELP_TYPES.map((helpType) => ({
      helpType,
      previousCount: previousCounts[helpType],
      count: counts[helpType],
    })).filter(
      ({ previousCount, count }) => (previousCount - count) * 100 > previousCount * MAX_DROP_PERCENT,
    ),
  };
}

function findChangedFields(previousProvider: ComparableProvider, provider: ComparableProvider): string[] {
  return Object.keys(provider)
    .filter((field) => !IGNORED_FIELDS.includes(field))
    .filter((field) => JSON.stringify(provider[field]) !== JSON.stringify(previousProvider[field]));
}
