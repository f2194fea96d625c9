import { Command, InvalidArgumentError, Option } from 'commander';
import fs from 'node:fs';

import { COUNTRY_CODES, type CountryCode } from '@/domain/country';
import { toIsoDate } from '@/domain/date';

import { createCountryContext } from '../country-context';
import { importProviders } from '../import-providers';
import { runCommand } from './run-command';
import { type Format, FORMATS } from '../importers/import-file';
import { parseDate } from '../normalizers/date';
import { formatProblem } from '../problem';
import { assertInputFile } from '../readers/size-limit';
import { formatUnmappedTypes } from '../report/format-report';

type Options = { country: CountryCode; format: Format; dataDate?: string };

async function inspectFile(filePath: string, { country, format, dataDate }: Options): Promise<void> {
  assertInputFile(filePath);
  const { providers, problems, unmappedTypes } = await importProviders(filePath, {
    ...createCountryContext(country),
    format,
    sourceId: format,
    dataDate: dataDate ?? toIsoDate(fs.statSync(filePath).mtime),
  });

  for (const problem of problems) console.error(formatProblem(problem));
  for (const line of formatUnmappedTypes({ filePath, unmappedTypes })) console.error(line);
  console.log(JSON.stringify(providers, null, 2));
}

function parseCountryArgument(text: string): CountryCode {
  const countryCode = COUNTRY_CODES.find((code) => code === text.toUpperCase());
  if (!countryCode) throw new InvalidArgumentError(`Expected ${COUNTRY_CODES.join(' or ')}.`);
  return countryCode;
}

function parseDateArgument(text: string): string {
  const date = parseDate(text);
  if (!date) throw new InvalidArgumentError('Expected YYYY-MM-DD.');
  return date;
}

runCommand(
  new Command('data:inspect')
    .description("Prints one file's providers as JSON, and its problems to stderr.")
    .argument('<file>', 'a CSV, XLSX or JSON source file')
    .requiredOption('--country <code>', COUNTRY_CODES.join(' or '), parseCountryArgument)
    .addOption(
      new Option('--format <format>', 'the layout of the file').choices(FORMATS).default('provider_table'),
    )
    .option(
      '--data-date <date>',
      'the date of an official file (default: its modification date)',
      parseDateArgument,
    )
    .action(inspectFile),
);
