import fs from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import type { CountryContext } from '../country-context';
import { importProviders } from '../import-providers';
import { getErrorMessage, InputError } from '../input-error';
import { parseDate } from '../normalizers/date';
import { readJsonFile } from '../readers/read-json-file';
import { getDownloadDirectory } from '../registry-directory';
import type { Download, Source } from '../sources';
import { type DownloadDates, recordDownloadDates } from './download-dates';
import { fetchFile, type FetchOptions } from './fetch-file';

const TimestampSchema = v.object({
  timestamp: v.pipe(v.string(), v.transform(parseDate), v.string('Invalid date: Expected YYYY-MM-DD')),
});

export type DownloadOptions = CountryContext & FetchOptions & { countryDirectory: string };

type DownloadResult = { dataDate: string; providerCount: number; warning: string | null };

/** Replaces a source's files only once all of them have arrived and its importer has found providers in them. */
export async function downloadSource(
  source: Source,
  download: Download,
  options: DownloadOptions,
): Promise<DownloadResult> {
  const downloadDirectory = getDownloadDirectory(options.countryDirectory);
  // A fixed name, so that the next run removes what an interrupted one left.
  const stagingDirectory = path.join(downloadDirectory, '.partial');
  fs.mkdirSync(stagingDirectory, { recursive: true });

  try {
    const dates: DownloadDates = {};
    for (const [fileName, url] of Object.entries(download.codeLists)) {
      dates[fileName] = await fetchFile(url, path.join(stagingDirectory, fileName), options);
    }
    const filePath = path.join(stagingDirectory, source.fileName);
    const responseDate = await fetchFile(download.url, filePath, options);
    const { publishedDate, warning } = await fetchPublishedDate(
      download,
      stagingDirectory,
      options.timeoutMs,
    );
    const dataDate = publishedDate ?? responseDate;
    dates[source.fileName] = dataDate;

    const { providers } = await importProviders(filePath, {
      ...options,
      format: source.format,
      sourceId: source.id,
      dataDate,
    });
    if (providers.length === 0) {
      throw new InputError(`${download.url}: the file has no provider of any help type.`);
    }

    for (const fileName of Object.keys(dates)) {
      fs.renameSync(path.join(stagingDirectory, fileName), path.join(downloadDirectory, fileName));
    }
    recordDownloadDates(options.countryDirectory, dates);
    return { dataDate, providerCount: providers.length, warning };
  } finally {
    fs.rmSync(stagingDirectory, { recursive: true, force: true });
  }
}

async function fetchPublishedDate(
  { dateUrl }: Download,
  stagingDirectory: string,
  timeoutMs: number,
): Promise<{ publishedDate: string | null; warning: string | null }> {
  if (!dateUrl) return { publishedDate: null, warning: null };

  const filePath = path.join(stagingDirectory, 'timestamp.json');
  try {
    await fetchFile(dateUrl, filePath, { timeoutMs });
    return { publishedDate: readJsonFile(filePath, TimestampSchema).timestamp, warning: null };
  } catch (error) {
    return {
      publishedDate: null,
      warning: `the date is that of the response, because dateUrl failed: ${getErrorMessage(error)}`,
    };
  }
}
