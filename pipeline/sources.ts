import fs from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { DataSourceSchema } from '@/domain/data-source';

import { getUniqueValues } from './collections';
import { FORMATS } from './importers/import-file';
import { InputError } from './input-error';
import { readJsonFile } from './readers/read-json-file';

const HttpUrlSchema = v.pipe(v.string(), v.url(), v.regex(/^https?:/));
const FileNameSchema = v.pipe(
  v.string(),
  v.regex(/^[^./\\][^/\\]*$/, 'Invalid file name: Expected no directory'),
);

const DownloadSchema = v.strictObject({
  url: HttpUrlSchema,
  /** Answers with JSON whose `timestamp` is the date of the file. */
  dateUrl: v.optional(HttpUrlSchema),
  /** The URLs, by file name, of the code lists that the importer reads beside the file. */
  codeLists: v.optional(v.record(FileNameSchema, HttpUrlSchema), {}),
});
export type Download = v.InferOutput<typeof DownloadSchema>;

const SourceSchema = v.object({
  ...DataSourceSchema.entries,
  format: v.picklist(FORMATS),
  fileName: FileNameSchema,
  /** Without it, a download has its recorded date and a table has the date of its newest provider. */
  dataDate: v.nullish(DataSourceSchema.entries.dataDate, null),
  /** An absent optional file is reported. Any other absent file stops the build. */
  isOptional: v.optional(v.boolean(), false),
  download: v.optional(DownloadSchema),
});
export type Source = v.InferOutput<typeof SourceSchema>;

const SourceListSchema = v.pipe(
  v.array(SourceSchema),
  v.check(
    (sources) => getUniqueValues(sources.map(({ id }) => id)).length === sources.length,
    'Duplicate source id',
  ),
);

export function readSources(countryDirectory: string): Source[] {
  const filePath = path.join(countryDirectory, 'sources.json');
  if (!fs.existsSync(filePath)) {
    throw new InputError(
      `${filePath} does not exist. A registry directory needs both cz/sources.json and sk/sources.json.`,
    );
  }
  return readJsonFile(filePath, SourceListSchema);
}
