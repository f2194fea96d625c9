import * as v from 'valibot';

import { EMPTY_USER_DATA, type UserData } from '@/domain/user-data';

import { isWithinByteLimit, parseJson } from './json-text';
import { listChangedKeys, MAX_RECORD_BYTES, serializeRecord } from './records';
import {
  fromStoredItem,
  StoredCheckedItemIdsSchema,
  StoredItemSchema,
  StoredKeptResultSchema,
  StoredSettingsSchema,
  TimestampSchema,
  toStoredItem,
  VersionSchema,
} from './stored-values';

export const MAX_BACKUP_BYTES = 20_000_000;

const BACKUP_FORMAT = 'opora-backup';
const BACKUP_VERSION = 1;
// `format` is written first, so a truncated file is still recognised as a backup.
const FORMAT_PATTERN = new RegExp(`"format"\\s*:\\s*"${BACKUP_FORMAT}"`);

const FormatSchema = v.object({ format: v.literal(BACKUP_FORMAT) });
const NewerVersionSchema = v.object({ version: v.pipe(VersionSchema, v.gtValue(BACKUP_VERSION)) });
const BackupSchema = v.object({
  ...FormatSchema.entries,
  version: v.literal(BACKUP_VERSION),
  exportedAt: TimestampSchema,
  settings: StoredSettingsSchema,
  keptResult: v.nullable(StoredKeptResultSchema),
  checkedItemIds: StoredCheckedItemIdsSchema,
  savedItems: v.array(StoredItemSchema),
});

export type Backup = UserData & { exportedAt: string };
export type BackupError = 'not_a_backup' | 'damaged' | 'newer_version' | 'oversized';
export type ParsedBackup = { status: 'valid'; backup: Backup } | { status: BackupError };

export function serializeBackup(userData: UserData, now: Date): string {
  const document: v.InferOutput<typeof BackupSchema> = {
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    settings: userData.settings,
    keptResult: userData.keptResult,
    checkedItemIds: Array.from(userData.checkedItemIds),
    savedItems: Array.from(userData.savedItems.values(), toStoredItem),
  };
  return JSON.stringify(document);
}

export function parseBackup(text: string): ParsedBackup {
  if (!isWithinByteLimit(text, MAX_BACKUP_BYTES)) return { status: 'oversized' };

  // `trim` also removes a byte order mark.
  const document = parseJson(text.trim());
  if (document === undefined && FORMAT_PATTERN.test(text)) return { status: 'damaged' };
  if (!v.is(FormatSchema, document)) return { status: 'not_a_backup' };
  if (v.is(NewerVersionSchema, document)) return { status: 'newer_version' };

  const result = v.safeParse(BackupSchema, document, { abortEarly: true });
  if (!result.success) return { status: 'damaged' };

  const { exportedAt, settings, keptResult, checkedItemIds, savedItems } = result.output;
  const backup: Backup = {
    exportedAt,
    settings,
    keptResult,
    checkedItemIds: new Set(checkedItemIds),
    savedItems: new Map(savedItems.map((item) => [item.provider.id, fromStoredItem(item)])),
  };
  const hasDuplicateIds = backup.savedItems.size < savedItems.length;
  if (hasDuplicateIds) return { status: 'damaged' };

  return hasOversizedRecord(backup) ? { status: 'oversized' } : { status: 'valid', backup };
}

function hasOversizedRecord(userData: UserData): boolean {
  return listChangedKeys(EMPTY_USER_DATA, userData).some(
    (key) => !isWithinByteLimit(serializeRecord(key, userData) ?? '', MAX_RECORD_BYTES),
  );
}
