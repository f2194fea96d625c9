import Papa from 'papaparse';

import { InputError } from '../input-error';
import { readTextFile } from './read-text-file';
import {
  type CellRow,
  createTable,
  findHeaderIndex,
  MAX_HEADER_ROW_NUMBER,
  type Table,
  type TableLayout,
} from './table';

const MAX_ROW_COUNT = 200_000;

export function readCsvTable<Column extends string>(
  filePath: string,
  layout: TableLayout<Column>,
): Table<Column> {
  const text = readTextFile(filePath).replace(/\r\n?/g, '\n');
  const titleLineCount = findHeaderIndex(text.split('\n', MAX_HEADER_ROW_NUMBER), layout);
  const titleLength = text.split('\n', titleLineCount).reduce((length, line) => length + line.length + 1, 0);
  const cellRows = parseRows(text.slice(titleLength), titleLineCount, filePath);

  const columnCount = cellRows[0]?.cells.length ?? 0;
  const lastRow = cellRows.at(-1);
  const table = createTable(filePath, cellRows, layout);
  if (lastRow && lastRow.cells.length < columnCount && !text.endsWith('\n')) {
    throw new InputError(
      `${filePath}, row ${lastRow.rowNumber}: the file is cut off after ${lastRow.cells.length} of ${columnCount} cells.`,
    );
  }
  return table;
}

function parseRows(text: string, titleLineCount: number, filePath: string): CellRow[] {
  const cellRows: CellRow[] = [];
  let rowNumber = titleLineCount;
  let offset = 0;

  Papa.parse<string[]>(text, {
    skipEmptyLines: true,
    step: ({ data: cells, errors, meta }) => {
      // The parser skips empty lines, but a spreadsheet numbers them.
      for (; text[offset] === '\n'; offset += 1) rowNumber += 1;
      rowNumber += 1;
      offset = meta.cursor;

      const quoteError = errors.find((error) => error.type === 'Quotes');
      if (quoteError) throw new InputError(`${filePath}, row ${rowNumber}: ${quoteError.message}.`);
      if (cellRows.length > MAX_ROW_COUNT)
        throw new InputError(`${filePath} has more than ${MAX_ROW_COUNT} rows.`);
      cellRows.push({ rowNumber, cells });
    },
  });
  return cellRows;
}
