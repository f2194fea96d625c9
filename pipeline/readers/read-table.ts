import path from 'node:path';

import { readCsvTable } from './read-csv-table';
import { readXlsxTable } from './read-xlsx-table';
import type { Table } from './table';
import type { TableLayout } from './table-header';

export async function readTable<Column extends string>(
  filePath: string,
  layout: TableLayout<Column>,
): Promise<Table<Column>> {
  const isWorkbook = path.extname(filePath).toLowerCase() === '.xlsx';
  return isWorkbook ? readXlsxTable(filePath, layout) : readCsvTable(filePath, layout);
}
