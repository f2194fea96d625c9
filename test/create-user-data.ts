import type { KeptResult } from '@/domain/kept-result';
import type { SavedItem } from '@/domain/saved-item';
import { applySettingsChanges, DEFAULT_SETTINGS, type Settings } from '@/domain/settings';
import { EMPTY_USER_DATA, type UserData } from '@/domain/user-data';
import type { Backup } from '@/storage/backup';

export type UserDataSeed = {
  settings?: Partial<Settings>;
  savedItems?: SavedItem[];
  keptResult?: KeptResult | null;
  checkedItemIds?: Iterable<string>;
};

export function createUserData(seed: UserDataSeed = {}): UserData {
  return {
    settings: seed.settings ? applySettingsChanges(DEFAULT_SETTINGS, seed.settings) : DEFAULT_SETTINGS,
    savedItems: new Map(seed.savedItems?.map((item) => [item.providerId, item])),
    keptResult: seed.keptResult ?? null,
    checkedItemIds: seed.checkedItemIds ? new Set(seed.checkedItemIds) : EMPTY_USER_DATA.checkedItemIds,
  };
}

export function createBackup(seed: UserDataSeed, exportedAt = '2027-01-07T09:00:00.000Z'): Backup {
  return { ...createUserData(seed), exportedAt };
}
