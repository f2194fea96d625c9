import fs from 'node:fs';
import path from 'node:path';

import type { CountryCode } from '@/domain/country';

import { compileContent } from './content/compile-content';
import { createCountryContext } from './country-context';
import { InputError } from './input-error';
import { loadCountry } from './load-country';
import type { LoadedSource } from './load-source';
import { collectProviders } from './output/collect-providers';
import { readPreviousProviders } from './output/read-previous-providers';
import { DEFAULT_OUTPUT_DIRECTORY, REPORT_FILE_NAME, writeDataset } from './output/write-dataset';
import { compareProviders, MAX_DROP_PERCENT } from './report/compare-providers';
import { type CountryReport, formatReport } from './report/format-report';

const MAX_PRINTED_CHANGE_COUNT = 20;

export type BuildOptions = {
  registryDirectory: string;
  outputDirectory?: string;
  /** Lets the build continue although a help type lost more than `MAX_DROP_PERCENT` of its providers. */
  isDropConfirmed?: boolean;
  /** Receives the report, also when a drop then stops the build. */
  onReport?: (reportText: string) => void;
};

/** Builds the dataset of both countries. On any failure the previous dataset stays whole. */
export async function buildDataset(options: BuildOptions): Promise<void> {
  const {
    registryDirectory,
    outputDirectory = DEFAULT_OUTPUT_DIRECTORY,
    isDropConfirmed,
    onReport,
  } = options;
  const content = compileContent();
  const czechReport = await buildCountry('CZ', registryDirectory, outputDirectory);
  const slovakReport = await buildCountry('SK', registryDirectory, outputDirectory);
  const reports = [czechReport, slovakReport];
  assertUniqueIds(reports.flatMap((report) => report.sources));

  const dropLines = isDropConfirmed ? [] : reports.flatMap(formatDrops);
  // A stopped build writes no report file, so its printed report is complete.
  onReport?.(formatReport(reports, dropLines.length > 0 ? Infinity : MAX_PRINTED_CHANGE_COUNT));
  if (dropLines.length > 0) {
    throw new InputError(
      [
        `The number of providers fell by more than ${MAX_DROP_PERCENT}%, so the previous dataset was kept:`,
        ...dropLines,
        'If this is right, run "npm run data:build -- --confirm-drop".',
      ].join('\n'),
    );
  }

  const directories = { CZ: czechReport.directory, SK: slovakReport.directory };
  writeDataset({ isSample: false, directories, content }, outputDirectory);
  fs.writeFileSync(path.join(outputDirectory, REPORT_FILE_NAME), `${formatReport(reports)}\n`);
}

async function buildCountry(
  countryCode: CountryCode,
  registryDirectory: string,
  outputDirectory: string,
): Promise<CountryReport> {
  const country = await loadCountry(registryDirectory, createCountryContext(countryCode));
  const previousProviders = readPreviousProviders(outputDirectory, countryCode);
  const providers = collectProviders(country.directory.listingsByDistrictId);
  return { ...country, comparison: previousProviders && compareProviders(previousProviders, providers) };
}

function assertUniqueIds(sources: LoadedSource[]): void {
  const filePathsById = new Map<string, string>();
  for (const { filePath, providers } of sources) {
    for (const { id } of providers) {
      const otherFilePath = filePathsById.get(id);
      if (otherFilePath) {
        throw new InputError(`Duplicate provider id "${id}" in ${otherFilePath} and ${filePath}.`);
      }
      filePathsById.set(id, filePath);
    }
  }
}

function formatDrops({ directory, comparison }: CountryReport): string[] {
  return (comparison?.drops ?? []).map(
    ({ helpType, previousCount, count }) =>
      `  ${directory.country.code} ${helpType}: from ${previousCount} to ${count}`,
  );
}
