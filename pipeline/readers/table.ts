import { normalizeSearchText } from '@/domain/text-match';

import { InputError } from '../input-error';
import type { Problem } from '../problem';

export const MAX_HEADER_ROW_NUMBER = 50;

/** A number format adds it to ids, codes and phones: `28002,00`. */
const ZERO_FRACTION = /^([\d ]+)[.,]00?$/;

export type TableLayout<Column extends string> = {
  /** A name that is listed twice must occur twice. */
  requiredColumns: readonly Column[];
  optionalColumns: readonly Column[];
  /** Reports the optional columns that are absent. An editor's table reports its unknown columns instead. */
  isOfficial?: boolean;
};

/** `rowNumber` is the one that a spreadsheet shows. */
export type CellRow = { rowNumber: number; cells: string[] };

export type TableRow<Column extends string> = {
  getCell: (column: Column, occurrenceIndex?: number) => string;
  getLocation: (column: string) => string;
};

export type Table<Column extends string> = { rows: TableRow<Column>[]; problems: Problem[] };

export function countColumnNames(line: string, columns: readonly string[]): number {
  const lineKey = ` ${normalizeSearchText(line)} `;
  return columns.filter((column) => lineKey.includes(` ${normalizeSearchText(column)} `)).length;
}

/** The header is the first line that names the most columns. The lines above it are titles. */
export function findHeaderIndex(lines: string[], layout: TableLayout<string>): number {
  const columns = [...layout.requiredColumns, ...layout.optionalColumns];
  const nameCounts = lines.slice(0, MAX_HEADER_ROW_NUMBER).map((line) => countColumnNames(line, columns));
  return nameCounts.indexOf(Math.max(...nameCounts));
}

export function hasValue({ cells }: CellRow): boolean {
  return cells.some((cell) => cell.trim() !== '');
}

/** The first of `cellRows` is the header. */
export function createTable<Column extends string>(
  filePath: string,
  [header = { rowNumber: 1, cells: [] }, ...cellRows]: CellRow[],
  layout: TableLayout<Column>,
): Table<Column> {
  const { indexesByColumn, problems } = parseHeader(filePath, header, layout);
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

function parseHeader(
  filePath: string,
  header: CellRow,
  { requiredColumns, optionalColumns, isOfficial }: TableLayout<string>,
): { indexesByColumn: Map<string, number[]>; problems: Problem[] } {
  const location = `${filePath}, row ${header.rowNumber}`;
  const columns = [...requiredColumns, ...optionalColumns];
  const headerKeys = header.cells.map(normalizeSearchText);
  const findIndexes = (column: string): number[] =>
    headerKeys.flatMap((key, index) => (key === normalizeSearchText(column) ? [index] : []));
  const isAbsent = (column: string): boolean => findIndexes(column).length === 0;

  const missingColumns = requiredColumns.filter(isAbsent);
  if (missingColumns.length > 0) {
    throw new InputError(`${location}: the header lacks the required columns ${missingColumns.join(', ')}.`);
  }
  for (const column of columns) {
    const actualCount = findIndexes(column).length;
    const expectedCount = columns.filter((name) => name === column).length;
    if (actualCount > 0 && actualCount !== expectedCount) {
      throw new InputError(
        `${location}: expected ${expectedCount} of column ${column}, found ${actualCount}.`,
      );
    }
  }

  const knownKeys = ['', ...columns.map(normalizeSearchText)];
  const unknownColumns = header.cells.filter((cell) => !knownKeys.includes(normalizeSearchText(cell)));
  return {
    indexesByColumn: new Map(columns.map((column) => [column, findIndexes(column)])),
    problems: isOfficial
      ? optionalColumns.filter(isAbsent).map((value) => ({ location, value, reason: 'the column is absent' }))
      : unknownColumns.map((value) => ({ location, value, reason: 'unknown column' })),
  };
}
