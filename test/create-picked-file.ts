import type { PickedFile } from '@/device/device';
import { serializeBackup } from '@/storage/backup';

import { createUserData, type UserDataSeed } from './create-user-data';

export function createPickedFile(text: string): PickedFile {
  return { name: 'opora-zaloha.json', sizeInBytes: Buffer.byteLength(text), readText: async () => text };
}

/** Creates a backup that was exported on 6 January 2027. */
export function createBackupFile(seed: UserDataSeed): PickedFile {
  return createPickedFile(serializeBackup(createUserData(seed), new Date(2027, 0, 6, 10)));
}
