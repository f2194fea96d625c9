import { Command } from 'commander';

import { buildDataset } from '../build-dataset';
import { resolveRegistryDirectory } from './resolve-registry-directory';
import { runCommand } from './run-command';
import { DEFAULT_OUTPUT_DIRECTORY, REPORT_FILE_NAME } from '../output/write-dataset';
import { MAX_DROP_PERCENT } from '../report/compare-providers';

type Options = { registryDirectory?: string; outputDirectory: string; confirmDrop?: boolean };

async function runBuild({
  registryDirectory = resolveRegistryDirectory(),
  outputDirectory,
  confirmDrop,
}: Options): Promise<void> {
  console.log(`Building the dataset from ${registryDirectory}\n`);
  await buildDataset({
    registryDirectory,
    outputDirectory,
    isDropConfirmed: confirmDrop,
    onReport: console.log,
  });
  console.log(`\nWrote the dataset and ${REPORT_FILE_NAME} to ${outputDirectory}`);
}

runCommand(
  new Command('data:build')
    .description('Builds the dataset and prints its report.')
    .option('--registry-directory <directory>', 'the directory that holds cz/ and sk/')
    .option('--output-directory <directory>', 'where the dataset is written', DEFAULT_OUTPUT_DIRECTORY)
    .option(
      '--confirm-drop',
      `accept a drop of more than ${MAX_DROP_PERCENT}% in the providers of a help type`,
    )
    .action(runBuild),
);
