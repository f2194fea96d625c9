import { addCallLogEntries, createCallLogEntry } from '@/domain/call-log';
import type { SavedItem } from '@/domain/saved-item';

/** Returns the value with the later ISO `date`; on a tie, `current`. */
export function selectLaterValue<T extends { date: string }>(
  current: T | null,
  incoming: T | null,
): T | null {
  if (current === null) return incoming;
  return incoming !== null && incoming.date > current.date ? incoming : current;
}

/** Adds `note` to the call log of `item`, unless it is there already. */
export function archiveNote(item: SavedItem, note: string, createdAt: string): SavedItem {
  const entry = createCallLogEntry({ kind: 'note', createdAt, text: note });
  const callLog = addCallLogEntries(item.callLog, [entry]);
  return callLog === item.callLog ? item : { ...item, callLog };
}

/**
 * Adds to `current` what only `incoming` has. A conflicting incoming note becomes a call log entry dated
 * `incomingTimestamp`. Returns `current` itself if nothing changes.
 */
export function mergeSavedItems(
  current: SavedItem,
  incoming: SavedItem,
  incomingTimestamp: string,
): SavedItem {
  const note = current.note || incoming.note;
  const application = selectLaterValue(current.application, incoming.application);
  const callLog = addCallLogEntries(current.callLog, incoming.callLog);
  const followUpDate = current.followUpDate ?? incoming.followUpDate;

  const isUnchanged =
    note === current.note &&
    application === current.application &&
    callLog === current.callLog &&
    followUpDate === current.followUpDate;
  const merged = isUnchanged ? current : { ...current, note, application, callLog, followUpDate };

  const hasNoteConflict = incoming.note !== '' && incoming.note !== note;
  return hasNoteConflict ? archiveNote(merged, incoming.note, incomingTimestamp) : merged;
}
