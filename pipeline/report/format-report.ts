import type { Directory } from '@/domain/dataset';
import { HELP_TYPES } from '@/domain/help-type';
import type { Provider } from '@/domain/provider';

import { groupItems } from '../collections';
import type { LoadedCountry } from '../load-country';
import type { LoadedSource } from '../load-source';
import { collectProviders } from '../output/collect-providers';
import { formatProblem } from '../problem';
import type { Comparison } from './compare-providers';
import { formatComparison } from './format-comparison';
import { formatSection } from './format-section';

/** `comparison` is null for a first build. */
export type CountryReport = LoadedCountry & { comparison: Comparison | null };

const TYPE_COLUMN_WIDTH = 20;
const VALUE_COLUMN_WIDTH = 15;

/** `maxChangeCount` limits each list of added, changed and removed providers. */
export function formatReport(reports: CountryReport[], maxChangeCount = Infinity): string {
  return reports.map((report) => formatCountry(report, maxChangeCount).join('\n')).join('\n\n');
}

function formatCountry(report: CountryReport, maxChangeCount: number): string[] {
  const { directory, sources, problems, correctionProblems } = report;
  const { code, providerCount, datasetVersion } = directory.country;
  const providers = collectProviders(directory.listingsByDistrictId);

  return [
    `== ${code}: ${providerCount} providers, ${formatPhoneShare(providers)} with a phone, version ${datasetVersion} ==`,
    ...formatSection('Sources', [
      ...sources.map(formatSource),
      ...report.absentFileNames.map((fileName) => `${fileName}: absent`),
    ]),
    ...formatSection('Providers by help type', formatTypeTable(directory, providers)),
    ...formatSection('Districts with no provider', formatEmptyDistricts(directory)),
    ...formatSection('Unmapped service types', sources.flatMap(formatUnmappedTypes)),
    ...formatSection(`Rejected values (${problems.length})`, problems.map(formatProblem)),
    ...formatSection(
      `Corrections not applied (${correctionProblems.length})`,
      correctionProblems.map(formatProblem),
    ),
    ...formatComparison(report.comparison, maxChangeCount),
  ];
}

function formatSource({ filePath, providers, dataSource }: LoadedSource): string {
  return `${filePath}: ${dataSource ? `${providers.length} providers, dated ${dataSource.dataDate}` : 'no providers'}`;
}

function formatPhoneShare(providers: Provider[]): string {
  if (providers.length === 0) return '-';
  const phoneCount = providers.filter(({ phones }) => phones.length > 0).length;
  return `${Math.floor((100 * phoneCount) / providers.length)}%`;
}

function formatTypeTable({ country, districts }: Directory, providers: Provider[]): string[] {
  const formatRow = (label: string, cells: (string | number)[]): string =>
    label.padEnd(TYPE_COLUMN_WIDTH) + cells.map((cell) => String(cell).padStart(VALUE_COLUMN_WIDTH)).join('');

  return [
    formatRow('type', ['providers', 'with a phone', 'in districts', 'coverage']),
    ...HELP_TYPES.map((helpType) =>
      formatRow(helpType, [
        country.providerCounts[helpType],
        formatPhoneShare(providers.filter(({ types }) => types.includes(helpType))),
        `${districts.filter(({ providerCounts }) => providerCounts[helpType] > 0).length} of ${districts.length}`,
        country.sources.some((source) => source.completeHelpTypes.includes(helpType))
          ? 'complete'
          : 'incomplete',
      ]),
    ),
  ];
}

function formatEmptyDistricts({ districts }: Directory): string[] {
  return HELP_TYPES.flatMap((helpType) => {
    const emptyDistrictNames = districts
      .filter((district) => district.providerCounts[helpType] === 0)
      .map(({ name }) => name);
    const coveredDistrictNames = districts
      .map(({ name }) => name)
      .filter((name) => !emptyDistrictNames.includes(name));
    if (emptyDistrictNames.length === 0) return [];
    if (coveredDistrictNames.length === 0) return [`${helpType}: all`];
    if (coveredDistrictNames.length < emptyDistrictNames.length) {
      return [`${helpType}: all except ${coveredDistrictNames.join(', ')}`];
    }
    return [`${helpType}: ${emptyDistrictNames.join(', ')}`];
  });
}

export function formatUnmappedTypes({
  filePath,
  unmappedTypes,
}: Pick<LoadedSource, 'filePath' | 'unmappedTypes'>): string[] {
  return [...groupItems(unmappedTypes, (serviceType) => [serviceType])]
    .sort(([, left], [, right]) => right.length - left.length)
    .map(([serviceType, rows]) => `${filePath}: ${JSON.stringify(serviceType)}: ${rows.length} not mapped`);
}
