import Papa from 'papaparse';

import { InputError } from '../input-error';
import { readTextFile } from './read-text-file';
import { type CellRow, createTable, hasValue, type Table } from './table';
import { findHeaderIndex, MAX_HEADER_ROW_NUMBER, type TableLayout } from './table-header';

const MAX_ROW_COUNT = 200_000;

export function readCsvTable<Column extends string>(
  filePath: string,
  layout: TableLayout<Column>,
): Table<Column> {
  // The parser expects one kind of line break, but a file edited on two systems mixes them.
  const text = readTextFile(filePath).replace(/\r\n?/g, '\n');
  const firstLines = text.split('\n', MAX_HEADER_ROW_NUMBER);
  const headerIndex = findHeaderIndex(firstLines, layout);
  const titleLength = firstLines.slice(0, headerIndex).reduce((length, line) => length + line.length + 1, 0);

  const { data, errors } = Papa.parse<string[]>(text.slice(titleLength), {
    // Only the header shows the delimiter reliably, because cells hold lists with commas and semicolons.
    delimiter: Papa.parse(firstLines[headerIndex] ?? '').meta.delimiter,
    preview: MAX_ROW_COUNT + 1,
  });
  if (data.length > MAX_ROW_COUNT) throw new InputError(`${filePath} has more than ${MAX_ROW_COUNT} rows.`);

  const cellRows = data.map((cells, index) => ({ rowNumber: headerIndex + index + 1, cells }));
  const table = createTable(filePath, cellRows, layout);

  const [error] = errors;
  if (error) {
    throw new InputError(`${filePath}, row ${headerIndex + (error.row ?? 0) + 1}: ${error.message}.`);
  }
  if (!text.endsWith('\n')) assertCompleteLastRow(filePath, cellRows);
  return table;
}

function assertCompleteLastRow(filePath: string, cellRows: CellRow[]): void {
  const columnCount = cellRows[0]?.cells.length ?? 0;
  const lastRow = cellRows.at(-1);
  if (lastRow && hasValue(lastRow) && lastRow.cells.length < columnCount) {
    throw new InputError(
      `${filePath}, row ${lastRow.rowNumber}: the file is cut off after ${lastRow.cells.length} of ${columnCount} cells.`,
    );
  }
}
