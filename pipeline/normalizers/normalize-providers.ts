import type { Provider } from '@/domain/provider';

import { getUniqueItems, groupItems } from '../collections';
import type { CountryContext } from '../country-context';
import { formatProblem, type Problem } from '../problem';
import { createCountryRules } from './field-rules';
import { mergeRecords } from './merge-records';
import { normalizeRecord } from './normalize-record';
import type { SiteRecord } from './site-record';

export function normalizeProviders(
  records: SiteRecord[],
  sourceId: string,
  { countryCode, districts }: CountryContext,
): { providers: Provider[]; problems: Problem[] } {
  const problems: Problem[] = [];
  const rules = createCountryRules(countryCode, districts);
  const normalizedRecords = records.flatMap((record) => normalizeRecord(record, rules, problems) ?? []);

  const providers = [...groupItems(normalizedRecords, ({ id }) => [id]).values()].map((providerRecords) =>
    mergeRecords(providerRecords, { countryCode, sourceId }, problems),
  );

  // The sites of one JSON service share its contacts, and so the problems of those contacts.
  return { providers, problems: getUniqueItems(problems, formatProblem) };
}
