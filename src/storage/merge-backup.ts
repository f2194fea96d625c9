import type { SavedItem } from '@/domain/saved-item';
import type { UserData } from '@/domain/user-data';

import type { Backup } from './backup';
import { mergeSavedItems, selectLaterValue } from './merge-saved-items';
import { listChangedKeys } from './records';

/** What an import would do. The three lists partition the backup's items. */
type ImportPreview = {
  addedItems: SavedItem[];
  mergedItems: SavedItem[];
  unchangedItems: SavedItem[];
  addedCheckedItemCount: number;
  isKeptResultImported: boolean;
  hasChanges: boolean;
};

/** Adds `backup` to `current` without removing anything. Unchanged records keep their identity. */
export function mergeBackup(current: UserData, backup: Backup): UserData {
  const savedItems = new Map(current.savedItems);
  for (const [providerId, item] of backup.savedItems) {
    const currentItem = savedItems.get(providerId);
    savedItems.set(providerId, currentItem ? mergeSavedItems(currentItem, item, backup.exportedAt) : item);
  }

  const checkedItemIds = new Set([...current.checkedItemIds, ...backup.checkedItemIds]);
  const hasNewCheckedItems = checkedItemIds.size > current.checkedItemIds.size;
  const areSettingsImported = !current.settings.onboarded && backup.settings.onboarded;

  return {
    settings: areSettingsImported ? backup.settings : current.settings,
    savedItems,
    keptResult: selectLaterValue(current.keptResult, backup.keptResult),
    checkedItemIds: hasNewCheckedItems ? checkedItemIds : current.checkedItemIds,
  };
}

export function previewImport(current: UserData, backup: Backup): ImportPreview {
  const merged = mergeBackup(current, backup);
  const preview: ImportPreview = {
    addedItems: [],
    mergedItems: [],
    unchangedItems: [],
    addedCheckedItemCount: merged.checkedItemIds.size - current.checkedItemIds.size,
    isKeptResultImported: merged.keptResult !== current.keptResult,
    hasChanges: listChangedKeys(current, merged).length > 0,
  };

  for (const [providerId, item] of backup.savedItems) {
    const currentItem = current.savedItems.get(providerId);
    if (!currentItem) preview.addedItems.push(item);
    else if (currentItem === merged.savedItems.get(providerId)) preview.unchangedItems.push(item);
    else preview.mergedItems.push(item);
  }
  return preview;
}
