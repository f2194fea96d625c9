import { useIsFocused } from 'expo-router';
import { useEffect, useMemo, useRef, useState } from 'react';

import { resolveSavedProvider } from '@/dataset/saved-providers';
import type { Dataset } from '@/domain/dataset';
import type { SavedItem } from '@/domain/saved-item';
import type { UserData } from '@/domain/user-data';
import { useDependencies } from '@/hooks/use-dependencies';
import { useUserData, useUserDataActions } from '@/hooks/use-user-data';

import type { ResolvedItem } from './resolved-item';

/** Returns the saved items with their current records, newest first, and refreshes their stored copies. */
export function useResolvedItems(): ResolvedItem[] {
  const { dataset } = useDependencies();
  const { refreshProviderCopy } = useUserDataActions();
  const savedItems = useSavedItemsWhileFocused();
  const resolveItem = useMemo(() => createItemResolver(dataset), [dataset]);
  const items = useMemo(
    () => Array.from(savedItems.values(), resolveItem).sort(compareNewestFirst),
    [savedItems, resolveItem],
  );

  // A refresh serialises both records to compare them, so each item gets only one.
  const refreshedItems = useRef(new WeakSet<ResolvedItem>());
  useEffect(() => {
    for (const item of items) {
      if (!refreshedItems.current.has(item)) refreshProviderCopy(item.provider);
      refreshedItems.current.add(item);
    }
  }, [items, refreshProviderCopy]);

  return items;
}

/** A hidden screen keeps its last value, so that typing a note on the screen above it costs it nothing. */
function useSavedItemsWhileFocused(): UserData['savedItems'] {
  const isFocused = useIsFocused();
  const [lastItems, setLastItems] = useState<UserData['savedItems'] | null>(null);
  const savedItems = useUserData((state) => (isFocused || !lastItems ? state.savedItems : lastItems));
  if (savedItems !== lastItems) setLastItems(savedItems);
  return savedItems;
}

/** The resolver returns the same object for an unchanged item, so that its row does not render again. */
function createItemResolver(dataset: Dataset): (item: SavedItem) => ResolvedItem {
  const cache = new WeakMap<SavedItem, ResolvedItem>();

  return (item) => {
    const resolvedItem = cache.get(item) ?? { ...item, ...resolveSavedProvider(dataset, item.provider) };
    cache.set(item, resolvedItem);
    return resolvedItem;
  };
}

function compareNewestFirst(first: SavedItem, second: SavedItem): number {
  if (first.savedAt !== second.savedAt) return first.savedAt > second.savedAt ? -1 : 1;
  return first.providerId < second.providerId ? -1 : 1;
}
