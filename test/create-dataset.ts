import type { CountryCode } from '@/domain/country';
import type { DataSource } from '@/domain/data-source';
import type { Dataset, Directory } from '@/domain/dataset';
import { HELP_TYPES } from '@/domain/help-type';
import type { Provider } from '@/domain/provider';

import { compileContent } from '../pipeline/content/compile-content';
import { readDistricts } from '../pipeline/districts';
import type { Municipality } from '../pipeline/municipality';
import { buildDirectory } from '../pipeline/output/build-directory';

const DEFAULT_SOURCE: DataSource = {
  id: 'test',
  title: 'Testovací registr',
  publisher: 'Opora',
  url: 'https://example.org/registry',
  licence: 'CC0',
  dataDate: '2026-12-01',
  completeHelpTypes: [...HELP_TYPES],
};

const districts = readDistricts();
const content = compileContent();

export type DatasetOptions = {
  providers?: Provider[];
  municipalities?: Municipality[];
  source?: Partial<DataSource>;
  isSample?: boolean;
};

/** Builds a dataset as the pipeline does, from the real districts and content and the given providers. */
export function createDataset({
  providers = [],
  municipalities = [],
  source,
  isSample = false,
}: DatasetOptions = {}): Dataset {
  function createDirectory(countryCode: CountryCode): Directory {
    return buildDirectory({
      countryCode,
      districts: districts.filter((district) => district.countryCode === countryCode),
      providers: providers.filter((provider) => provider.countryCode === countryCode),
      municipalities: municipalities.filter(({ districtId }) => districtId.startsWith(countryCode)),
      sources: [{ ...DEFAULT_SOURCE, ...source }],
    });
  }

  return { isSample, directories: { CZ: createDirectory('CZ'), SK: createDirectory('SK') }, content };
}
