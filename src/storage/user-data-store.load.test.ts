import { createProvider } from '@test/create-provider';
import { createSavedItem } from '@test/create-saved-item';
import { createFakeDevice } from '@test/fake-device';
import { createFakeStorage } from '@test/fake-storage';
import { flushPromises, loadStore } from '@test/load-store';

import { toStoredItem } from './stored-values';
import { createUserDataStore } from './user-data-store';

const provider = createProvider({ id: 'cz-1' });
const item = createSavedItem({ provider, note: 'Volno od března' });
const userData = { savedItems: [item] };

function createItemEntries(itemOverrides: object, providerOverrides: object = {}): Record<string, string> {
  const storedItem = toStoredItem(item);
  const data = {
    ...storedItem,
    provider: { ...storedItem.provider, ...providerOverrides },
    ...itemOverrides,
  };
  return { 'opora/saved/cz-1': JSON.stringify({ version: 1, data }) };
}

test('starts with the default settings on empty storage', async () => {
  const { getState } = await loadStore();

  expect(getState()).toMatchObject({
    loadStatus: 'ready',
    hasCorruptionNotice: false,
    settings: { countryCode: 'CZ', districtId: null, uiLanguage: 'cs', textScale: 1, onboarded: false },
  });
});

test('ignores an edit made before loading ends', async () => {
  const store = createUserDataStore({ storage: createFakeStorage({ userData }), device: createFakeDevice() });
  const { actions } = store.getState();

  const loading = actions.loadUserData();
  actions.saveProvider(provider);
  await loading;

  expect(store.getState().savedItems.get('cz-1')?.note).toBe('Volno od března');
});

test('keeps an unwritten note when load is called again', async () => {
  const { actions, getState } = await loadStore(createFakeStorage({ userData, isWriteFailing: true }));
  actions.setNote(provider, 'Volno od dubna');

  await actions.loadUserData();

  expect(getState().savedItems.get('cz-1')?.note).toBe('Volno od dubna');
});

describe('a corrupt record', () => {
  const entries = { 'opora/saved/cz-1': '{"note":"Vol' };

  test('does not affect the other notes', async () => {
    const savedItems = Array.from({ length: 50 }, () => createSavedItem({ note: 'Zavolat' }));

    const { reloadState } = await loadStore(createFakeStorage({ userData: { savedItems }, entries }));

    expect([...(await reloadState()).savedItems.values()]).toEqual(savedItems);
  });

  test.each(['opora/settings', 'opora/kept-result', 'opora/checklist'])(
    'under %s does not affect a note',
    async (key) => {
      const { reloadState } = await loadStore(createFakeStorage({ userData, entries: { [key]: '{' } }));

      expect((await reloadState()).savedItems.get('cz-1')?.note).toBe('Volno od března');
    },
  );

  test.each([
    ['empty text', { 'opora/settings': '' }],
    ['null', { 'opora/settings': 'null' }],
    ['no version', { 'opora/checklist': '{"data":[]}' }],
    ['incomplete settings', { 'opora/settings': '{"version":1,"data":{"countryCode":"CZ"}}' }],
    ['a note of 501 characters', createItemEntries({ note: 'a'.repeat(501) })],
    ['an impossible date', createItemEntries({ followUpDate: '2027-02-30' })],
    ['the id of another key', createItemEntries({}, { id: 'cz-2' })],
    ['no help types', createItemEntries({}, { types: undefined })],
    ['no sites', createItemEntries({}, { sites: undefined })],
    ['no known help type', createItemEntries({}, { types: ['spa'] })],
  ])('with %s sets the notice', async (_description, invalidEntries) => {
    const { getState } = await loadStore(createFakeStorage({ entries: invalidEntries }));

    expect(getState()).toMatchObject({ loadStatus: 'ready', hasCorruptionNotice: true });
  });

  test('sets no notice at the next launch', async () => {
    const { reloadState } = await loadStore(createFakeStorage({ entries }));

    expect((await reloadState()).hasCorruptionNotice).toBe(false);
  });

  test('has a notice that can be dismissed', async () => {
    const { actions, getState } = await loadStore(createFakeStorage({ entries }));

    actions.dismissCorruptionNotice();

    expect(getState().hasCorruptionNotice).toBe(false);
  });

  test('moves to quarantine without replacing earlier text', async () => {
    const storage = createFakeStorage({ entries: { ...entries, 'opora/quarantine/0/saved/cz-1': '{' } });

    await loadStore(storage);

    expect(Object.fromEntries(storage.entries)).toEqual({
      'opora/quarantine/0/saved/cz-1': '{',
      'opora/quarantine/1/saved/cz-1': '{"note":"Vol',
    });
  });

  test('stays under its key when the quarantine write fails', async () => {
    const storage = createFakeStorage({ entries });
    jest.spyOn(storage, 'multiSet').mockRejectedValue(new Error('Disk full'));

    await loadStore(storage);

    expect(storage.entries.get('opora/saved/cz-1')).toBe('{"note":"Vol');
  });

  test('reaches quarantine before a later edit replaces it', async () => {
    const storage = createFakeStorage({ entries, isWriteFailing: true });
    const { actions } = await loadStore(storage);
    storage.isWriteFailing = false;

    actions.saveProvider(provider);
    await flushPromises();

    expect(storage.entries.get('opora/quarantine/0/saved/cz-1')).toBe('{"note":"Vol');
  });
});

test.each([
  { web: 'javascript:void(0)' },
  { phones: 7 },
  { capacity: -1 },
  { hours: undefined },
  { rating: 5 },
])('keeps the note of a provider copy with %p', async (providerOverrides) => {
  const { getState } = await loadStore(
    createFakeStorage({ entries: createItemEntries({}, providerOverrides) }),
  );

  expect(getState().savedItems.get('cz-1')).toEqual(item);
});

describe.each([
  ['read_failed', { isReadFailing: true }],
  ['newer_version', { entries: { 'opora/checklist': '{', 'opora/settings': '{"version":2}' } }],
])('load status %s', (expectedStatus, options) => {
  test('is reported without a corruption notice', async () => {
    const { getState } = await loadStore(createFakeStorage({ userData, ...options }));

    expect(getState()).toMatchObject({ loadStatus: expectedStatus, hasCorruptionNotice: false });
  });

  test('prevents every write', async () => {
    const storage = createFakeStorage({ userData, ...options });
    const originalEntries = new Map(storage.entries);
    const { actions } = await loadStore(storage);

    actions.updateSettings({ onboarded: true });
    actions.setNote(provider, 'Jiná poznámka');
    actions.toggleChecklistItem('cz-documents');
    await actions.retryWrite();
    await flushPromises();

    expect(storage.entries).toEqual(originalEntries);
  });
});

test('loads the notes when a failed read is retried', async () => {
  const storage = createFakeStorage({ userData });
  jest.spyOn(storage, 'multiGet').mockRejectedValueOnce(new Error('Database locked'));
  const { actions, getState } = await loadStore(storage);

  await actions.loadUserData();

  expect(getState().savedItems.get('cz-1')?.note).toBe('Volno od března');
});
