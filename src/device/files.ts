import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import type { PickedFile, SharedFile } from './device';

// Subdirectories of the cache directory. expo-document-picker and expo-print choose their own names.
const EXPORT_DIRECTORY_NAME = 'Export';
const PICKER_DIRECTORY_NAME = 'DocumentPicker';
const PRINT_DIRECTORY_NAME = 'Print';

/** The file stays until the next export, because on Android the receiving app may read it later. */
export async function shareFile({ name, mimeType, text }: SharedFile): Promise<void> {
  deleteCacheSubdirectory(EXPORT_DIRECTORY_NAME);
  const file = new File(Paths.cache, EXPORT_DIRECTORY_NAME, name);
  file.create({ intermediates: true });
  file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export async function pickFile(): Promise<PickedFile | null> {
  deleteCacheSubdirectory(PICKER_DIRECTORY_NAME);
  // iOS makes a temporary copy of its own. It is moved, so that deleteTemporaryFiles leaves no copy behind.
  const hasSystemCopy = Platform.OS === 'ios';
  // Mail and messaging apps change the MIME type of an attachment, so a filter could hide a valid file.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: !hasSystemCopy });
  const asset = result.assets?.[0];
  if (!asset) return null;

  const file = asset.file ?? new File(asset.uri);
  if (hasSystemCopy && file instanceof File) {
    const directory = new Directory(Paths.cache, PICKER_DIRECTORY_NAME);
    directory.create();
    await file.move(directory);
  }

  // `asset.size` is missing where an Android document provider does not report it.
  return { name: asset.name, sizeInBytes: file.size, readText: () => file.text() };
}

export async function deleteTemporaryFiles(): Promise<void> {
  [EXPORT_DIRECTORY_NAME, PICKER_DIRECTORY_NAME, PRINT_DIRECTORY_NAME].forEach(deleteCacheSubdirectory);
}

function deleteCacheSubdirectory(name: string): void {
  // A browser has no cache directory, and `Paths.cache` throws there.
  if (Platform.OS === 'web') return;

  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}
