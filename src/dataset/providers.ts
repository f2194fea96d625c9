import type { Directory, Listing } from '@/domain/dataset';
import type { HelpType } from '@/domain/help-type';
import { findRowsByPrefix, readValue } from '@/domain/key-table';
import type { Provider } from '@/domain/provider';

export function getListings(directory: Directory, districtId: string, helpType: HelpType): Listing[] {
  const listings = directory.listingsByDistrictId[districtId] ?? [];
  return listings.filter((listing) => listing.provider.types.includes(helpType));
}

/** Finds a provider, with its site in `preferredDistrictId` first if it has one there. */
export function findProvider(
  directory: Directory,
  providerId: string,
  preferredDistrictId?: string,
): Provider | undefined {
  const localProvider = findProviderInDistrict(directory, providerId, preferredDistrictId);
  return (
    localProvider ?? findProviderInDistrict(directory, providerId, findDistrictId(directory, providerId))
  );
}

function findDistrictId({ districtIdByProviderId }: Directory, providerId: string): string | undefined {
  const [row] = findRowsByPrefix(districtIdByProviderId, providerId, 1);
  return row?.key === providerId ? readValue(districtIdByProviderId, row) : undefined;
}

function findProviderInDistrict(
  directory: Directory,
  providerId: string,
  districtId: string | undefined,
): Provider | undefined {
  // districtId can come from a deep link, so inherited keys such as "constructor" must not match.
  if (districtId === undefined || !Object.hasOwn(directory.listingsByDistrictId, districtId)) {
    return undefined;
  }
  return directory.listingsByDistrictId[districtId]?.find(({ provider }) => provider.id === providerId)
    ?.provider;
}
