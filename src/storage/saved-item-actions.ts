import { addCallLogEntries, createCallLogEntry } from '@/domain/call-log';
import { toIsoDate } from '@/domain/date';
import { normalizeNote } from '@/domain/note';
import type { Provider } from '@/domain/provider';
import { createEmptySavedItem, isOtherSite, type SavedItem } from '@/domain/saved-item';

import { mergeBackup } from './merge-backup';
import { archiveNote, mergeSavedItems } from './merge-saved-items';
import { getSavedItemKey, listChangedKeys } from './records';
import type { RemovalHistory } from './removal-history';
import { toStoredProvider } from './stored-provider';
import type { ActionContext, SavedItemActions } from './user-data-state';

export function createSavedItemActions(
  { getState, getCurrentTime, commitChanges }: ActionContext,
  removals: RemovalHistory,
): SavedItemActions {
  function getTimestamp(): string {
    return getCurrentTime().toISOString();
  }

  function getOrCreateItem(provider: Provider): SavedItem {
    const knownItem = getState().savedItems.get(provider.id) ?? removals.getItem(provider.id);
    return knownItem ?? createEmptySavedItem(provider, getTimestamp());
  }

  function putItem(item: SavedItem): void {
    removals.deleteItem(item.providerId);
    const savedItems = new Map(getState().savedItems).set(item.providerId, item);
    const removedItem = removals.getLatestUndismissedItem();
    commitChanges({ savedItems, removedItem }, [getSavedItemKey(item.providerId)]);
  }

  return {
    saveProvider(provider) {
      if (!getState().savedItems.has(provider.id)) putItem({ ...getOrCreateItem(provider), provider });
    },

    removeSavedItem(providerId) {
      const removedItem = getState().savedItems.get(providerId);
      if (!removedItem) return;

      removals.addItem(removedItem);
      const savedItems = new Map(getState().savedItems);
      savedItems.delete(providerId);
      commitChanges({ savedItems, removedItem }, [getSavedItemKey(providerId)]);
    },

    undoRemoval() {
      const { removedItem } = getState();
      if (removedItem) putItem(removedItem);
    },

    dismissRemoval() {
      removals.dismissItems();
      commitChanges({ removedItem: null }, []);
    },

    setNote(provider, text) {
      const note = normalizeNote(text);
      if (note === (getState().savedItems.get(provider.id)?.note ?? '')) return;

      const item = { ...getOrCreateItem(provider), note };
      // The editor of a removed item starts empty, so the user cannot see the note being replaced.
      const removedNote = removals.getItem(provider.id)?.note ?? '';
      putItem(note.includes(removedNote) ? item : archiveNote(item, removedNote, getTimestamp()));
    },

    setApplicationStatus(provider, status) {
      if (status === (getState().savedItems.get(provider.id)?.application?.status ?? null)) return;

      const application = status === null ? null : { status, date: toIsoDate(getCurrentTime()) };
      putItem({ ...getOrCreateItem(provider), application });
    },

    addCallLogEntry(provider, text) {
      const item = getOrCreateItem(provider);
      const entry = createCallLogEntry({
        kind: 'call',
        createdAt: getTimestamp(),
        text: normalizeNote(text),
      });
      putItem({ ...item, callLog: addCallLogEntries(item.callLog, [entry]) });
    },

    removeCallLogEntry(provider, entryId) {
      const item = getOrCreateItem(provider);
      const callLog = item.callLog.filter((entry) => entry.id !== entryId);
      if (callLog.length < item.callLog.length) putItem({ ...item, callLog });
    },

    setFollowUpDate(provider, followUpDate) {
      if (followUpDate === (getState().savedItems.get(provider.id)?.followUpDate ?? null)) return;
      putItem({ ...getOrCreateItem(provider), followUpDate });
    },

    refreshProviderCopy(provider) {
      const item = getState().savedItems.get(provider.id);
      if (!item || isOtherSite(item, provider) || isSameCopy(item.provider, provider)) return;
      putItem({ ...item, provider });
    },

    importBackup(backup) {
      const merged = mergeBackup(getState(), backup);
      const savedItems = new Map(merged.savedItems);
      // Importing a removed provider saves it again, which restores its note and history.
      for (const [providerId, item] of merged.savedItems) {
        const restoredItem = removals.getItem(providerId);
        if (restoredItem) savedItems.set(providerId, mergeSavedItems(restoredItem, item, backup.exportedAt));
        removals.deleteItem(providerId);
      }

      const userData = { ...merged, savedItems };
      const keys = listChangedKeys(getState(), userData);
      if (keys.length === 0) return;
      commitChanges({ ...userData, removedItem: removals.getLatestUndismissedItem() }, keys);
    },
  };
}

function isSameCopy(first: Provider, second: Provider): boolean {
  if (first === second) return true;
  return JSON.stringify(toStoredProvider(first)) === JSON.stringify(toStoredProvider(second));
}
