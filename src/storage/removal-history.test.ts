import { createCallLogEntry } from '@/domain/call-log';
import { createProvider } from '@test/create-provider';
import { createSavedItem } from '@test/create-saved-item';
import { createBackup } from '@test/create-user-data';
import { createFakeStorage } from '@test/fake-storage';
import { loadStore } from '@test/load-store';

const provider = createProvider({ id: 'cz-1' });
const firstItem = createSavedItem({
  provider,
  note: 'Volno od března',
  application: { status: 'applied', date: '2027-01-05' },
  callLog: [createCallLogEntry({ kind: 'call', createdAt: '2027-01-05T09:00:00.000Z', text: 'Ozvou se' })],
  followUpDate: '2027-02-05',
});
const secondItem = createSavedItem({ provider: createProvider({ id: 'cz-2' }), note: 'Plno' });
const userData = { savedItems: [firstItem, secondItem] };

test('a removal erases the stored record', async () => {
  const storage = createFakeStorage({ userData });
  const { actions } = await loadStore(storage);

  actions.removeSavedItem('cz-1');

  expect([...storage.entries.keys()]).toEqual(['opora/saved/cz-2']);
});

test('undo restores the latest removal first', async () => {
  const { actions, getState } = await loadStore(createFakeStorage({ userData }));
  actions.removeSavedItem('cz-1');
  actions.removeSavedItem('cz-2');

  actions.undoRemoval();

  expect([...getState().savedItems.keys()]).toEqual(['cz-2']);
});

test('a second undo restores the earlier removal with its history', async () => {
  const { actions, reloadState } = await loadStore(createFakeStorage({ userData }));
  actions.removeSavedItem('cz-1');
  actions.removeSavedItem('cz-2');

  actions.undoRemoval();
  actions.undoRemoval();

  expect((await reloadState()).savedItems.get('cz-1')).toEqual(firstItem);
});

test('undo stops at a dismissed removal', async () => {
  const { actions, getState } = await loadStore(createFakeStorage({ userData }));
  actions.removeSavedItem('cz-1');
  actions.dismissRemoval();
  actions.removeSavedItem('cz-2');

  actions.undoRemoval();

  expect(getState().removedItem).toBeNull();
});

test('saving a provider again restores a dismissed removal', async () => {
  const { actions, reloadState } = await loadStore(createFakeStorage({ userData }));
  actions.removeSavedItem('cz-1');
  actions.dismissRemoval();

  actions.saveProvider(provider);

  expect((await reloadState()).savedItems.get('cz-1')).toEqual(firstItem);
});

test('saving a provider again clears removedItem', async () => {
  const { actions, getState } = await loadStore(createFakeStorage({ userData }));
  actions.removeSavedItem('cz-1');

  actions.saveProvider(provider);

  expect(getState().removedItem).toBeNull();
});

test('a new note on a removed provider moves the old note to the call log', async () => {
  const { actions, getState } = await loadStore(createFakeStorage({ userData }));
  actions.removeSavedItem('cz-1');

  actions.setNote(provider, 'Z');

  expect(getState().savedItems.get('cz-1')).toMatchObject({
    note: 'Z',
    callLog: [{ kind: 'note', text: 'Volno od března' }, { text: 'Ozvou se' }],
  });
});

test('importing a removed provider keeps both notes', async () => {
  const backup = createBackup({ savedItems: [createSavedItem({ provider, note: 'Ze zálohy' })] });
  const { actions, reloadState } = await loadStore(createFakeStorage({ userData }));
  actions.removeSavedItem('cz-1');

  actions.importBackup(backup);
  actions.undoRemoval();

  expect((await reloadState()).savedItems.get('cz-1')).toMatchObject({
    note: 'Volno od března',
    callLog: [{ text: 'Ze zálohy' }, { text: 'Ozvou se' }],
  });
});
