import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { SavedItem } from '@/domain/saved-item';
import type { Settings } from '@/domain/settings';
import type { UserDataActions, UserDataState, UserDataStore } from '@/storage/user-data-store';

export const UserDataStoreContext = createContext<UserDataStore | null>(null);

/** Renders the caller again only when the value that `selector` returns changes. */
export function useUserData<T>(selector: (state: UserDataState) => T): T {
  const store = use(UserDataStoreContext);
  if (!store) throw new Error('useUserData requires a UserDataStoreContext ancestor');
  return useStore(store, selector);
}

export function useUserDataActions(): UserDataActions {
  return useUserData((state) => state.actions);
}

export function useSettings(): Settings {
  return useUserData((state) => state.settings);
}

export function useSavedItem(providerId: string): SavedItem | undefined {
  return useUserData((state) => state.savedItems.get(providerId));
}
