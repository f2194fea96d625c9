import { COUNTRY_CODES, type CountryCode } from '@/domain/country';
import type { Dataset } from '@/domain/dataset';
import type { Provider } from '@/domain/provider';
import path from 'node:path';
import { MersenneTwister19937, Random } from 'random-js';

import { createSampleProvider } from './create-sample-provider';
import { listFixedProviderTemplates } from './fixed-providers';
import { generateProviderTemplates } from './generated-providers';
import { generateMunicipalities } from './municipalities';
import { FIXED_DISTRICT_IDS } from './sample-ids';
import { SAMPLE_SOURCES } from './sources';
import { compileContent } from '../../pipeline/content/compile-content';
import { readDistricts } from '../../pipeline/districts';
import { buildDirectory, type DirectoryInput } from '../../pipeline/output/build-directory';
import { writeDataset } from '../../pipeline/output/write-dataset';
import { PROJECT_DIRECTORY } from '../../pipeline/project-directory';

const RANDOM_SEED = 2027;
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'sample-dataset');

/** Builds a dataset of invented providers, with the real districts and content. */
export function buildSampleDataset(): Dataset {
  return {
    isSample: true,
    directories: {
      CZ: buildDirectory(generateDirectoryInput('CZ')),
      SK: buildDirectory(generateDirectoryInput('SK')),
    },
    content: compileContent(),
  };
}

export function generateSampleProviders(): Provider[] {
  return COUNTRY_CODES.flatMap((countryCode) => generateDirectoryInput(countryCode).providers);
}

/** Writes the modules that the dev entry imports. */
export function writeSampleDataset(): void {
  writeDataset(buildSampleDataset(), OUTPUT_DIRECTORY);
}

function generateDirectoryInput(countryCode: CountryCode): DirectoryInput {
  const random = new Random(MersenneTwister19937.seed(RANDOM_SEED));
  const districts = readDistricts().filter((district) => district.countryCode === countryCode);
  const municipalities = generateMunicipalities(countryCode, districts, random);
  const generatedTemplates = districts
    .filter((district) => district.id !== FIXED_DISTRICT_IDS[countryCode])
    .flatMap((district) => generateProviderTemplates(district, municipalities, random));
  const providers = [...listFixedProviderTemplates(countryCode), ...generatedTemplates].map(
    (template, index) => createSampleProvider(countryCode, index + 1, template),
  );

  return { countryCode, districts, providers, municipalities, sources: [SAMPLE_SOURCES[countryCode]] };
}
