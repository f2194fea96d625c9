import type { Problem } from '../problem';
import { parseHeader, type TableLayout } from './table-header';

/** A number format adds it to ids, codes and phones: `28002,00`. */
const ZERO_FRACTION = /^([\d ]+)[.,]00?$/;

/** `rowNumber` is the one that a spreadsheet shows. */
export type CellRow = { rowNumber: number; cells: string[] };

export type TableRow<Column extends string> = {
  getCell: (column: Column, occurrenceIndex?: number) => string;
  getLocation: (column: string) => string;
};

export type Table<Column extends string> = { rows: TableRow<Column>[]; problems: Problem[] };

export function hasValue({ cells }: CellRow): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

/** The first of `cellRows` is the header. */
export function createTable<Column extends string>(
  filePath: string,
  [header = { rowNumber: 1, cells: [] }, ...cellRows]: CellRow[],
  layout: TableLayout<Column>,
): Table<Column> {
  const { indexesByColumn, problems } = parseHeader(
    header.cells,
    layout,
    `${filePath}, row ${header.rowNumber}`,
  );
  const rows: TableRow<Column>[] = [];

  for (const { rowNumber, cells } of cellRows.filter(hasValue)) {
    const surplusText = cells.slice(header.cells.length).join(' ').trim();
    if (surplusText !== '') {
      const reason = 'the row has more cells than the header, so its values may be shifted; row left out';
      problems.push({ location: `${filePath}, row ${rowNumber}`, value: surplusText, reason });
      continue;
    }
    rows.push({
      getCell: (column, occurrenceIndex = 0) => {
        const columnIndex = indexesByColumn.get(column)?.[occurrenceIndex];
        return columnIndex === undefined
          ? ''
          : (cells[columnIndex] ?? '').trim().replace(ZERO_FRACTION, '$1');
      },
      getLocation: (column) => `${filePath}, row ${rowNumber}, column ${column}`,
    });
  }
  return { rows, problems };
}
