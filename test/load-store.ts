import type { Device } from '@/device/device';
import type { KeyValueStorage } from '@/device/key-value-storage';
import type { SavedItem } from '@/domain/saved-item';
import { createUserDataStore, type UserDataActions, type UserDataState } from '@/storage/user-data-store';

import { createFakeDevice } from './fake-device';
import { createFakeStorage } from './fake-storage';

type LoadedStore = {
  actions: UserDataActions;
  getState: () => UserDataState;
  /** Waits for pending writes, then returns the state of a new store on the same storage. */
  reloadState: () => Promise<UserDataState>;
};

export function flushPromises(): Promise<void> {
  return new Promise((resolve) => setImmediate(resolve));
}

export async function loadStore(
  storage: KeyValueStorage = createFakeStorage(),
  device: Device = createFakeDevice(),
): Promise<LoadedStore> {
  const { getState } = createUserDataStore({ storage, device });
  const { actions } = getState();
  await actions.loadUserData();

  async function reloadState(): Promise<UserDataState> {
    await flushPromises();
    const reloadedStore = await loadStore(storage, device);
    return reloadedStore.getState();
  }

  return { actions, getState, reloadState };
}

/** Returns the saved item as the next launch would load it from `storage`. */
export async function readStoredItem(
  storage: KeyValueStorage,
  providerId: string,
): Promise<SavedItem | undefined> {
  const { getState } = await loadStore(storage);
  return getState().savedItems.get(providerId);
}
