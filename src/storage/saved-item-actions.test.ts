import { createCallLogEntry } from '@/domain/call-log';
import { createProvider, createSite } from '@test/create-provider';
import { createSavedItem } from '@test/create-saved-item';
import { createFakeStorage } from '@test/fake-storage';
import { loadStore } from '@test/load-store';

const provider = createProvider({ id: 'cz-1' });

test.each([
  ['trimmed', '  Volno od března \n', 'Volno od března'],
  ['truncated after 500 code points', '🙂'.repeat(520), '🙂'.repeat(500)],
])('a first note is stored %s', async (_description, text, expectedNote) => {
  const { actions, reloadState } = await loadStore();

  actions.setNote(provider, text);

  expect((await reloadState()).savedItems.get('cz-1')).toMatchObject({ provider, note: expectedNote });
});

test('a blank note does not save the provider', async () => {
  const { actions, getState } = await loadStore();

  actions.setNote(provider, ' ');

  expect(getState().savedItems.size).toBe(0);
});

test('clearing a note keeps the provider saved', async () => {
  const { actions, reloadState } = await loadStore();
  actions.setNote(provider, 'Volno');

  actions.setNote(provider, '');

  expect((await reloadState()).savedItems.get('cz-1')?.note).toBe('');
});

test('saving a saved provider keeps its note', async () => {
  const { actions, getState } = await loadStore();
  actions.setNote(provider, 'Volno');

  actions.saveProvider(provider);

  expect(getState().savedItems.get('cz-1')?.note).toBe('Volno');
});

test.each([
  ['accepted', { status: 'accepted', date: '2027-01-08' }],
  ['applied', { status: 'applied', date: '2026-11-12' }],
  [null, null],
] as const)('choosing status %s for an earlier application stores %p', async (status, expected) => {
  const savedItems = [createSavedItem({ provider, application: { status: 'applied', date: '2026-11-12' } })];
  const { actions, reloadState } = await loadStore(createFakeStorage({ userData: { savedItems } }));

  actions.setApplicationStatus(provider, status);

  expect((await reloadState()).savedItems.get('cz-1')?.application).toEqual(expected);
});

test('a follow-up date saves the provider', async () => {
  const { actions, reloadState } = await loadStore();

  actions.setFollowUpDate(provider, '2027-02-08');

  expect((await reloadState()).savedItems.get('cz-1')?.followUpDate).toBe('2027-02-08');
});

test('the call log is stored newest first', async () => {
  const { actions, reloadState } = await loadStore();

  actions.addCallLogEntry(provider, 'Nezvedají');
  actions.addCallLogEntry(provider, ' Ozvou se ');

  const item = (await reloadState()).savedItems.get('cz-1');
  expect(item?.callLog).toMatchObject([{ text: 'Ozvou se' }, { text: 'Nezvedají' }]);
});

test('removing a call log entry keeps another with the same text', async () => {
  const newerEntry = createCallLogEntry({ kind: 'call', createdAt: '2027-01-06T09:00:00.000Z', text: '' });
  const olderEntry = createCallLogEntry({ kind: 'call', createdAt: '2027-01-05T09:00:00.000Z', text: '' });
  const savedItems = [createSavedItem({ provider, callLog: [newerEntry, olderEntry] })];
  const { actions, reloadState } = await loadStore(createFakeStorage({ userData: { savedItems } }));

  actions.removeCallLogEntry(provider, newerEntry.id);

  expect((await reloadState()).savedItems.get('cz-1')?.callLog).toEqual([olderEntry]);
});

describe('the provider copy', () => {
  const kolinSite = createSite();
  const nymburkSite = createSite({ town: 'Nymburk', districtId: 'CZ0208' });

  test('is refreshed without changing the note', async () => {
    const savedItems = [createSavedItem({ provider, note: 'Volno' })];
    const { actions, reloadState } = await loadStore(createFakeStorage({ userData: { savedItems } }));

    actions.refreshProviderCopy({ ...provider, phones: ['+420200000009'] });

    const item = (await reloadState()).savedItems.get('cz-1');
    expect(item).toMatchObject({ note: 'Volno', provider: { phones: ['+420200000009'] } });
  });

  test.each([
    ['an equal provider', provider],
    ['an unsaved provider', createProvider()],
  ])('is not refreshed from %s', async (_description, currentProvider) => {
    const savedItems = [createSavedItem({ provider })];
    const { actions, getState } = await loadStore(createFakeStorage({ userData: { savedItems } }));
    const previousState = getState();

    actions.refreshProviderCopy(currentProvider);

    expect(getState()).toBe(previousState);
  });

  test.each([
    ['keeps its site when viewed from another district', [nymburkSite, kolinSite], 'Kolín'],
    ['takes another site when its own has closed', [nymburkSite], 'Nymburk'],
  ])('%s', async (_description, sites, expectedTown) => {
    const { actions, reloadState } = await loadStore();
    actions.saveProvider(createProvider({ id: 'cz-1', sites: [kolinSite, nymburkSite] }));

    actions.refreshProviderCopy(createProvider({ id: 'cz-1', sites }));

    expect((await reloadState()).savedItems.get('cz-1')?.provider.town).toBe(expectedTown);
  });
});
