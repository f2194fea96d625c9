import { createPickedFile } from '@test/create-picked-file';
import { createProvider } from '@test/create-provider';
import { createSavedItem } from '@test/create-saved-item';
import { createUserData } from '@test/create-user-data';
import { createFakeDevice } from '@test/fake-device';

import { pickBackup, shareBackup } from './backup-file';

test('shares a JSON file named after the day', async () => {
  const device = createFakeDevice();

  await shareBackup(device, createUserData());

  expect(device.sharedFiles).toMatchObject([
    { name: 'opora-zaloha-2027-01-08.json', mimeType: 'application/json' },
  ]);
});

test('reads back a shared backup of 500 full notes', async () => {
  const savedItems = Array.from({ length: 500 }, () => createSavedItem({ note: '🙂'.repeat(500) }));
  const userData = createUserData({ savedItems });
  const oldDevice = createFakeDevice();
  await shareBackup(oldDevice, userData);
  const pickedFile = createPickedFile(oldDevice.sharedFiles[0]!.text);

  const result = await pickBackup(createFakeDevice({ pickedFile }));

  expect(result).toHaveProperty('backup.savedItems', userData.savedItems);
});

test('shares no file that an import would reject', async () => {
  const savedItems = [createSavedItem({ provider: createProvider({ hours: 'a'.repeat(1_000_000) }) })];
  const device = createFakeDevice();

  expect(await shareBackup(device, createUserData({ savedItems }))).toBe('failed');

  expect(device.sharedFiles).toEqual([]);
});

test('reports a failure of the share sheet', async () => {
  const device = createFakeDevice({ shareFile: () => Promise.reject(new Error('ENOSPC')) });

  expect(await shareBackup(device, createUserData())).toBe('failed');
});

test('reports a cancelled picker', async () => {
  expect(await pickBackup(createFakeDevice())).toEqual({ status: 'cancelled' });
});

test('rejects an oversized file without reading it', async () => {
  const pickedFile = { name: 'video.mp4', sizeInBytes: 20_000_001, readText: jest.fn() };

  expect(await pickBackup(createFakeDevice({ pickedFile }))).toEqual({ status: 'oversized' });

  expect(pickedFile.readText).not.toHaveBeenCalled();
});

test('reports a file that cannot be read', async () => {
  const pickedFile = { name: 'a.json', sizeInBytes: 1, readText: () => Promise.reject(new Error('EIO')) };

  expect(await pickBackup(createFakeDevice({ pickedFile }))).toEqual({ status: 'read_failed' });
});
