import { Command, InvalidArgumentError } from 'commander';

import { COUNTRY_CODES } from '@/domain/country';

import { createCountryContext } from '../country-context';
import { downloadSource } from '../download/download-source';
import { createProgressPrinter } from '../download/print-progress';
import { InputError } from '../input-error';
import { getCountryDirectory, PROJECT_REGISTRY_DIRECTORY } from '../registry-directory';
import { readSources } from '../sources';
import { runCommand } from './run-command';

const DEFAULT_TIMEOUT_SECONDS = 120;
const MAX_TIMEOUT_SECONDS = 3600;

type Options = { registryDirectory: string; timeout: number };

async function downloadRegistries({ registryDirectory, timeout }: Options): Promise<void> {
  const tasks = COUNTRY_CODES.flatMap((countryCode) => {
    const countryDirectory = getCountryDirectory(registryDirectory, countryCode);
    const options = {
      ...createCountryContext(countryCode),
      countryDirectory,
      timeoutMs: timeout * 1000,
      onProgress: createProgressPrinter(),
    };
    return readSources(countryDirectory).flatMap((source) =>
      source.download ? [{ source, download: source.download, options }] : [],
    );
  });
  if (tasks.length === 0) throw new InputError(`No source in ${registryDirectory} has a "download" entry.`);

  let failureCount = 0;
  for (const { source, download, options } of tasks) {
    console.log(`${options.countryCode}: ${source.title}`);
    try {
      const { dataDate, providerCount, warning } = await downloadSource(source, download, options);
      console.log(`  Saved ${source.fileName}: ${providerCount} providers, dated ${dataDate}`);
      if (warning) console.warn(`  Warning: ${warning}`);
    } catch (error) {
      if (!(error instanceof InputError)) throw error;
      console.error(`  Failed: ${error.message}`);
      failureCount += 1;
    }
  }
  if (failureCount > 0) {
    throw new InputError(
      `${failureCount} of ${tasks.length} downloads failed. Their previous files are unchanged.`,
    );
  }
}

function parseTimeoutArgument(text: string): number {
  const seconds = Number(text);
  if (seconds > 0 && seconds <= MAX_TIMEOUT_SECONDS) return seconds;
  throw new InvalidArgumentError(`Expected a positive number up to ${MAX_TIMEOUT_SECONDS}.`);
}

runCommand(
  new Command('data:download')
    .description('Downloads the official registries that each sources.json names.')
    .option(
      '--registry-directory <directory>',
      'the directory that holds cz/ and sk/',
      process.env.REGISTRY_DIRECTORY || PROJECT_REGISTRY_DIRECTORY,
    )
    .option(
      '--timeout <seconds>',
      'the idle timeout of a connection',
      parseTimeoutArgument,
      DEFAULT_TIMEOUT_SECONDS,
    )
    .action(downloadRegistries),
);
