import type { Comparison } from './compare-providers';
import { formatSection } from './format-section';
import type { ComparableProvider } from '../output/read-previous-providers';

export function formatComparison(comparison: Comparison | null, maxChangeCount: number): string[] {
  if (!comparison) return ['', 'No previous build to compare with.'];

  const { added, changed, removed } = comparison;
  const formatProvider = ({ id, name }: ComparableProvider): string => `${id} ${name}`;
  const formatChange = ({ provider, previousProvider, fields }: Comparison['changed'][number]): string => {
    const phoneChange = `phones ${JSON.stringify(previousProvider.phones)} -> ${JSON.stringify(provider.phones)}`;
    return `${formatProvider(provider)}: ${fields.map((field) => (field === 'phones' ? phoneChange : field)).join(', ')}`;
  };
  const truncateLines = (lines: string[]): string[] =>
    lines.length > maxChangeCount
      ? [...lines.slice(0, maxChangeCount), `and ${lines.length - maxChangeCount} more`]
      : lines;

  return [
    '',
    `Since the previous build: ${added.length} added, ${changed.length} changed, ${removed.length} removed.`,
    ...formatSection('Added', truncateLines(added.map(formatProvider))),
    ...formatSection('Changed', truncateLines(changed.map(formatChange))),
    ...formatSection('Removed', truncateLines(removed.map(formatProvider))),
  ];
}
