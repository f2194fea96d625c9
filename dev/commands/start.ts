import { Command, InvalidArgumentError } from 'commander';

import { runExpo } from './run-expo';
import { buildDataset } from '../../pipeline/build-dataset';
import { runCommand } from '../../pipeline/commands/run-command';
import { findRegistryDirectory } from '../../pipeline/registry-directory';
import { writeSampleDataset } from '../sample/sample-dataset';
import { parseScenarioNames, SCENARIO_NAMES, type ScenarioName } from '../scenarios/scenario-names';

type Options = { sample?: boolean; scenario?: ScenarioName[]; port: string };

async function startApp(otherArguments: string[], { sample, scenario = [], port }: Options): Promise<void> {
  const isSampleRequested = sample || scenario.length > 0;
  const registryDirectory = isSampleRequested ? null : findRegistryDirectory();
  const expoArguments = ['--port', port, ...otherArguments];
  const browserUrl = `http://localhost:${port}`;

  if (registryDirectory) {
    console.log(`Data: real providers from ${registryDirectory}`);
    await buildDataset({ registryDirectory });
    console.log(`Browser: ${browserUrl}\n`);
    return runExpo(['start', ...expoArguments]);
  }

  console.log('Data: the invented sample');
  if (!isSampleRequested) console.log('For real providers, run "npm run data:download" first.');
  writeSampleDataset();
  console.log(`Browser: ${browserUrl}`);
  console.log(`Scenarios: ${browserUrl}/?scenario=NAME (${SCENARIO_NAMES.join(', ')})\n`);
  return runExpo(['start', 'dev', ...expoArguments], { EXPO_PUBLIC_SCENARIO: scenario.join(',') });
}

function parseScenarioArgument(text: string): ScenarioName[] {
  try {
    return parseScenarioNames(text);
  } catch {
    throw new InvalidArgumentError(`Expected any of ${SCENARIO_NAMES.join(', ')}.`);
  }
}

runCommand(
  new Command('dev')
    .description('Builds the dataset, then starts Expo for a phone and a browser.')
    .argument('[expo-arguments...]', 'passed to "expo start", such as --clear')
    .option('--sample', 'use the invented sample, even if registry data exists')
    .option(
      '--scenario <names>',
      `comma-separated, implies --sample: ${SCENARIO_NAMES.join(', ')}`,
      parseScenarioArgument,
    )
    .option('-p, --port <port>', 'the port of the dev server', process.env.RCT_METRO_PORT ?? '8081')
    .allowUnknownOption()
    .action(startApp),
);
