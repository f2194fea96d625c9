import type { Content } from './content';
import type { CountryCode } from './country';
import type { DataSource } from './data-source';
import type { CountedDistrict } from './district';
import type { HelpType } from './help-type';
import type { KeyTable } from './key-table';
import type { Provider } from './provider';
import type { ProviderIndex, Vocabulary } from './search-index';

export type Country = {
  code: CountryCode;
  datasetVersion: string;
  /** The date of the newest source. */
  dataDate: string;
  sources: DataSource[];
  providerCount: number;
  providerCounts: Record<HelpType, number>;
};

export type DistrictSummary = CountedDistrict & {
  searchKey: string;
  population: number;
  /** Distinct providers in the districts that `selectNearbyArea` returns. */
  nearbyCounts: Record<HelpType, number>;
};

/** A provider as one district lists it. */
export type Listing = {
  /** Its sites in this district come first, and give it its name, address and town. */
  provider: Provider;
  /** The town, with the street in a large city or where another row would look the same. */
  locationText: string;
  /** True where the street does not distinguish such rows either. */
  isRegistryIdShown: boolean;
  searchKey: string;
};

export type Directory = {
  country: Country;
  /** Sorted by region, then by name. */
  districts: DistrictSummary[];
  /** Every district's listings, sorted by name. */
  listingsByDistrictId: Record<string, Listing[]>;
  /** Sorted provider ids. A value is the id of one district that lists the provider. */
  districtIdByProviderId: KeyTable;
  /** By search key, most populous first. A value is the district's id, a space and the name. */
  municipalities: KeyTable;
  districtIdsByPostalCode: Record<string, string[]>;
  searchIndex: ProviderIndex;
  vocabulary: Vocabulary;
};

/**
 * Everything that ships with the app. In a built dataset, each property of a `Directory` or of the content,
 * and each district's listings, is a getter that loads its module on first access: read only what is needed,
 * and never spread or serialise these objects.
 */
export type Dataset = {
  /** True where the providers are invented. */
  isSample: boolean;
  directories: Record<CountryCode, Directory>;
  content: Content;
};
