import readXlsxFile from 'read-excel-file/node';

import { getErrorMessage, InputError } from '../input-error';
import { findErrorCells } from './find-error-cells';
import { assertInputFile } from './size-limit';
import { type CellRow, createTable, type Table } from './table';
import { countColumnNames, findHeaderIndex, type TableLayout } from './table-header';

type Sheet = { name: string; cellRows: CellRow[] };

/** Reads the one sheet that has the required columns. Other sheets may hold the editor's notes. */
export async function readXlsxTable<Column extends string>(
  filePath: string,
  layout: TableLayout<Column>,
): Promise<Table<Column>> {
  assertInputFile(filePath);
  const sheets = (await readSheets(filePath)).map(({ name, cellRows }) => {
    const lines = cellRows.map(({ cells }) => cells.join(' '));
    const headerIndex = findHeaderIndex(lines, layout);
    const requiredCount = countColumnNames(lines[headerIndex] ?? '', layout.requiredColumns);
    return {
      name,
      cellRows: cellRows.slice(headerIndex),
      isTable: requiredCount === layout.requiredColumns.length,
    };
  });

  const tableSheets = sheets.filter((sheet) => sheet.isTable);
  if (tableSheets.length > 1) {
    const sheetNames = tableSheets.map((sheet) => sheet.name).join(', ');
    throw new InputError(`${filePath} has the table on several sheets (${sheetNames}). Keep it on one.`);
  }
  const { rows, problems } = createTable(filePath, (tableSheets[0] ?? sheets[0])?.cellRows ?? [], layout);
  return { rows, problems: [...problems, ...findErrorCells(filePath)] };
}

async function readSheets(filePath: string): Promise<Sheet[]> {
  try {
    return (await readXlsxFile(filePath)).map(({ sheet, data }) => ({
      name: sheet,
      cellRows: data.map((cells, index) => ({ rowNumber: index + 1, cells: cells.map(formatCell) })),
    }));
  } catch (error) {
    throw new InputError(`${filePath} is not a readable XLSX workbook: ${getErrorMessage(error)}`);
  }
}

function formatCell(cell: unknown): string {
  return cell instanceof Date ? cell.toISOString().slice(0, 'YYYY-MM-DD'.length) : String(cell ?? '');
}
