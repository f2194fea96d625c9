import fs from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { readJsonFile } from '../readers/read-json-file';
import { getDownloadDirectory } from '../registry-directory';

const DownloadDatesSchema = v.record(v.string(), v.pipe(v.string(), v.isoDate()));

/** ISO dates by file name. */
export type DownloadDates = v.InferOutput<typeof DownloadDatesSchema>;

export function readDownloadDates(countryDirectory: string): DownloadDates {
  const datesPath = getDatesPath(countryDirectory);
  return fs.existsSync(datesPath) ? readJsonFile(datesPath, DownloadDatesSchema) : {};
}

export function recordDownloadDates(countryDirectory: string, newDates: DownloadDates): void {
  const dates = { ...readDownloadDates(countryDirectory), ...newDates };
  const datesPath = getDatesPath(countryDirectory);
  fs.writeFileSync(`${datesPath}.tmp`, `${JSON.stringify(dates, null, 2)}\n`);
  fs.renameSync(`${datesPath}.tmp`, datesPath);
}

function getDatesPath(countryDirectory: string): string {
  return path.join(getDownloadDirectory(countryDirectory), 'dates.json');
}
