import type { CountryContext } from '../country-context';
import type { Municipality } from '../municipality';
import type { SiteRecord } from '../normalizers/site-record';
import type { Problem } from '../problem';

export type ImportContext = CountryContext & {
  /** The date of an official file, whose rows carry none. Null for a `provider_table` without one. */
  dataDate: string | null;
};

export type ImportResult = {
  records: SiteRecord[];
  problems: Problem[];
  /** The service type of each row that maps to no help type. */
  unmappedTypes: string[];
  municipalities: Municipality[];
};

export type Importer = (filePath: string, context: ImportContext) => Promise<ImportResult>;
