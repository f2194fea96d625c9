import type { Listing } from '@/domain/dataset';
import type { District } from '@/domain/district';
import type { Provider } from '@/domain/provider';
import { createTag, FIELD_WEIGHTS, type ProviderIndex } from '@/domain/search-index';

import { listSearchableSites } from './build-listings';
import { buildWordIndex, type IndexEntry } from './build-word-index';

// Otherwise "155" would find every building with that number.
const HOUSE_NUMBER = /\d\S*/g;
// Otherwise a query about an allowance, "příspěvek", would find hundreds of providers.
const LEGAL_FORM = /p[řr]ísp[ěe]vková organiz\S*/gi;

export function buildProviderIndex(
  districts: District[],
  listingsByDistrictId: Record<string, Listing[]>,
): ProviderIndex {
  const entries: IndexEntry[] = [];
  const districtRanges: ProviderIndex['districtRanges'] = {};
  const firstEntryIndexes: number[] = [];
  const entryIndexByProviderId = new Map<string, number>();

  for (const district of districts) {
    const start = entries.length;
    for (const { provider } of listingsByDistrictId[district.id] ?? []) {
      const firstEntryIndex = entryIndexByProviderId.get(provider.id) ?? entries.length;
      entryIndexByProviderId.set(provider.id, firstEntryIndex);
      firstEntryIndexes.push(firstEntryIndex);
      entries.push(createEntry(provider, district));
    }
    districtRanges[district.id] = { start, end: entries.length };
  }
  return { ...buildWordIndex(entries), districtRanges, firstEntryIndexes };
}

function createEntry(provider: Provider, district: District): IndexEntry {
  const siteTexts = listSearchableSites(provider, district.id).flatMap((site) => [
    site.name,
    site.town,
    site.postalCode,
    site.street?.replace(HOUSE_NUMBER, ''),
  ]);

  return {
    tags: [
      ...provider.types.map((helpType) => createTag('help_type', helpType)),
      ...[...provider.targetGroups, ...provider.ageGroups].map((group) => createTag('group', group)),
    ],
    fields: [
      { text: provider.name, weight: FIELD_WEIGHTS.name },
      { text: provider.town, weight: FIELD_WEIGHTS.town },
      { text: [provider.organisation, provider.officialType].join(' '), weight: FIELD_WEIGHTS.organisation },
      { text: district.name, weight: FIELD_WEIGHTS.district },
      { text: [...siteTexts, provider.registryId].join(' '), weight: FIELD_WEIGHTS.address },
    ].map(({ text, weight }) => ({ text: text.replace(LEGAL_FORM, ''), weight })),
  };
}
