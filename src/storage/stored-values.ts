// Version 1 of the values that storage records and backup files share. See docs/privacy-and-storage.md.
import * as v from 'valibot';

import { addCallLogEntries, CALL_LOG_ENTRY_KINDS, createCallLogEntry } from '@/domain/call-log';
import { COUNTRY_CODES, LANGUAGES } from '@/domain/country';
import { HELP_TYPES } from '@/domain/help-type';
import { limitNote } from '@/domain/note';
import { APPLICATION_STATUSES, type SavedItem } from '@/domain/saved-item';
import { TEXT_SCALES } from '@/domain/settings';

import { fromStoredProvider, StoredProviderSchema, toStoredProvider } from './stored-provider';

function isCanonicalTimestamp(text: string): boolean {
  return new Date(text).toJSON() === text;
}

/** Exactly the output of `toISOString`, so that timestamps compare as strings. */
export const TimestampSchema = v.pipe(v.string(), v.check(isCanonicalTimestamp));

export const VersionSchema = v.pipe(v.number(), v.integer(), v.minValue(1));

const CalendarDateSchema = v.pipe(
  v.string(),
  v.isoDate(),
  v.check((date) => isCanonicalTimestamp(`${date}T00:00:00.000Z`)),
);

const NoteSchema = v.pipe(
  v.string(),
  v.trim(),
  v.check((text) => limitNote(text) === text),
);

export const StoredSettingsSchema = v.object({
  countryCode: v.picklist(COUNTRY_CODES),
  districtId: v.nullable(v.string()),
  uiLanguage: v.picklist(LANGUAGES),
  textScale: v.picklist(TEXT_SCALES),
  onboarded: v.boolean(),
});

export const StoredKeptResultSchema = v.object({
  date: TimestampSchema,
  topTypes: v.array(v.picklist(HELP_TYPES)),
});

export const StoredCheckedItemIdsSchema = v.array(v.string());

export const StoredItemSchema = v.object({
  savedAt: TimestampSchema,
  note: NoteSchema,
  application: v.nullable(v.object({ status: v.picklist(APPLICATION_STATUSES), date: CalendarDateSchema })),
  callLog: v.array(
    v.object({ kind: v.picklist(CALL_LOG_ENTRY_KINDS), createdAt: TimestampSchema, text: NoteSchema }),
  ),
  followUpDate: v.nullable(CalendarDateSchema),
  provider: StoredProviderSchema,
});
type StoredItem = v.InferOutput<typeof StoredItemSchema>;

export function toStoredItem(item: SavedItem): StoredItem {
  return {
    savedAt: item.savedAt,
    note: item.note,
    application: item.application,
    callLog: item.callLog.map(({ kind, createdAt, text }) => ({ kind, createdAt, text })),
    followUpDate: item.followUpDate,
    provider: toStoredProvider(item.provider),
  };
}

export function fromStoredItem(storedItem: StoredItem): SavedItem {
  return {
    providerId: storedItem.provider.id,
    provider: fromStoredProvider(storedItem.provider),
    savedAt: storedItem.savedAt,
    note: storedItem.note,
    application: storedItem.application,
    callLog: addCallLogEntries([], storedItem.callLog.map(createCallLogEntry)),
    followUpDate: storedItem.followUpDate,
  };
}
