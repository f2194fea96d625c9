import type { KeptResult } from './kept-result';
import type { SavedItem } from './saved-item';
import { DEFAULT_SETTINGS, type Settings } from './settings';

/** Everything that the app stores. */
export type UserData = {
  settings: Settings;
  /** By provider id, in no defined order. An edit replaces only the edited item's object. */
  savedItems: ReadonlyMap<string, SavedItem>;
  keptResult: KeptResult | null;
  /** The ids of the checked checklist items of articles. */
  checkedItemIds: ReadonlySet<string>;
};

export const EMPTY_USER_DATA: UserData = {
  settings: DEFAULT_SETTINGS,
  savedItems: new Map(),
  keptResult: null,
  checkedItemIds: new Set(),
};
