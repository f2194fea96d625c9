import type { Device } from '@/device/device';
import { toIsoDate } from '@/domain/date';
import type { UserData } from '@/domain/user-data';

import { MAX_BACKUP_BYTES, parseBackup, type ParsedBackup, serializeBackup } from './backup';

export type PickedBackup = ParsedBackup | { status: 'cancelled' } | { status: 'read_failed' };

/** Opens the share sheet with a backup of `userData`. The system does not report whether it was sent. */
export async function shareBackup(device: Device, userData: UserData): Promise<'shared' | 'failed'> {
  const now = device.getCurrentTime();
  const text = serializeBackup(userData, now);
  // A file that cannot be imported must fail here, while the user still has the old phone.
  if (parseBackup(text).status !== 'valid') return 'failed';

  try {
    const name = `opora-zaloha-${toIsoDate(now)}.json`;
    await device.shareFile({ name, mimeType: 'application/json', text });
    return 'shared';
  } catch {
    return 'failed';
  }
}

/** Lets the user pick a file, and parses it. Changes no user data. */
export async function pickBackup(device: Device): Promise<PickedBackup> {
  try {
    const file = await device.pickFile();
    if (file === null) return { status: 'cancelled' };
    if (file.sizeInBytes > MAX_BACKUP_BYTES) return { status: 'oversized' };
    return parseBackup(await file.readText());
  } catch {
    return { status: 'read_failed' };
  }
}
