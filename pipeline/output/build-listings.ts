import type { Listing } from '@/domain/dataset';
import type { Provider, Site } from '@/domain/provider';
import { parseSearchTerms } from '@/domain/text-match';

import { getUniqueValues, groupItems } from '../collections';

/** In a city with this many rows, the town alone does not say where a provider is. */
const MIN_CITY_ROW_COUNT = 40;

/** Builds the sorted rows of one district from the providers that it lists. */
export function buildListings(providers: Provider[], districtId: string, collator: Intl.Collator): Listing[] {
  const localProviders = providers.map((provider) => orderSites(provider, districtId));
  const sameTownIds = findAmbiguousIds(localProviders, (provider) => provider.town);
  const sameStreetIds = findAmbiguousIds(localProviders, formatStreetLocation);
  const providersByTown = groupItems(localProviders, (provider) => [provider.town]);
  const isStreetShown = ({ id, town }: Provider): boolean =>
    sameTownIds.has(id) || (providersByTown.get(town)?.length ?? 0) >= MIN_CITY_ROW_COUNT;

  const listings = localProviders.map((provider) => ({
    provider,
    locationText: isStreetShown(provider) ? formatStreetLocation(provider) : provider.town,
    isRegistryIdShown: sameStreetIds.has(provider.id) && provider.registryId !== null,
    searchKey: buildSearchKey(provider, districtId),
  }));

  return listings.sort(
    (left, right) =>
      collator.compare(getSortName(left), getSortName(right)) ||
      collator.compare(left.locationText, right.locationText) ||
      collator.compare(left.provider.id, right.provider.id),
  );
}

function orderSites(provider: Provider, districtId: string): Provider {
  const localSites = provider.sites.filter((site) => site.districtId === districtId);
  const otherSites = provider.sites.filter((site) => site.districtId !== districtId);
  const [firstSite] = localSites;
  if (!firstSite) return provider;

  const { name, addressText, town } = firstSite;
  return { ...provider, name, addressText, town, sites: [...localSites, ...otherSites] };
}

/** Returns the ids of the providers whose name and location equal another's in the list of some help type. */
function findAmbiguousIds(providers: Provider[], getLocation: (provider: Provider) => string): Set<string> {
  const groups = groupItems(providers, (provider) => {
    const rowKey = parseSearchTerms(`${provider.name} ${getLocation(provider)}`).join('');
    return provider.types.map((helpType) => `${helpType} ${rowKey}`);
  });
  const ambiguousProviders = [...groups.values()].filter((group) => group.length > 1).flat();
  return new Set(ambiguousProviders.map((provider) => provider.id));
}

function formatStreetLocation({ sites, town }: Provider): string {
  const street = sites[0]?.street;
  return street ? `${town}, ${street}` : town;
}

function getSortName({ provider }: Listing): string {
  return provider.name.replace(/^\p{P}+/u, '');
}

/** Returns the site that the district's row shows, and the provider's other sites in that district. */
export function listSearchableSites(provider: Provider, districtId: string): Site[] {
  return provider.sites.filter((site, index) => index === 0 || site.districtId === districtId);
}

function buildSearchKey(provider: Provider, districtId: string): string {
  const sites = listSearchableSites(provider, districtId);
  const siteTexts = sites.flatMap((site) => [site.name, site.town, site.street]);
  const text = [provider.name, provider.organisation, ...siteTexts, provider.registryId].join(' ');
  return getUniqueValues(parseSearchTerms(text)).join(' ');
}
