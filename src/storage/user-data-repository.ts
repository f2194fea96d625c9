import type { KeyValueStorage } from '@/device/key-value-storage';
import { EMPTY_USER_DATA, type UserData } from '@/domain/user-data';

import { isWithinByteLimit } from './json-text';
import { type ParsedRecords, parseRecords } from './parse-records';
import {
  isRecordKey,
  KEY_PREFIX,
  MAX_RECORD_BYTES,
  QUARANTINE_KEY_PREFIX,
  serializeRecord,
  type StorageEntry,
} from './records';

/** Validating this many saved items takes less than half a frame on Hermes. */
const READ_BATCH_SIZE = 40;

const FLUSH_KEY = `${KEY_PREFIX}flush`;

/** The only caller of the key-value storage. Each method rejects when the storage does. */
type UserDataRepository = {
  readRecords: () => Promise<ParsedRecords>;
  /** Makes the records under `keys` match `userData`, removing those that it lacks. */
  writeRecords: (keys: string[], userData: UserData) => Promise<void>;
  deleteAllRecords: () => Promise<void>;
};

export function createUserDataRepository(storage: KeyValueStorage): UserDataRepository {
  let pendingQuarantineEntries: StorageEntry[] = [];
  let hasUnfinishedWrite = false;

  async function readRecordBatches(keys: string[]): Promise<ParsedRecords> {
    let userData = EMPTY_USER_DATA;
    const invalidEntries: StorageEntry[] = [];
    for (let start = 0; start < keys.length; start += READ_BATCH_SIZE) {
      const batch = parseRecords(
        await storage.multiGet(keys.slice(start, start + READ_BATCH_SIZE)),
        userData,
      );
      if (batch.status === 'newer_version') return batch;

      userData = batch.userData;
      invalidEntries.push(...batch.invalidEntries);
    }
    return { status: 'parsed', userData, invalidEntries };
  }

  async function readRecords(): Promise<ParsedRecords> {
    const keys = await storage.getAllKeys();
    const result = await readRecordBatches(keys.filter(isRecordKey));
    if (result.status === 'newer_version') return result;

    const quarantinedCount = keys.filter((key) => key.startsWith(QUARANTINE_KEY_PREFIX)).length;
    pendingQuarantineEntries = result.invalidEntries.map(([key, text], index) => [
      `${QUARANTINE_KEY_PREFIX}${quarantinedCount + index}/${key.slice(KEY_PREFIX.length)}`,
      text,
    ]);
    return result;
  }

  async function writeRecords(keys: string[], userData: UserData): Promise<void> {
    // An invalid record may be replaced or removed only once its text is stored elsewhere.
    if (pendingQuarantineEntries.length > 0) {
      await storage.multiSet(pendingQuarantineEntries);
      pendingQuarantineEntries = [];
    }

    const entries: StorageEntry[] = [];
    const removedKeys: string[] = [];
    const oversizedKeys: string[] = [];
    for (const key of keys) {
      const text = serializeRecord(key, userData);
      if (text === null) removedKeys.push(key);
      else if (isWithinByteLimit(text, MAX_RECORD_BYTES)) entries.push([key, text]);
      else oversizedKeys.push(key);
    }

    // Removals come first, because they free space on a full disk.
    if (removedKeys.length > 0) await storage.multiRemove(removedKeys);
    if (entries.length > 0) await storage.multiSet(entries);
    if (oversizedKeys.length > 0) {
      throw new Error(`Records exceed ${MAX_RECORD_BYTES} bytes: ${oversizedKeys.join(', ')}`);
    }
  }

  async function deleteAllRecords(): Promise<void> {
    const keys = await storage.getAllKeys();
    const appKeys = keys.filter((key) => key.startsWith(KEY_PREFIX));
    if (appKeys.length > 0) await storage.multiRemove(appKeys);
    pendingQuarantineEntries = [];
  }

  /**
   * After a failed write, AsyncStorage on iOS has already changed its in-memory manifest, so a retry succeeds
   * without writing the manifest to disk. Setting and removing a key forces that write.
   */
  async function runDurableWrite(operation: () => Promise<void>): Promise<void> {
    const isRetry = hasUnfinishedWrite;
    hasUnfinishedWrite = true;
    await operation();
    if (isRetry) {
      await storage.multiSet([[FLUSH_KEY, '']]);
      await storage.multiRemove([FLUSH_KEY]);
    }
    hasUnfinishedWrite = false;
  }

  return {
    readRecords,
    writeRecords: (keys, userData) => runDurableWrite(() => writeRecords(keys, userData)),
    deleteAllRecords: () => runDurableWrite(deleteAllRecords),
  };
}
