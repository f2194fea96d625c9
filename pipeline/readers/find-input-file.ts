import fs from 'node:fs';
import path from 'node:path';

import { InputError } from '../input-error';

const TABLE_EXTENSION = /\.(csv|xlsx)$/;

/** Returns the path of `fileName` if it exists. A table is found as either CSV or XLSX. */
export function findInputFile(directory: string, fileName: string): string | null {
  const fileNames = new Set(
    ['.csv', '.xlsx'].map((extension) => fileName.replace(TABLE_EXTENSION, extension)),
  );
  const filePaths = [...fileNames].map((name) => path.join(directory, name)).filter(fs.existsSync);
  if (filePaths.length > 1) throw new InputError(`Both ${filePaths.join(' and ')} exist. Keep only one.`);
  return filePaths[0] ?? null;
}
