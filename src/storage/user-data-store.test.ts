import { createProvider } from '@test/create-provider';
import { createSavedItem } from '@test/create-saved-item';
import type { UserDataSeed } from '@test/create-user-data';
import { createFakeDevice } from '@test/fake-device';
import { createFakeStorage } from '@test/fake-storage';
import { flushPromises, loadStore } from '@test/load-store';

const provider = createProvider({ id: 'cz-1' });
const userData: UserDataSeed = {
  settings: { districtId: 'CZ0204', textScale: 1.5, onboarded: true },
  savedItems: [createSavedItem({ provider, note: 'Volno' })],
  keptResult: { date: '2027-01-05T10:00:00.000Z', topTypes: ['respite'] },
  checkedItemIds: ['cz-documents'],
};

test('a country switch keeps the notes', async () => {
  const { actions, reloadState } = await loadStore(createFakeStorage({ userData }));

  actions.updateSettings({ countryCode: 'SK', districtId: 'SK0417' });

  expect((await reloadState()).savedItems.get('cz-1')?.note).toBe('Volno');
});

test.each([
  [{ uiLanguage: 'sk' }, { uiLanguage: 'sk', districtId: 'CZ0204', textScale: 1.5 }],
  [{ countryCode: 'SK' }, { countryCode: 'SK', districtId: null, uiLanguage: 'cs' }],
  [{ countryCode: 'SK', districtId: 'SK0417' }, { districtId: 'SK0417' }],
  [{ textScale: undefined }, { textScale: 1.5 }],
] as const)('the settings change %p is stored as %p', async (changes, expected) => {
  const { actions, reloadState } = await loadStore(createFakeStorage({ userData }));

  actions.updateSettings(changes);

  expect((await reloadState()).settings).toMatchObject(expected);
});

test('a kept result is stored with the current time', async () => {
  const device = createFakeDevice({ getCurrentTime: () => new Date('2027-01-08T09:00:00Z') });
  const { actions, reloadState } = await loadStore(createFakeStorage(), device);

  actions.keepResult(['day_centre']);

  expect((await reloadState()).keptResult).toEqual({
    date: '2027-01-08T09:00:00.000Z',
    topTypes: ['day_centre'],
  });
});

test('a deleted result stays deleted', async () => {
  const { actions, reloadState } = await loadStore(createFakeStorage({ userData }));

  actions.deleteKeptResult();

  expect((await reloadState()).keptResult).toBeNull();
});

test.each([
  ['cz-doctor', ['cz-documents', 'cz-doctor']],
  ['cz-documents', []],
])('toggling checklist item %s stores %p', async (itemId, expectedIds) => {
  const { actions, reloadState } = await loadStore(createFakeStorage({ userData }));

  actions.toggleChecklistItem(itemId);

  expect((await reloadState()).checkedItemIds).toEqual(new Set(expectedIds));
});

describe('deleteAllData', () => {
  const entries = { 'opora/saved/cz-2': '{', 'opora/unknown': '1', 'other-library': '2' };

  test('reports success', async () => {
    const { actions } = await loadStore(createFakeStorage({ userData, entries }));

    expect(await actions.deleteAllData()).toBe('deleted');
  });

  test('removes exactly the keys of the app', async () => {
    const storage = createFakeStorage({ userData, entries });
    const { actions } = await loadStore(storage);

    await actions.deleteAllData();

    expect([...storage.entries.keys()]).toEqual(['other-library']);
  });

  test('returns to the state of a first run', async () => {
    const { actions, getState } = await loadStore(createFakeStorage({ userData }));
    const firstRunStore = await loadStore();

    await actions.deleteAllData();

    expect(getState()).toEqual({ ...firstRunStore.getState(), actions });
  });

  test('deletes temporary files', async () => {
    const device = createFakeDevice();
    device.hasTemporaryFiles = true;
    const { actions } = await loadStore(createFakeStorage(), device);

    await actions.deleteAllData();

    expect(device.hasTemporaryFiles).toBe(false);
  });

  test('discards the notes of removed items', async () => {
    const { actions, reloadState } = await loadStore(createFakeStorage({ userData }));
    actions.removeSavedItem('cz-1');

    await actions.deleteAllData();
    actions.saveProvider(provider);

    expect((await reloadState()).savedItems.get('cz-1')?.note).toBe('');
  });

  test('leaves nothing of edits that overlap it', async () => {
    const storage = createFakeStorage();
    const { multiSet } = storage;
    storage.multiSet = (changes) => flushPromises().then(() => multiSet(changes));
    const { actions } = await loadStore(storage);

    actions.setNote(provider, 'Před smazáním');
    const deletion = actions.deleteAllData();
    actions.setNote(provider, 'Během mazání');
    await deletion;
    await flushPromises();

    expect(storage.entries.size).toBe(0);
  });

  test('discards text that was waiting for quarantine', async () => {
    const storage = createFakeStorage({ entries: { 'opora/checklist': '{' }, isWriteFailing: true });
    const { actions } = await loadStore(storage);
    storage.isWriteFailing = false;

    await actions.deleteAllData();
    await actions.retryWrite();

    expect(storage.entries.size).toBe(0);
  });

  test('makes the app usable after data of a newer version', async () => {
    const storage = createFakeStorage({ entries: { 'opora/settings': '{"version":2}' } });
    const { actions, getState } = await loadStore(storage);

    await actions.deleteAllData();

    expect(getState().loadStatus).toBe('ready');
  });

  test('keeps the state when the storage rejects', async () => {
    const { actions, getState } = await loadStore(createFakeStorage({ userData, isWriteFailing: true }));

    expect(await actions.deleteAllData()).toBe('failed');

    expect(getState().savedItems.size).toBe(1);
  });

  test('keeps the settings when temporary files remain', async () => {
    const device = createFakeDevice({ deleteTemporaryFiles: () => Promise.reject(new Error('EBUSY')) });
    const { actions, getState } = await loadStore(createFakeStorage({ userData }), device);

    expect(await actions.deleteAllData()).toBe('failed');

    expect(getState().settings.onboarded).toBe(true);
  });
});
