import type { CallLogEntry } from './call-log';
import type { Provider } from './provider';

export const APPLICATION_STATUSES = ['to_call', 'applied', 'waiting_list', 'accepted', 'declined'] as const;
export type ApplicationStatus = (typeof APPLICATION_STATUSES)[number];

export type Application = {
  status: ApplicationStatus;
  /** The local day on which the status was set, as `YYYY-MM-DD`. */
  date: string;
};

export type SavedItem = {
  providerId: string;
  /** A full copy, with the saved site first. It is shown once the id has left the dataset. */
  provider: Provider;
  /** ISO timestamp. */
  savedAt: string;
  note: string;
  application: Application | null;
  /** Newest first. */
  callLog: CallLogEntry[];
  /** A local day, as `YYYY-MM-DD`. */
  followUpDate: string | null;
};

export function createEmptySavedItem(provider: Provider, savedAt: string): SavedItem {
  return {
    providerId: provider.id,
    provider,
    savedAt,
    note: '',
    application: null,
    callLog: [],
    followUpDate: null,
  };
}

/** Returns the district in which to look the provider up, so that the saved site comes first again. */
function getSavedDistrictId(item: SavedItem): string | undefined {
  return item.provider.sites[0]?.districtId;
}

/** True where `provider` still has a site in the saved district, but its first site is in another district. */
export function isOtherSite(item: SavedItem, provider: Provider): boolean {
  const savedDistrictId = getSavedDistrictId(item);
  return provider.sites.findIndex((site) => site.districtId === savedDistrictId) > 0;
}
