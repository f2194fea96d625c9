import { createSavedItem } from '@test/create-saved-item';
import { createFakeStorage } from '@test/fake-storage';

import { getSavedItemKey } from './records';
import { createUserDataRepository } from './user-data-repository';

describe('records that take several reads', () => {
  const savedItems = Array.from({ length: 100 }, () => createSavedItem());
  const firstKey = getSavedItemKey(savedItems[0]!.providerId);
  const lastKey = getSavedItemKey(savedItems[99]!.providerId);

  function readRecords(entries: Record<string, string> = {}) {
    return createUserDataRepository(createFakeStorage({ userData: { savedItems }, entries })).readRecords();
  }

  test('are all loaded', async () => {
    expect(await readRecords()).toHaveProperty('userData.savedItems.size', 100);
  });

  test('report the invalid entries of every read', async () => {
    expect(await readRecords({ [firstKey]: '{', [lastKey]: '}' })).toHaveProperty('invalidEntries', [
      [firstKey, '{'],
      [lastKey, '}'],
    ]);
  });

  test('report a newer version in the last read', async () => {
    expect(await readRecords({ [lastKey]: '{"version":2}' })).toEqual({ status: 'newer_version' });
  });
});
