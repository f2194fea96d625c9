import type { Provider } from '@/domain/provider';

import { applyCorrections } from './corrections/apply-corrections';
import type { Correction } from './corrections/read-corrections';
import { type Format, importFile } from './importers/import-file';
import type { ImportContext, ImportResult } from './importers/importer';
import { InputError } from './input-error';
import { normalizeProviders } from './normalizers/normalize-providers';
import { formatProblem, type Problem } from './problem';

const MAX_QUOTED_PROBLEM_COUNT = 10;

type ImportOptions = ImportContext & { format: Format; sourceId: string; corrections?: Correction[] };

export type ImportedProviders = Omit<ImportResult, 'records'> & {
  providers: Provider[];
  /** Also the ids that were hidden or left out. */
  publishedIds: Set<string>;
  correctionProblems: Problem[];
};

/** Reads, corrects and normalises one source file. A file of which no row is usable is refused. */
export async function importProviders(filePath: string, options: ImportOptions): Promise<ImportedProviders> {
  const { records, ...importResult } = await importFile(filePath, options.format, options);
  const correctionResult = applyCorrections(records, options.corrections ?? []);
  const normalizationResult = normalizeProviders(correctionResult.records, options.sourceId, options);
  const problems = [...importResult.problems, ...normalizationResult.problems];

  if (correctionResult.records.length > 0 && normalizationResult.providers.length === 0) {
    const problemLines = problems.slice(0, MAX_QUOTED_PROBLEM_COUNT).map(formatProblem);
    throw new InputError([`${filePath} has no usable row.`, ...problemLines].join('\n'));
  }
  return {
    ...importResult,
    problems,
    providers: normalizationResult.providers.filter(
      ({ endDate }) => endDate === null || endDate >= options.today,
    ),
    publishedIds: new Set(records.flatMap(({ values }) => values.id || [])),
    correctionProblems: correctionResult.problems,
  };
}
