import { createCallLogEntry } from '@/domain/call-log';
import type { Application, SavedItem } from '@/domain/saved-item';
import { createProvider } from '@test/create-provider';
import { createSavedItem } from '@test/create-saved-item';
import { createBackup, createUserData } from '@test/create-user-data';

import { mergeBackup, previewImport } from './merge-backup';

const provider = createProvider({ id: 'cz-1' });
const olderApplication: Application = { status: 'applied', date: '2026-11-01' };
const newerApplication: Application = { status: 'accepted', date: '2026-12-01' };
const olderCall = createCallLogEntry({ kind: 'call', createdAt: '2026-11-01T09:00:00.000Z', text: '' });
const newerCall = createCallLogEntry({ kind: 'call', createdAt: '2026-12-01T09:00:00.000Z', text: '' });

test.each<[string, Partial<SavedItem>, Partial<SavedItem>, object]>([
  ['fills an empty note', {}, { note: 'B' }, { note: 'B', callLog: [] }],
  ['keeps a note that the backup lacks', { note: 'A' }, {}, { note: 'A', callLog: [] }],
  ['logs nothing for an equal note', { note: 'A' }, { note: 'A' }, { note: 'A', callLog: [] }],
  [
    'logs a conflicting note at the export time',
    { note: 'A' },
    { note: 'B' },
    { note: 'A', callLog: [{ kind: 'note', text: 'B', createdAt: '2027-01-07T09:00:00.000Z' }] },
  ],
  [
    'takes a newer status',
    { application: olderApplication },
    { application: newerApplication },
    { application: newerApplication },
  ],
  [
    'ignores an older status',
    { application: newerApplication },
    { application: olderApplication },
    { application: newerApplication },
  ],
  [
    'adds missing calls in order',
    { callLog: [newerCall] },
    { callLog: [newerCall, olderCall] },
    { callLog: [newerCall, olderCall] },
  ],
  ['fills an empty follow-up date', {}, { followUpDate: '2027-03-01' }, { followUpDate: '2027-03-01' }],
  [
    'keeps the current follow-up date',
    { followUpDate: '2027-02-01' },
    { followUpDate: '2027-03-01' },
    { followUpDate: '2027-02-01' },
  ],
  ['keeps the current provider copy', {}, { provider: { ...provider, hours: '8–16' } }, { provider }],
])('an import %s', (_description, currentFields, importedFields, expected) => {
  const current = createUserData({ savedItems: [createSavedItem({ provider, ...currentFields })] });
  const backup = createBackup({ savedItems: [createSavedItem({ provider, ...importedFields })] });

  expect(mergeBackup(current, backup).savedItems.get('cz-1')).toMatchObject(expected);
});

test('a later backup with the same conflicting note adds no second entry', () => {
  const current = createUserData({ savedItems: [createSavedItem({ provider, note: 'A' })] });
  const seed = { savedItems: [createSavedItem({ provider, note: 'B' })] };
  const firstResult = mergeBackup(current, createBackup(seed));

  const secondResult = mergeBackup(firstResult, createBackup(seed, '2027-02-01T09:00:00.000Z'));

  expect(secondResult.savedItems.get('cz-1')?.callLog).toHaveLength(1);
});

test.each([
  [true, 'CZ0204'],
  [false, 'SK0417'],
])('with onboarded %s, the district after an import is %s', (onboarded, expectedDistrictId) => {
  const current = createUserData({ settings: { districtId: 'CZ0204', onboarded } });
  const backup = createBackup({ settings: { countryCode: 'SK', districtId: 'SK0417', onboarded: true } });

  expect(mergeBackup(current, backup).settings.districtId).toBe(expectedDistrictId);
});

test('the preview describes each effect of an import', () => {
  const addedItem = createSavedItem();
  const unchangedItem = createSavedItem();
  const mergedItem = createSavedItem({ provider, note: 'B' });
  const current = createUserData({
    savedItems: [unchangedItem, createSavedItem({ provider })],
    checkedItemIds: ['a', 'b'],
  });
  const backup = createBackup({
    savedItems: [addedItem, unchangedItem, mergedItem],
    keptResult: { date: '2027-01-05T10:00:00.000Z', topTypes: ['respite'] },
    checkedItemIds: ['b', 'c'],
  });

  expect(previewImport(current, backup)).toEqual({
    addedItems: [addedItem],
    mergedItems: [mergedItem],
    unchangedItems: [unchangedItem],
    addedCheckedItemCount: 1,
    isKeptResultImported: true,
    hasChanges: true,
  });
});
