import type { Dataset } from '@/domain/dataset';
import type { District } from '@/domain/district';

import type { ExpandedTerm } from './expand-synonyms';
import { parseQuery } from './parse-query';
import { type ContentGroup, searchContent } from './search-content';
import { type ProviderGroup, searchProviders } from './search-providers';
import { suggestQuery } from './suggest-query';

export type ResultGroup = ContentGroup | ProviderGroup;

export type SearchResults = {
  terms: ExpandedTerm[];
  /** In display order. None is empty. */
  groups: ResultGroup[];
  /** False where no result matches every term. */
  hasFullMatch: boolean;
  /** Where it is not null, the results are those of this query, because the typed one has no full match. */
  suggestedQuery: string | null;
};

/** Searches the providers and the content of the country of `origin`, the chosen district. */
export function searchDataset(dataset: Dataset, origin: District, query: string): SearchResults {
  const results = runQuery(dataset, origin, query);
  if (results.hasFullMatch) return results;

  const suggestedQuery = suggestQuery(dataset, origin, { query, terms: results.terms });
  if (suggestedQuery === null) return results;

  const suggestedResults = runQuery(dataset, origin, suggestedQuery);
  const isImprovement =
    suggestedResults.hasFullMatch || suggestedResults.groups.length > results.groups.length;
  return isImprovement ? { ...suggestedResults, suggestedQuery } : results;
}

function runQuery({ directories, content }: Dataset, origin: District, query: string): SearchResults {
  const directory = directories[origin.countryCode];
  const terms = parseQuery(query, directory, content.synonyms);
  if (terms.length === 0) return { terms, groups: [], hasFullMatch: false, suggestedQuery: null };

  const contentGroups = searchContent(content.countries[origin.countryCode].searchIndex, terms);
  const providerGroups = searchProviders(directory, origin, terms);

  return {
    terms,
    groups: orderGroups(contentGroups, providerGroups),
    hasFullMatch: providerGroups.length > 0 || contentGroups.some((group) => group.hasFullMatch),
    suggestedQuery: null,
  };
}

/** Only `strongTargets` precede the providers, so that matches in article bodies do not displace them. */
function orderGroups(contentGroups: ContentGroup[], providerGroups: ProviderGroup[]): ResultGroup[] {
  if (providerGroups.length === 0) return contentGroups;

  const strongGroups = contentGroups.filter((group) => group.strongTargets.length > 0);
  return [
    ...strongGroups.map((group) => ({ ...group, targets: group.strongTargets })),
    ...providerGroups,
    ...contentGroups.filter((group) => !strongGroups.includes(group)),
  ];
}
