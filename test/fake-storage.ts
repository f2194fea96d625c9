import type { KeyValueStorage } from '@/device/key-value-storage';
import { EMPTY_USER_DATA, type UserData } from '@/domain/user-data';
import { listChangedKeys, serializeRecord } from '@/storage/records';

import { createUserData, type UserDataSeed } from './create-user-data';

// The default limits of AsyncStorage on Android.
const MAX_ROW_BYTES = 2 * 1024 * 1024;
const MAX_DATABASE_BYTES = 6 * 1024 * 1024;

type FakeStorageOptions = {
  userData?: UserDataSeed;
  /** Raw text by key. It replaces a record of `userData` with the same key. */
  entries?: Record<string, string>;
  isReadFailing?: boolean;
  isWriteFailing?: boolean;
};

/** In-memory storage. `isReadFailing` and `isWriteFailing` can be changed at any time. */
export type FakeStorage = KeyValueStorage & {
  entries: Map<string, string>;
  isReadFailing: boolean;
  isWriteFailing: boolean;
};

export function createFakeStorage(options: FakeStorageOptions = {}): FakeStorage {
  const seededEntries = serializeUserData(createUserData(options.userData));

  const storage: FakeStorage = {
    entries: new Map([...seededEntries, ...Object.entries(options.entries ?? {})]),
    isReadFailing: options.isReadFailing ?? false,
    isWriteFailing: options.isWriteFailing ?? false,

    async getAllKeys() {
      if (storage.isReadFailing) throw new Error('getAllKeys failed: isReadFailing is true');
      return Array.from(storage.entries.keys());
    },

    async multiGet(keys) {
      if (storage.isReadFailing) throw new Error('multiGet failed: isReadFailing is true');
      return keys.map((key) => {
        const text = storage.entries.get(key) ?? null;
        if (countBytes(text ?? '') > MAX_ROW_BYTES) {
          throw new Error(`Row "${key}" exceeds ${MAX_ROW_BYTES} bytes`);
        }
        return [key, text];
      });
    },

    async multiSet(entries) {
      if (storage.isWriteFailing) throw new Error('multiSet failed: isWriteFailing is true');
      const nextEntries = new Map([...storage.entries, ...entries]);
      if (countBytes(Array.from(nextEntries).flat().join('')) > MAX_DATABASE_BYTES) {
        throw new Error(`Database exceeds ${MAX_DATABASE_BYTES} bytes`);
      }
      for (const [key, text] of entries) storage.entries.set(key, text);
    },

    async multiRemove(keys) {
      if (storage.isWriteFailing) throw new Error('multiRemove failed: isWriteFailing is true');
      for (const key of keys) storage.entries.delete(key);
    },
  };
  return storage;
}

export function serializeUserData(userData: UserData): Map<string, string> {
  const entries = new Map<string, string>();
  for (const key of listChangedKeys(EMPTY_USER_DATA, userData)) {
    const text = serializeRecord(key, userData);
    if (text !== null) entries.set(key, text);
  }
  return entries;
}

function countBytes(text: string): number {
  return new TextEncoder().encode(text).length;
}
