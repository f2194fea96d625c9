import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { deleteTemporaryFiles, pickFile, shareFile } from './files';

// expo-file-system brings its own in-memory mock.
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

function createCacheFile(directoryName: string, text: string): File {
  const file = new File(Paths.cache, directoryName, 'file.json');
  file.create({ intermediates: true, overwrite: true });
  file.write(text);
  return file;
}

function getSharedFile(): File {
  return new File(jest.mocked(shareAsync).mock.lastCall![0]);
}

test('a second export with the same name shares the new text', async () => {
  await shareFile({ name: 'backup.json', mimeType: 'application/json', text: 'first' });

  await shareFile({ name: 'backup.json', mimeType: 'application/json', text: 'second' });

  expect(await getSharedFile().text()).toBe('second');
});

test('a picked file has a size even when the picker reports none', async () => {
  jest.mocked(getDocumentAsync).mockImplementation(async () => {
    const { uri } = createCacheFile('Inbox', 'text');
    return { canceled: false, assets: [{ uri, name: 'backup.json', lastModified: 0 }] };
  });

  expect(await pickFile()).toMatchObject({ name: 'backup.json', sizeInBytes: 4 });
});

test("deleteTemporaryFiles leaves no copy of a picked file in the system's inbox", async () => {
  const { uri } = createCacheFile('Inbox', 'text');
  jest
    .mocked(getDocumentAsync)
    .mockResolvedValue({ canceled: false, assets: [{ uri, name: 'backup.json', lastModified: 0 }] });
  await pickFile();

  await deleteTemporaryFiles();

  expect(new File(uri).exists).toBe(false);
});

test('a cancelled picker yields null', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  expect(await pickFile()).toBeNull();
});

test('deleteTemporaryFiles removes a shared file', async () => {
  await shareFile({ name: 'backup.json', mimeType: 'application/json', text: 'text' });

  await deleteTemporaryFiles();

  expect(getSharedFile().exists).toBe(false);
});

test.each(['DocumentPicker', 'Print'])(
  'deleteTemporaryFiles empties the %s directory',
  async (directoryName) => {
    const file = createCacheFile(directoryName, 'text');

    await deleteTemporaryFiles();

    expect(file.exists).toBe(false);
  },
);
