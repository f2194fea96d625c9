/** A `note` entry preserves a note that another note displaced, as in an import. */
export const CALL_LOG_ENTRY_KINDS = ['call', 'note'] as const;

export type CallLogEntry = {
  /** Derived from the content, so that the same entry has the same id on every phone. */
  id: string;
  kind: (typeof CALL_LOG_ENTRY_KINDS)[number];
  /** ISO timestamp. */
  createdAt: string;
  /** Empty where the user only recorded that a call took place. */
  text: string;
};

export function createCallLogEntry({ kind, createdAt, text }: Omit<CallLogEntry, 'id'>): CallLogEntry {
  // A note's id omits its time, so that two backups with the same note add one entry.
  const id = kind === 'note' ? `note ${text}` : `${createdAt} ${text}`;
  return { id, kind, createdAt, text };
}

/** Returns the union, newest first. Returns `callLog` itself if it already has all of `entries`. */
export function addCallLogEntries(callLog: CallLogEntry[], entries: CallLogEntry[]): CallLogEntry[] {
  const newEntriesById = new Map(entries.map((entry) => [entry.id, entry]));
  for (const entry of callLog) newEntriesById.delete(entry.id);
  if (newEntriesById.size === 0) return callLog;

  return [...newEntriesById.values(), ...callLog].sort(
    (first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt),
  );
}
