import type { Directory, Listing } from '@/domain/dataset';
import type { HelpType } from '@/domain/help-type';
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
    localProvider ??
    findProviderInDistrict(directory, providerId, directory.districtIdByProviderId[providerId])
  );
}

function findProviderInDistrict(
  directory: Directory,
  providerId: string,
  districtId: string | undefined,
): Provider | undefined {
  // Both ids can come from a deep link, so inherited keys such as "constructor" must not match.
  if (districtId === undefined || !Object.hasOwn(directory.listingsByDistrictId, districtId))
    return undefined;
  return directory.listingsByDistrictId[districtId]?.find(({ provider }) => provider.id === providerId)
    ?.provider;
}
