import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Device } from '@/device/device';
import type { KeyValueStorage } from '@/device/key-value-storage';
import { applySettingsChanges } from '@/domain/settings';
import { EMPTY_USER_DATA } from '@/domain/user-data';

import { CHECKLIST_KEY, KEPT_RESULT_KEY, SETTINGS_KEY } from './records';
import { createRemovalHistory } from './removal-history';
import { createSavedItemActions } from './saved-item-actions';
import { createUserDataRepository } from './user-data-repository';
import type { UserDataActions, UserDataState } from './user-data-state';
import { createWriteQueue } from './write-queue';

export type { UserDataActions, UserDataState };
export type UserDataStore = StoreApi<UserDataState>;

type StoreDependencies = {
  storage: KeyValueStorage;
  device: Pick<Device, 'getCurrentTime' | 'deleteTemporaryFiles'>;
};

const INITIAL_STATE: Omit<UserDataState, 'actions'> = {
  ...EMPTY_USER_DATA,
  loadStatus: 'loading',
  writeStatus: 'saved',
  hasCorruptionNotice: false,
  removedItem: null,
};

export function createUserDataStore({ storage, device }: StoreDependencies): UserDataStore {
  const repository = createUserDataRepository(storage);
  const removals = createRemovalHistory();
  const writeQueue = createWriteQueue({
    writeKeys: (keys) => repository.writeRecords(keys, getState()),
    onSettled: (writeStatus) => store.setState({ writeStatus }),
  });
  let activeLoad: Promise<void> | null = null;
  let activeDeletion: Promise<'deleted' | 'failed'> | null = null;

  function getState(): UserDataState {
    return store.getState();
  }

  function isWritable(): boolean {
    return getState().loadStatus === 'ready' && activeDeletion === null;
  }

  function commitChanges(changes: Partial<UserDataState>, keys: string[]): void {
    if (!isWritable()) return;
    if (keys.length === 0) return store.setState(changes);

    store.setState({ ...changes, writeStatus: getState().writeStatus === 'failed' ? 'failed' : 'saving' });
    void writeQueue.enqueueKeys(keys);
  }

  async function readUserData(): Promise<void> {
    if (getState().loadStatus === 'ready') return;

    store.setState({ loadStatus: 'loading' });
    const result = await repository.readRecords().catch(() => null);
    if (result === null) return store.setState({ loadStatus: 'read_failed' });
    if (result.status === 'newer_version') return store.setState({ loadStatus: 'newer_version' });

    const invalidKeys = result.invalidEntries.map(([key]) => key);
    store.setState({ ...result.userData, loadStatus: 'ready', hasCorruptionNotice: invalidKeys.length > 0 });
    if (invalidKeys.length > 0) await writeQueue.enqueueKeys(invalidKeys);
  }

  async function deleteUserData(): Promise<'deleted' | 'failed'> {
    await activeLoad;
    await writeQueue.waitUntilIdle();
    const areFilesDeleted = await isFulfilled(device.deleteTemporaryFiles());
    const areRecordsDeleted = await isFulfilled(repository.deleteAllRecords());
    if (!areRecordsDeleted) return 'failed';

    writeQueue.discardPendingKeys();
    removals.clearItems();
    const { settings } = areFilesDeleted ? INITIAL_STATE : getState();
    store.setState({ ...INITIAL_STATE, loadStatus: 'ready', settings });
    return areFilesDeleted ? 'deleted' : 'failed';
  }

  const actions: UserDataActions = {
    ...createSavedItemActions({ getState, getCurrentTime: device.getCurrentTime, commitChanges }, removals),
    loadUserData() {
      activeLoad ??= readUserData().finally(() => (activeLoad = null));
      return activeLoad;
    },
    deleteAllData() {
      activeDeletion ??= deleteUserData().finally(() => (activeDeletion = null));
      return activeDeletion;
    },
    async retryWrite() {
      if (!isWritable()) return;
      store.setState({ writeStatus: 'saving' });
      await writeQueue.enqueueKeys([]);
    },
    dismissCorruptionNotice: () => store.setState({ hasCorruptionNotice: false }),
    updateSettings(changes) {
      commitChanges({ settings: applySettingsChanges(getState().settings, changes) }, [SETTINGS_KEY]);
    },
    keepResult(topTypes) {
      const date = device.getCurrentTime().toISOString();
      commitChanges({ keptResult: { date, topTypes } }, [KEPT_RESULT_KEY]);
    },
    deleteKeptResult: () => commitChanges({ keptResult: null }, [KEPT_RESULT_KEY]),
    toggleChecklistItem(itemId) {
      const checkedItemIds = new Set(getState().checkedItemIds);
      if (!checkedItemIds.delete(itemId)) checkedItemIds.add(itemId);
      commitChanges({ checkedItemIds }, [CHECKLIST_KEY]);
    },
  };

  const store = createStore<UserDataState>(() => ({ ...INITIAL_STATE, actions }));
  return store;
}

function isFulfilled(promise: Promise<void>): Promise<boolean> {
  return promise.then(() => true).catch(() => false);
}
