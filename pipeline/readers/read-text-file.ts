import { isUtf8 } from 'node:buffer';
import fs from 'node:fs';
import { TextDecoder } from 'node:util';

import { InputError } from '../input-error';
import { assertInputFile } from './size-limit';

export function readTextFile(filePath: string): string {
  assertInputFile(filePath);
  const bytes = fs.readFileSync(filePath);
  if (!isUtf8(bytes)) {
    throw new InputError(
      `${filePath} is not UTF-8 text. Save it as UTF-8: in Excel, File > Save As > "CSV UTF-8" or "Excel Workbook (.xlsx)".`,
    );
  }
  // Unlike Buffer.toString, TextDecoder removes a byte order mark.
  return new TextDecoder().decode(bytes);
}
