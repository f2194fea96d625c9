import fs from 'node:fs';
import { TextDecoder } from 'node:util';

import { InputError } from '../input-error';
import { assertInputFile } from './size-limit';

export function readTextFile(filePath: string): string {
  assertInputFile(filePath);
  const bytes = fs.readFileSync(filePath);
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new InputError(
      `${filePath} is not UTF-8 text. Save it as UTF-8: in Excel, File > Save As > "CSV UTF-8" or "Excel Workbook (.xlsx)".`,
    );
  }
}
