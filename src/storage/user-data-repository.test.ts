import { createSavedItem } from '@test/create-saved-item';
import { createUserData } from '@test/create-user-data';
import { createFakeStorage } from '@test/fake-storage';

import { getSavedItemKey, SETTINGS_KEY } from './records';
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

test('a write after a failed one forces the storage to flush its manifest', async () => {
  const storage = createFakeStorage();
  const multiSet = jest.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('Disk full'));
  const repository = createUserDataRepository(storage);
  await expect(repository.writeRecords([SETTINGS_KEY], createUserData())).rejects.toThrow('Disk full');

  await repository.writeRecords([SETTINGS_KEY], createUserData());

  expect(multiSet).toHaveBeenLastCalledWith([['opora/flush', '']]);
});
