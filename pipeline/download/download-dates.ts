import fs from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { readJsonFile } from '../readers/read-json-file';

const DownloadDatesSchema = v.record(v.string(), v.pipe(v.string(), v.isoDate()));

/** ISO dates by file name. */
export type DownloadDates = v.InferOutput<typeof DownloadDatesSchema>;

export function getDownloadDirectory(countryDirectory: string): string {
  return path.join(countryDirectory, 'downloads');
}

export function hasDownloads(countryDirectory: string): boolean {
  return fs.existsSync(getDatesPath(countryDirectory));
}

export function readDownloadDates(countryDirectory: string): DownloadDates {
  return hasDownloads(countryDirectory)
    ? readJsonFile(getDatesPath(countryDirectory), DownloadDatesSchema)
    : {};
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
