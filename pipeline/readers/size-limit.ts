import fs from 'node:fs';
import path from 'node:path';

import { InputError } from '../input-error';

export const BYTES_PER_MEGABYTE = 1_000_000;

const CSV_LIMIT_MEGABYTES = 100;
const LIMIT_MEGABYTES_BY_EXTENSION = new Map([
  ['.json', 200],
  ['.xlsx', 10],
]);

export function assertWithinSizeLimit(filePath: string, byteCount: number): void {
  const extension = path.extname(filePath).toLowerCase();
  const limitMegabytes = LIMIT_MEGABYTES_BY_EXTENSION.get(extension) ?? CSV_LIMIT_MEGABYTES;
  if (byteCount > limitMegabytes * BYTES_PER_MEGABYTE) {
    throw new InputError(`${filePath} is larger than the limit of ${limitMegabytes} MB.`);
  }
}

export function assertInputFile(filePath: string): void {
  const stats = fs.statSync(filePath, { throwIfNoEntry: false });
  if (!stats) throw new InputError(`${filePath} does not exist.`);
  if (!stats.isFile()) throw new InputError(`${filePath} is not a file.`);
  if (stats.size === 0) throw new InputError(`${filePath} is empty.`);
  assertWithinSizeLimit(filePath, stats.size);
}
