import type { UserData } from '@/domain/user-data';

import { toStoredItem } from './stored-values';

export const STORAGE_VERSION = 1;

/** Android stores a row above 2 MiB, and then fails every read that includes it. */
export const MAX_RECORD_BYTES = 1_000_000;

export const KEY_PREFIX = 'opora/';
export const SETTINGS_KEY = `${KEY_PREFIX}settings`;
export const KEPT_RESULT_KEY = `${KEY_PREFIX}kept-result`;
export const CHECKLIST_KEY = `${KEY_PREFIX}checklist`;
export const QUARANTINE_KEY_PREFIX = `${KEY_PREFIX}quarantine/`;
const SAVED_ITEM_KEY_PREFIX = `${KEY_PREFIX}saved/`;

const SINGLETON_KEYS = [SETTINGS_KEY, KEPT_RESULT_KEY, CHECKLIST_KEY];

export type StorageEntry = [key: string, text: string];

export function getSavedItemKey(providerId: string): string {
  return SAVED_ITEM_KEY_PREFIX + providerId;
}

export function isRecordKey(key: string): boolean {
  return key.startsWith(SAVED_ITEM_KEY_PREFIX) || SINGLETON_KEYS.includes(key);
}

/** Returns the text to store under `key`, or null where `userData` has no such record. */
export function serializeRecord(key: string, userData: UserData): string | null {
  const data = selectRecordData(key, userData);
  return data === null ? null : JSON.stringify({ version: STORAGE_VERSION, data });
}

/** Compares by identity. It visits every saved item, so single edits name their key instead. */
export function listChangedKeys(previous: UserData, next: UserData): string[] {
  const keys = Array.from(next.savedItems.values())
    .filter((item) => item !== previous.savedItems.get(item.providerId))
    .map((item) => getSavedItemKey(item.providerId));
  if (next.settings !== previous.settings) keys.push(SETTINGS_KEY);
  if (next.keptResult !== previous.keptResult) keys.push(KEPT_RESULT_KEY);
  if (next.checkedItemIds !== previous.checkedItemIds) keys.push(CHECKLIST_KEY);
  return keys;
}

function selectRecordData(key: string, userData: UserData): object | null {
  if (key === SETTINGS_KEY) return userData.settings;
  if (key === KEPT_RESULT_KEY) return userData.keptResult;
  if (key === CHECKLIST_KEY) return Array.from(userData.checkedItemIds);

  const item = userData.savedItems.get(key.slice(SAVED_ITEM_KEY_PREFIX.length));
  return item ? toStoredItem(item) : null;
}
