import { normalizeSearchText } from '@/domain/text-match';

import { InputError } from '../input-error';
import type { Problem } from '../problem';

export const MAX_HEADER_ROW_NUMBER = 50;

export type TableLayout<Column extends string> = {
  /** A name that is listed twice must occur twice. */
  requiredColumns: readonly Column[];
  optionalColumns: readonly Column[];
  /** Reports the optional columns that are absent. An editor's table reports its unknown columns instead. */
  isOfficial?: boolean;
};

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

export function parseHeader(
  headerCells: string[],
  { requiredColumns, optionalColumns, isOfficial }: TableLayout<string>,
  location: string,
): { indexesByColumn: Map<string, number[]>; problems: Problem[] } {
  const columns = [...requiredColumns, ...optionalColumns];
  const headerKeys = headerCells.map(normalizeSearchText);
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
  const unknownColumns = headerCells.filter((cell) => !knownKeys.includes(normalizeSearchText(cell)));
  return {
    indexesByColumn: new Map(columns.map((column) => [column, findIndexes(column)])),
    problems: isOfficial
      ? optionalColumns.filter(isAbsent).map((value) => ({ location, value, reason: 'the column is absent' }))
      : unknownColumns.map((value) => ({ location, value, reason: 'unknown column' })),
  };
}
