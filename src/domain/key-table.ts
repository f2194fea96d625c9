/**
 * Rows of a search key and a value, packed into two strings. Hermes loads a string at once, whereas an array of
 * 20,000 strings takes most of a frame. A line of `keys` is " key offset", and `offset` is where the row's line
 * starts in `values`. Each word of a key thus has a space on both sides.
 */
export type KeyTable = { keys: string; values: string };

/** `start` and `end` delimit the row's line in `keys`. */
export type KeyRow = { key: string; start: number; end: number };

/** Keeps the order of `rows`. No key or value may contain a line break. */
export function createKeyTable(rows: [key: string, value: string][]): KeyTable {
  const table = { keys: '', values: '' };
  for (const [key, value] of rows) {
    table.keys += ` ${key} ${table.values.length}\n`;
    table.values += `${value}\n`;
  }
  return table;
}

/** Creates a table for `findRowsByPrefix`. Rows with equal keys keep their order. */
export function createSortedKeyTable(rows: [key: string, value: string][]): KeyTable {
  return createKeyTable(
    [...rows].sort(([first], [second]) => Number(first > second) - Number(first < second)),
  );
}

export function readValue({ keys, values }: KeyTable, row: KeyRow): string {
  const offset = Number(keys.slice(row.start + 1 + row.key.length, row.end));
  return values.slice(offset, values.indexOf('\n', offset));
}

/** Returns up to `maxCount` rows whose line contains `text` and that satisfy `isMatch`, in table order. */
export function findRows(
  table: KeyTable,
  text: string,
  isMatch: (row: KeyRow) => boolean,
  maxCount = Infinity,
): KeyRow[] {
  const rows: KeyRow[] = [];
  let position = table.keys.indexOf(text);
  while (position !== -1 && position < table.keys.length && rows.length < maxCount) {
    const row = readRow(table, position);
    if (isMatch(row)) rows.push(row);
    position = table.keys.indexOf(text, row.end + 1);
  }
  return rows;
}

/** Returns up to `maxCount` rows whose key starts with `prefix`. It is a binary search. */
export function findRowsByPrefix(sortedTable: KeyTable, prefix: string, maxCount = Infinity): KeyRow[] {
  let low = 0;
  let high = sortedTable.keys.length;
  while (low < high) {
    const row = readRow(sortedTable, (low + high) >>> 1);
    if (row.key < prefix) low = row.end + 1;
    else high = row.start;
  }

  const rows: KeyRow[] = [];
  while (low < sortedTable.keys.length && rows.length < maxCount) {
    const row = readRow(sortedTable, low);
    if (!row.key.startsWith(prefix)) break;
    rows.push(row);
    low = row.end + 1;
  }
  return rows;
}

function readRow({ keys }: KeyTable, position: number): KeyRow {
  const start = keys.lastIndexOf('\n', position - 1) + 1;
  const end = keys.indexOf('\n', position);
  return { key: keys.slice(start + 1, keys.lastIndexOf(' ', end)), start, end };
}
