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
  { countryCode, districts, today }: CountryContext,
): { providers: Provider[]; problems: Problem[] } {
  const problems: Problem[] = [];
  const rules = createCountryRules(countryCode, districts);
  const normalizedRecords = records.flatMap((record) => normalizeRecord(record, rules, problems) ?? []);
  for (const { updatedAt, getLocation } of normalizedRecords.filter((record) => record.updatedAt > today)) {
    const reason = 'the date is in the future; row kept';
    problems.push({ location: getLocation('updated_at'), value: updatedAt, reason });
  }

  const providers = [...groupItems(normalizedRecords, ({ id }) => [id]).values()].map((providerRecords) =>
    mergeRecords(providerRecords, { countryCode, sourceId }, problems),
  );

  // The sites of one JSON service share its contacts, and so the problems of those contacts.
  return { providers, problems: getUniqueItems(problems, formatProblem) };
}
