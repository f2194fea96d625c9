import { Command } from 'commander';
import path from 'node:path';

import { runExpo } from './run-expo';
import { runCommand } from '../../pipeline/commands/run-command';
import { writeSampleDataset } from '../sample/sample-dataset';

async function exportDevEntry(expoArguments: string[], { outputDir }: { outputDir: string }): Promise<void> {
  writeSampleDataset();
  // Expo expects the project root last, and would resolve a relative outputDir against it.
  await runExpo(['export', '--output-dir', path.resolve(outputDir), ...expoArguments, 'dev']);
}

runCommand(
  new Command('export:sample')
    .description('Builds the sample dataset, then runs "expo export" on the dev entry.')
    .argument('[expo-arguments...]', 'passed to "expo export", such as --platform android')
    .option('--output-dir <directory>', 'where the export is written', 'build/sample-export')
    .allowUnknownOption()
    .action(exportDevEntry),
);
