import { use, useRef, useState } from 'react';

import type { CallLogEntry } from '@/domain/call-log';
import { normalizeNote } from '@/domain/note';
import type { Provider } from '@/domain/provider';
import { UserDataStoreContext, useUserDataActions } from '@/hooks/use-user-data';

/** `text` is as typed, and `entry` is its stored form. */
type CallDraft = { text: string; entry: CallLogEntry | undefined };

type CallDraftControls = {
  draft: CallDraft | null;
  /** The first call adds a call log entry, and each further one replaces it. */
  saveDraft: (text: string) => void;
  closeDraft: () => void;
};

/** Stores a call as it is typed, so that leaving the screen or the app has nothing left to save. */
export function useCallDraft(provider: Provider): CallDraftControls {
  const store = use(UserDataStoreContext);
  const { addCallLogEntry, removeCallLogEntry } = useUserDataActions();
  const [draft, setDraft] = useState<CallDraft | null>(null);
  // Two change events can arrive before the next render.
  const latestEntry = useRef<CallLogEntry>(undefined);

  function getCallLog(): CallLogEntry[] {
    return store?.getState().savedItems.get(provider.id)?.callLog ?? [];
  }

  // An entry's id derives from its text. Adding precedes removing, so that every write contains the call.
  function replaceEntry(text: string): void {
    const previousLog = getCallLog();
    addCallLogEntry(provider, text);
    if (latestEntry.current) removeCallLogEntry(provider, latestEntry.current.id);
    latestEntry.current = getCallLog().find((entry) => !previousLog.includes(entry));
  }

  return {
    draft,
    saveDraft(text) {
      if (normalizeNote(text) !== latestEntry.current?.text) replaceEntry(text);
      setDraft({ text, entry: latestEntry.current });
    },
    closeDraft() {
      latestEntry.current = undefined;
      setDraft(null);
    },
  };
}
