import * as v from 'valibot';

import type { SavedItem } from '@/domain/saved-item';
import { EMPTY_USER_DATA, type UserData } from '@/domain/user-data';

import { parseJson } from './json-text';
import {
  CHECKLIST_KEY,
  getSavedItemKey,
  KEPT_RESULT_KEY,
  SETTINGS_KEY,
  STORAGE_VERSION,
  type StorageEntry,
} from './records';
import {
  fromStoredItem,
  StoredCheckedItemIdsSchema,
  StoredItemSchema,
  StoredKeptResultSchema,
  StoredSettingsSchema,
  VersionSchema,
} from './stored-values';

const RecordSchema = v.object({ version: VersionSchema, data: v.optional(v.unknown()) });

export type ParsedRecords =
  { status: 'parsed'; userData: UserData; invalidEntries: StorageEntry[] } | { status: 'newer_version' };

type MutableUserData = Omit<UserData, 'savedItems'> & { savedItems: Map<string, SavedItem> };

/** Adds `entries` to a copy of `baseData`. Each is validated separately, so that an invalid one affects no other. */
export function parseRecords(
  entries: readonly (readonly [string, string | null])[],
  baseData = EMPTY_USER_DATA,
): ParsedRecords {
  const userData: MutableUserData = { ...baseData, savedItems: new Map(baseData.savedItems) };
  const invalidEntries: StorageEntry[] = [];

  for (const [key, text] of entries) {
    if (typeof text !== 'string') continue;

    const record = v.safeParse(RecordSchema, parseJson(text));
    if (record.success && record.output.version > STORAGE_VERSION) return { status: 'newer_version' };

    const isValid = record.success && addRecord(userData, key, record.output.data);
    if (!isValid) invalidEntries.push([key, text]);
  }
  return { status: 'parsed', userData, invalidEntries };
}

/** Adds `data` to `userData`. Returns false where `data` is not valid for `key`. */
function addRecord(userData: MutableUserData, key: string, data: unknown): boolean {
  switch (key) {
    case SETTINGS_KEY: {
      const result = v.safeParse(StoredSettingsSchema, data);
      if (result.success) userData.settings = result.output;
      return result.success;
    }
    case KEPT_RESULT_KEY: {
      const result = v.safeParse(StoredKeptResultSchema, data);
      if (result.success) userData.keptResult = result.output;
      return result.success;
    }
    case CHECKLIST_KEY: {
      const result = v.safeParse(StoredCheckedItemIdsSchema, data);
      if (result.success) userData.checkedItemIds = new Set(result.output);
      return result.success;
    }
    default: {
      const result = v.safeParse(StoredItemSchema, data);
      if (!result.success || key !== getSavedItemKey(result.output.provider.id)) return false;
      userData.savedItems.set(result.output.provider.id, fromStoredItem(result.output));
      return true;
    }
  }
}
