import { strFromU8, unzipSync } from 'fflate';
import fs from 'node:fs';

import { CORRUPTED_CELL_REASON } from '../normalizers/corrupted-cell';
import type { Problem } from '../problem';

const WORKSHEET_PATH = /^xl\/worksheets\/[^/]+\.xml$/;
/** Captures the address and the error code of `<c r="F8" t="e"><f>1/0</f><v>#DIV/0!</v></c>`. */
const ERROR_CELL = /<c r="(\w+)"[^>]* t="e"[^>/]*>.*?<v>([^<]*)/g;

/** read-excel-file returns a cell with a formula error as empty, which would lose its value unreported. */
export function findErrorCells(filePath: string): Problem[] {
  const worksheets = unzipSync(fs.readFileSync(filePath), {
    filter: ({ name }) => WORKSHEET_PATH.test(name),
  });
  return Object.values(worksheets)
    .flatMap((bytes) => [...strFromU8(bytes).matchAll(ERROR_CELL)])
    .map(([, address, value = '']) => ({
      location: `${filePath}, cell ${address}`,
      value,
      reason: CORRUPTED_CELL_REASON,
    }));
}
