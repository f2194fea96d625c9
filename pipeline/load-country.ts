import path from 'node:path';

import type { Directory } from '@/domain/dataset';

import { getUniqueItems } from './collections';
import { type Correction, readCorrections } from './corrections/read-corrections';
import type { CountryContext } from './country-context';
import { importMunicipalityTable } from './importers/municipality-table';
import { InputError } from './input-error';
import { type LoadedSource, loadSource } from './load-source';
import type { Municipality } from './municipality';
import { buildDirectory } from './output/build-directory';
import type { Problem } from './problem';
import { findInputFile } from './readers/find-input-file';
import { getCountryDirectory } from './registry-directory';
import { readSources } from './sources';

const MUNICIPALITIES_FILE_NAME = 'municipalities.csv';

export type LoadedCountry = {
  directory: Directory;
  sources: LoadedSource[];
  absentFileNames: string[];
  problems: Problem[];
  correctionProblems: Problem[];
};

/** Reads everything that a registry directory holds for one country. */
export async function loadCountry(
  registryDirectory: string,
  context: CountryContext,
): Promise<LoadedCountry> {
  const countryDirectory = getCountryDirectory(registryDirectory, context.countryCode);
  const { corrections, problems: correctionParseProblems } = await readCorrections(countryDirectory);

  const sources: LoadedSource[] = [];
  const absentFileNames: string[] = [];
  for (const source of readSources(countryDirectory)) {
    const loadedSource = await loadSource(source, { ...context, countryDirectory, corrections });
    if (loadedSource) sources.push(loadedSource);
    else absentFileNames.push(source.fileName);
  }
  const dataSources = sources.flatMap((source) => source.dataSource ?? []);
  if (dataSources.length === 0) {
    throw new InputError(`No source in ${path.join(countryDirectory, 'sources.json')} has a provider.`);
  }

  const municipalitiesPath = findInputFile(countryDirectory, MUNICIPALITIES_FILE_NAME);
  const municipalityTable = municipalitiesPath
    ? await importMunicipalityTable(municipalitiesPath, context)
    : null;
  if (!municipalityTable) absentFileNames.push(MUNICIPALITIES_FILE_NAME);

  return {
    directory: buildDirectory({
      ...context,
      providers: sources.flatMap((source) => source.providers),
      municipalities: municipalityTable?.municipalities.length
        ? municipalityTable.municipalities
        : deriveMunicipalities(sources),
      sources: dataSources,
    }),
    sources,
    absentFileNames,
    problems: [...sources.flatMap((source) => source.problems), ...(municipalityTable?.problems ?? [])],
    correctionProblems: [
      ...correctionParseProblems,
      ...findUnmatchedCorrections(corrections, sources),
      ...sources.flatMap((source) => source.correctionProblems),
    ],
  };
}

/** Without a table, the municipalities are those of the sources' code lists and the providers' towns. */
function deriveMunicipalities(sources: LoadedSource[]): Municipality[] {
  const towns = sources
    .flatMap((source) => source.providers)
    // A provider without an address that serves several districts has a territory in place of its town.
    .flatMap(({ sites, districtIds }) =>
      sites.filter((site) => site.street !== null || districtIds.length === 1),
    )
    .map(({ town, districtId }) => ({ name: town, districtId, population: 0, postalCodes: [] }));
  return getUniqueItems(
    [...sources.flatMap((source) => source.municipalities), ...towns],
    ({ name, districtId }) => `${districtId} ${name.toLowerCase().replace(/[ –-]/g, '')}`,
  );
}

function findUnmatchedCorrections(corrections: Correction[], sources: LoadedSource[]): Problem[] {
  return corrections
    .filter(({ providerId }) => !sources.some((source) => source.publishedIds.has(providerId)))
    .map(({ providerId, getLocation }) => ({
      location: getLocation('id'),
      value: providerId,
      reason: 'no longer matches: no source has this id',
    }));
}
