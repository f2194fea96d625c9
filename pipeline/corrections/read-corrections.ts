import { parseKey } from '../normalizers/scalars';
import { type Field, FIELDS } from '../normalizers/site-record';
import type { Problem } from '../problem';
import { findInputFile } from '../readers/find-input-file';
import { readTable } from '../readers/read-table';

const ACTIONS = ['change', 'add_districts', 'hide'] as const;
/** Saved items refer to the id, so it cannot be corrected. */
const CORRECTABLE_FIELDS = FIELDS.filter((field) => field !== 'id');

export type Correction = {
  providerId: string;
  value: string;
  getLocation: (column: string) => string;
} & ({ action: 'hide' } | { action: 'add_districts' } | { action: 'change'; field: Field; oldValue: string });

/** Reads the country's `corrections.csv` or `corrections.xlsx`, if it has one. */
export async function readCorrections(
  countryDirectory: string,
): Promise<{ corrections: Correction[]; problems: Problem[] }> {
  const filePath = findInputFile(countryDirectory, 'corrections.csv');
  if (!filePath) return { corrections: [], problems: [] };

  const { rows, problems } = await readTable(filePath, {
    requiredColumns: ['id', 'action', 'field', 'value'],
    optionalColumns: ['old_value', 'note'],
  });
  const corrections = rows.flatMap(({ getCell, getLocation }): Correction[] => {
    function readKey<Key extends string>(column: 'action' | 'field', keys: readonly Key[]): Key | null {
      const key = parseKey(getCell(column), keys);
      if (key) return key;
      problems.push({
        location: getLocation(column),
        value: getCell(column),
        reason: `not one of ${keys.join(', ')}`,
      });
      return null;
    }

    const correction = { providerId: getCell('id'), value: getCell('value'), getLocation };
    const action = readKey('action', ACTIONS);
    if (action !== 'change') return action ? [{ ...correction, action }] : [];

    const field = readKey('field', CORRECTABLE_FIELDS);
    return field ? [{ ...correction, action, field, oldValue: getCell('old_value') }] : [];
  });
  return { corrections, problems };
}
