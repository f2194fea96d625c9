import { getListings } from '@/dataset/providers';
import type { Directory, Listing } from '@/domain/dataset';
import type { District } from '@/domain/district';
import type { HelpType } from '@/domain/help-type';
import { evaluateFilters, type ProviderFilter } from '@/domain/provider-filter';
import { hasAllTerms, parseSearchTerms } from '@/domain/text-match';

export type ProviderItem = { kind: 'provider'; key: string; listing: Listing; district: District };

export type ListItem =
  | ProviderItem
  | { kind: 'district_heading'; key: string; districtName: string }
  | { kind: 'unconfirmed_heading'; key: string };

/** Lists each provider once, under the first of `districts` that has it. */
export function loadProviderItems(
  directory: Directory,
  districts: District[],
  helpType: HelpType,
): ProviderItem[] {
  const itemsByProviderId = new Map<string, ProviderItem>();
  for (const district of districts) {
    for (const listing of getListings(directory, district.id, helpType)) {
      const key = listing.provider.id;
      if (!itemsByProviderId.has(key)) {
        itemsByProviderId.set(key, { kind: 'provider', key, listing, district });
      }
    }
  }
  return Array.from(itemsByProviderId.values());
}

type ListCriteria = { query: string; filters: ProviderFilter[]; hasDistrictHeadings: boolean };

/** Returns the known matches, then under a heading the providers that `filters` cannot rule out. */
export function buildListItems(
  providerItems: ProviderItem[],
  { query, filters, hasDistrictHeadings }: ListCriteria,
): ListItem[] {
  const terms = parseSearchTerms(query);
  const textMatches = providerItems.filter(({ listing }) => hasAllTerms(listing.searchKey, terms));
  const confirmedItems = textMatches.filter(
    ({ listing }) => evaluateFilters(listing.provider, filters) === 'match',
  );
  const unconfirmedItems = textMatches.filter(
    ({ listing }) => evaluateFilters(listing.provider, filters) === 'unknown',
  );

  const leadingItems = hasDistrictHeadings ? insertDistrictHeadings(confirmedItems) : confirmedItems;
  if (unconfirmedItems.length === 0) return leadingItems;
  return [...leadingItems, { kind: 'unconfirmed_heading', key: 'unconfirmed_heading' }, ...unconfirmedItems];
}

function insertDistrictHeadings(items: ProviderItem[]): ListItem[] {
  return items.flatMap((item, index): ListItem[] => {
    if (item.district === items[index - 1]?.district) return [item];
    return [{ kind: 'district_heading', key: item.district.id, districtName: item.district.name }, item];
  });
}
