import type { HelpType } from '@/domain/help-type';
import type { Provider } from '@/domain/provider';
import type { ApplicationStatus, SavedItem } from '@/domain/saved-item';
import type { Settings } from '@/domain/settings';
import type { UserData } from '@/domain/user-data';

import type { Backup } from './backup';

export type SavedItemActions = {
  /** Restores the note and history of a provider that was removed since launch. */
  saveProvider: (provider: Provider) => void;
  removeSavedItem: (providerId: string) => void;
  /** Restores `removedItem`, which then becomes the removal before it. */
  undoRemoval: () => void;
  /** Clears `removedItem`, so that no removal so far can be undone. */
  dismissRemoval: () => void;
  /** This and the next four actions save an unsaved provider, unless they change nothing. */
  setNote: (provider: Provider, note: string) => void;
  setApplicationStatus: (provider: Provider, status: ApplicationStatus | null) => void;
  addCallLogEntry: (provider: Provider, text: string) => void;
  removeCallLogEntry: (provider: Provider, entryId: string) => void;
  setFollowUpDate: (provider: Provider, followUpDate: string | null) => void;
  /** Does nothing where `provider` is unsaved, equals the copy, or has another district's site first. */
  refreshProviderCopy: (provider: Provider) => void;
  importBackup: (backup: Backup) => void;
};

/** Actions that change user data do nothing unless `loadStatus` is `ready`. No action throws or rejects. */
export type UserDataActions = SavedItemActions & {
  /** Also retries a failed read. */
  loadUserData: () => Promise<void>;
  retryWrite: () => Promise<void>;
  dismissCorruptionNotice: () => void;
  updateSettings: (changes: Partial<Settings>) => void;
  keepResult: (topTypes: HelpType[]) => void;
  deleteKeptResult: () => void;
  toggleChecklistItem: (itemId: string) => void;
  /** After a failure `settings` is unchanged, so that the current screen stays to report it. */
  deleteAllData: () => Promise<'deleted' | 'failed'>;
};

export type UserDataState = UserData & {
  loadStatus: 'loading' | 'ready' | 'read_failed' | 'newer_version';
  /** Stays `failed` through further edits, until a write succeeds. */
  writeStatus: 'saved' | 'saving' | 'failed';
  hasCorruptionNotice: boolean;
  /** The latest removal that can be undone. */
  removedItem: SavedItem | null;
  actions: UserDataActions;
};

/** What the store gives to the modules that implement its actions. */
export type ActionContext = {
  getState: () => UserDataState;
  getCurrentTime: () => Date;
  /** Applies `changes` to the state, and writes the records under `keys`. */
  commitChanges: (changes: Partial<UserDataState>, keys: string[]) => void;
};
