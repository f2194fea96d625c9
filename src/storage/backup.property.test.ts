import fc from 'fast-check';

import type { UserData } from '@/domain/user-data';
import { textMutatorArbitrary, userDataArbitrary } from '@test/fixtures/user-data-arbitraries';
import { loadStore } from '@test/load-store';
import { PROPERTY_PARAMETERS } from '@test/property-parameters';

import { parseBackup, serializeBackup } from './backup';
import { mergeBackup, previewImport } from './merge-backup';

fc.configureGlobal({ ...PROPERTY_PARAMETERS, numRuns: 300 });

const EXPORT_TIME = new Date('2027-01-08T09:00:00Z');
const backupArbitrary = userDataArbitrary.map((userData) => ({
  ...userData,
  exportedAt: EXPORT_TIME.toISOString(),
}));

function listUserTexts({ savedItems }: UserData): string[] {
  return [...savedItems.values()].flatMap((item) =>
    [item.note, ...item.callLog.map((entry) => entry.text)]
      .filter(Boolean)
      .map((text) => `${item.providerId}: ${text}`),
  );
}

test('every exported backup parses to the same data', () => {
  fc.assert(
    fc.property(backupArbitrary, (backup) => {
      expect(parseBackup(serializeBackup(backup, EXPORT_TIME))).toEqual({ status: 'valid', backup });
    }),
  );
});

test('a backup truncated anywhere after its format name is damaged', () => {
  const headerLength = '{"format":"opora-backup"'.length;
  fc.assert(
    fc.property(backupArbitrary, fc.nat(), (backup, offset) => {
      const text = serializeBackup(backup, EXPORT_TIME);
      const endIndex = headerLength + (offset % (text.length - headerLength));

      expect(parseBackup(text.slice(0, endIndex))).toEqual({ status: 'damaged' });
    }),
  );
});

test('arbitrary text is not a backup', () => {
  fc.assert(
    fc.property(fc.oneof(fc.json(), fc.string({ unit: 'binary' })), (text) => {
      expect(parseBackup(text)).toEqual({ status: 'not_a_backup' });
    }),
  );
});

test('the items of a mutated backup that is accepted survive a restart', async () => {
  await fc.assert(
    fc.asyncProperty(backupArbitrary, textMutatorArbitrary, async (backup, mutateText) => {
      const result = parseBackup(mutateText(serializeBackup(backup, EXPORT_TIME)));
      fc.pre(result.status === 'valid');
      const { actions, reloadState } = await loadStore();

      actions.importBackup(result.backup);

      expect((await reloadState()).savedItems).toEqual(result.backup.savedItems);
    }),
  );
});

test('a merge loses no text of either side', () => {
  fc.assert(
    fc.property(userDataArbitrary, backupArbitrary, (current, backup) => {
      const expectedTexts = new Set([...listUserTexts(current), ...listUserTexts(backup)]);

      expect(new Set(listUserTexts(mergeBackup(current, backup)))).toEqual(expectedTexts);
    }),
  );
});

test('a repeated import changes nothing, even after a restart', async () => {
  await fc.assert(
    fc.asyncProperty(backupArbitrary, backupArbitrary, async (earlierBackup, backup) => {
      const { actions, reloadState } = await loadStore();
      actions.importBackup(earlierBackup);
      actions.importBackup(backup);

      expect(previewImport(await reloadState(), backup).hasChanges).toBe(false);
    }),
  );
});
