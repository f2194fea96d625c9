import { createCallLogEntry } from '@/domain/call-log';
import { createProvider } from '@test/create-provider';
import { createSavedItem } from '@test/create-saved-item';
import { createBackup } from '@test/create-user-data';
import { createFakeStorage } from '@test/fake-storage';
import { flushPromises, loadStore } from '@test/load-store';

const provider = createProvider({ id: 'cz-1' });

test('passes an edit to the storage synchronously, so that backgrounding cannot cancel it', async () => {
  const storage = createFakeStorage();
  const { actions } = await loadStore(storage);

  actions.setNote(provider, 'Volno od března');

  expect(storage.entries.get('opora/saved/cz-1')).toContain('Volno od března');
});

describe('rapid edits', () => {
  test('store the last text when the first write is the slowest', async () => {
    const storage = createFakeStorage();
    const { multiSet } = storage;
    jest.spyOn(storage, 'multiSet').mockImplementationOnce(async (entries) => {
      await flushPromises();
      await multiSet(entries);
    });
    const { actions, reloadState } = await loadStore(storage);

    actions.setNote(provider, 'V');
    actions.setNote(provider, 'Volno');

    expect((await reloadState()).savedItems.get('cz-1')?.note).toBe('Volno');
  });

  test('share one write after the active one', async () => {
    const storage = createFakeStorage();
    const multiSet = jest.spyOn(storage, 'multiSet');
    const { actions } = await loadStore(storage);

    actions.setNote(provider, 'V');
    actions.setNote(provider, 'Vo');
    actions.setNote(provider, 'Vol');
    actions.toggleChecklistItem('cz-documents');
    await flushPromises();

    expect(multiSet).toHaveBeenCalledTimes(2);
  });

  test('keep a note whose removal is undone before it is written', async () => {
    const { actions, reloadState } = await loadStore();

    actions.setNote(provider, 'Volno');
    actions.removeSavedItem('cz-1');
    actions.undoRemoval();

    expect((await reloadState()).savedItems.get('cz-1')?.note).toBe('Volno');
  });

  test('are reported as saving until the last write ends', async () => {
    const storage = createFakeStorage();
    jest
      .spyOn(storage, 'multiSet')
      .mockResolvedValueOnce()
      .mockReturnValueOnce(new Promise(() => {}));
    const { actions, getState } = await loadStore(storage);

    actions.setNote(provider, 'V');
    actions.setNote(provider, 'Volno');
    await flushPromises();

    expect(getState().writeStatus).toBe('saving');
  });
});

describe('a failed write', () => {
  test('stays reported during further typing', async () => {
    const { actions, getState } = await loadStore(createFakeStorage({ isWriteFailing: true }));
    actions.setNote(provider, 'V');
    await flushPromises();

    actions.setNote(provider, 'Volno');

    expect(getState().writeStatus).toBe('failed');
  });

  async function retryFailedWrite() {
    const storage = createFakeStorage({ isWriteFailing: true });
    const { actions, getState, reloadState } = await loadStore(storage);
    actions.setNote(provider, 'Volno');
    await flushPromises();
    storage.isWriteFailing = false;

    await actions.retryWrite();

    return { getState, reloadState };
  }

  test('is reported as saved after a retry', async () => {
    const { getState } = await retryFailedWrite();

    expect(getState().writeStatus).toBe('saved');
  });

  test('is completed by a retry', async () => {
    const { reloadState } = await retryFailedWrite();

    expect((await reloadState()).savedItems.get('cz-1')?.note).toBe('Volno');
  });

  test('is completed by an edit of another record', async () => {
    const storage = createFakeStorage({ isWriteFailing: true });
    const { actions, reloadState } = await loadStore(storage);
    actions.setNote(provider, 'Volno');
    await flushPromises();
    storage.isWriteFailing = false;

    actions.updateSettings({ textScale: 1.5 });

    expect((await reloadState()).savedItems.get('cz-1')?.note).toBe('Volno');
  });
});

describe('500 items with full notes', () => {
  const fullNote = '🙂'.repeat(500);
  const savedItems = Array.from({ length: 500 }, (_, index) =>
    createSavedItem({
      provider: createProvider({ id: `cz-${index}`, targetGroup: 'ř'.repeat(1500) }),
      note: fullNote,
    }),
  );

  test("fit Android's limits", async () => {
    const { actions, reloadState } = await loadStore();

    savedItems.forEach((item) => actions.setNote(item.provider, fullNote));

    const notes = Array.from((await reloadState()).savedItems.values(), (item) => item.note);
    expect(notes).toEqual(Array(500).fill(fullNote));
  });

  test('need one record written for one edit', async () => {
    const storage = createFakeStorage({ userData: { savedItems } });
    const multiSet = jest.spyOn(storage, 'multiSet');
    const { actions } = await loadStore(storage);

    actions.setNote(provider, 'Volno');
    await flushPromises();

    expect(multiSet.mock.calls).toEqual([[[['opora/saved/cz-1', expect.any(String)]]]]);
  });

  test('keep their identity when another item is edited', async () => {
    const { actions, getState } = await loadStore(createFakeStorage({ userData: { savedItems } }));
    const otherItem = getState().savedItems.get('cz-2');

    actions.setNote(provider, 'Volno');

    expect(getState().savedItems.get('cz-2')).toBe(otherItem);
  });
});

describe("a record above Android's row limit", () => {
  const item = createSavedItem({ provider, note: 'Volno' });

  async function importOversizedItem() {
    const callLog = Array.from({ length: 1100 }, (_, index) =>
      createCallLogEntry({ kind: 'call', createdAt: new Date(index).toISOString(), text: '🙂'.repeat(500) }),
    );
    const store = await loadStore(createFakeStorage({ userData: { savedItems: [item] } }));
    store.actions.importBackup(createBackup({ savedItems: [{ ...item, callLog }] }));
    await flushPromises();
    return store;
  }

  test('does not replace the stored record', async () => {
    const { reloadState } = await importOversizedItem();

    expect((await reloadState()).savedItems.get('cz-1')).toEqual(item);
  });

  test('is reported as a failed write', async () => {
    const { getState } = await importOversizedItem();

    expect(getState().writeStatus).toBe('failed');
  });
});
