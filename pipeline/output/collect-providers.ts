/** Returns each provider once, as its first district lists it. */
export function collectProviders<T extends { districtIds: string[] }>(
  listingsByDistrictId: Record<string, { provider: T }[]>,
): T[] {
  return Object.entries(listingsByDistrictId).flatMap(([districtId, listings]) =>
    listings.map(({ provider }) => provider).filter(({ districtIds }) => districtIds[0] === districtId),
  );
}
