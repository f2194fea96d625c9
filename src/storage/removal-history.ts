import type { SavedItem } from '@/domain/saved-item';

/** The items removed since launch. They exist only in memory, so a removal also erases the stored note. */
export type RemovalHistory = {
  addItem: (item: SavedItem) => void;
  getItem: (providerId: string) => SavedItem | undefined;
  deleteItem: (providerId: string) => void;
  getLatestUndismissedItem: () => SavedItem | null;
  dismissItems: () => void;
  clearItems: () => void;
};

export function createRemovalHistory(): RemovalHistory {
  const itemsByProviderId = new Map<string, SavedItem>();
  let undismissedItems: SavedItem[] = [];

  return {
    addItem(item) {
      itemsByProviderId.set(item.providerId, item);
      undismissedItems.push(item);
    },
    getItem: (providerId) => itemsByProviderId.get(providerId),
    deleteItem(providerId) {
      if (!itemsByProviderId.delete(providerId)) return;
      undismissedItems = undismissedItems.filter((item) => item.providerId !== providerId);
    },
    getLatestUndismissedItem: () => undismissedItems[undismissedItems.length - 1] ?? null,
    dismissItems() {
      undismissedItems = [];
    },
    clearItems() {
      itemsByProviderId.clear();
      undismissedItems = [];
    },
  };
}
