import { COUNTRY_CODES, type CountryCode } from '@/domain/country';

import { InputError } from '../input-error';
import type { ImportContext, Importer, ImportResult } from './importer';
import { importIssosCsv } from './issos/issos-csv';
import { importNrpzsCsv } from './nrpzs-csv';
import { importProviderTable } from './provider-table';
import { importRpssJson } from './rpss/rpss-json';

export const FORMATS = ['provider_table', 'rpss_json', 'nrpzs_csv', 'issos_csv'] as const;
export type Format = (typeof FORMATS)[number];

const IMPORTERS: Record<Format, { importRecords: Importer; countryCodes: readonly CountryCode[] }> = {
  provider_table: { importRecords: importProviderTable, countryCodes: COUNTRY_CODES },
  rpss_json: { importRecords: importRpssJson, countryCodes: ['CZ'] },
  nrpzs_csv: { importRecords: importNrpzsCsv, countryCodes: ['CZ'] },
  issos_csv: { importRecords: importIssosCsv, countryCodes: ['SK'] },
};

export async function importFile(
  filePath: string,
  format: Format,
  context: ImportContext,
): Promise<ImportResult> {
  const { importRecords, countryCodes } = IMPORTERS[format];
  if (!countryCodes.includes(context.countryCode)) {
    throw new InputError(`${filePath}: format ${format} is not a format of ${context.countryCode}.`);
  }
  return importRecords(filePath, context);
}
