import path from 'node:path';

import type { DataSource } from '@/domain/data-source';

import type { Correction } from './corrections/read-corrections';
import type { CountryContext } from './country-context';
import { readDownloadDates } from './download/download-dates';
import { type ImportedProviders, importProviders } from './import-providers';
import { InputError } from './input-error';
import { findInputFile } from './readers/find-input-file';
import { getDownloadDirectory } from './registry-directory';
import type { Source } from './sources';

export type LoadedSource = ImportedProviders & {
  filePath: string;
  /** Null for a file without providers, which gives the app nothing to credit. */
  dataSource: DataSource | null;
};

type SourceContext = CountryContext & { countryDirectory: string; corrections: Correction[] };

/** Returns null where the file of an optional source is absent. */
export async function loadSource(source: Source, context: SourceContext): Promise<LoadedSource | null> {
  const { countryDirectory } = context;
  const directory = source.download ? getDownloadDirectory(countryDirectory) : countryDirectory;
  const filePath = findInputFile(directory, source.fileName);
  if (!filePath) {
    if (source.isOptional) return null;
    const hint = source.download
      ? 'Run "npm run data:download".'
      : 'Add it, or set "isOptional" in sources.json.';
    throw new InputError(`${path.join(directory, source.fileName)} does not exist. ${hint}`);
  }

  const downloadDate = source.download ? readDownloadDates(countryDirectory)[source.fileName] : null;
  const fileDate = findNewestDate([source.dataDate, downloadDate]);
  if (!fileDate && source.format !== 'provider_table') {
    throw new InputError(`${filePath} has no date. Set "dataDate" of source "${source.id}" in sources.json.`);
  }

  const { id, format, title, publisher, url, licence } = source;
  const importResult = await importProviders(filePath, {
    ...context,
    format,
    sourceId: id,
    dataDate: fileDate,
  });
  const { providers } = importResult;
  if (providers.length === 0 && format !== 'provider_table') {
    throw new InputError(`${filePath} has no provider of any help type.`);
  }
  if (providers.length === 0) return { ...importResult, filePath, dataSource: null };

  // A mistyped future year would become the dataset's version, and suppress the stale-data banner.
  const providerDates = providers.map(({ updatedAt }) => updatedAt).filter((date) => date <= context.today);
  const dataDate = fileDate ?? findNewestDate(providerDates) ?? context.today;

  // A type without any provider means that the registry renamed it, not that the country has none.
  const completeHelpTypes = source.completeHelpTypes.filter((helpType) =>
    providers.some((provider) => provider.types.includes(helpType)),
  );
  return {
    ...importResult,
    filePath,
    dataSource: { id, title, publisher, url, licence, dataDate, completeHelpTypes },
  };
}

function findNewestDate(dates: (string | null | undefined)[]): string | null {
  return dates.filter(Boolean).sort().at(-1) ?? null;
}
