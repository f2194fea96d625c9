import { Command } from 'commander';
import { spawnSync } from 'node:child_process';

import { buildDataset } from '../build-dataset';
import { PROJECT_DIRECTORY } from '../project-directory';
import { resolveRegistryDirectory } from './resolve-registry-directory';
import { runCommand } from './run-command';

async function exportApp(expoArguments: string[]): Promise<void> {
  const registryDirectory = resolveRegistryDirectory();
  console.log(`Building the dataset from ${registryDirectory}`);
  await buildDataset({ registryDirectory });

  const { status } = spawnSync(
    process.execPath,
    [require.resolve('expo/bin/cli'), 'export', ...expoArguments],
    {
      cwd: PROJECT_DIRECTORY,
      stdio: 'inherit',
    },
  );
  process.exitCode = status ?? 1;
}

runCommand(
  new Command('export')
    .description('Builds the dataset from the registries, then runs "expo export" on the production entry.')
    .argument('[expo-arguments...]', 'passed to "expo export", such as --platform android --output-dir dist')
    .allowUnknownOption()
    .action(exportApp),
);
