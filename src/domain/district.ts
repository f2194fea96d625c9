import type { CountryCode } from './country';
import type { HelpType } from './help-type';

export type District = {
  /** LAU code. */
  id: string;
  countryCode: CountryCode;
  name: string;
  regionName: string;
  neighbourIds: string[];
};

export type CountedDistrict = District & { providerCounts: Record<HelpType, number> };

type NearbyArea<T> = { scope: 'neighbours' | 'region'; districts: T[] };

/** Returns the neighbours that have providers of `helpType` or, if none has, such districts of the region. */
export function selectNearbyArea<T extends CountedDistrict>(
  origin: District,
  countryDistricts: T[],
  helpType: HelpType,
): NearbyArea<T> {
  const candidates = countryDistricts.filter(
    (district) => district.id !== origin.id && district.providerCounts[helpType] > 0,
  );
  const neighbours = candidates.filter((district) => origin.neighbourIds.includes(district.id));
  if (neighbours.length > 0) return { scope: 'neighbours', districts: neighbours };

  return {
    scope: 'region',
    districts: candidates.filter((district) => district.regionName === origin.regionName),
  };
}
