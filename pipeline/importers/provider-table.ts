import type { ImportResult } from './importer';
import { FIELDS, OPTIONAL_FIELDS, REQUIRED_FIELDS } from '../normalizers/site-record';
import { readTable } from '../readers/read-table';

export async function importProviderTable(filePath: string): Promise<ImportResult> {
  const { rows, problems } = await readTable(filePath, {
    requiredColumns: REQUIRED_FIELDS,
    optionalColumns: [...OPTIONAL_FIELDS, 'note'],
  });
  const records = rows.map(({ getCell, getLocation }) => ({
    values: Object.fromEntries(FIELDS.map((field) => [field, getCell(field)])),
    getLocation,
  }));
  return { records, problems, unmappedTypes: [], municipalities: [] };
}
