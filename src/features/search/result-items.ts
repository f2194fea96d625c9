import type { ResultGroup } from '@/dataset/search/search-dataset';
import type { SearchTarget } from '@/domain/search-index';

const COLLAPSED_ROW_COUNT = 3;

export type GroupId = ResultGroup['id'];

export type ResultItem =
  | { kind: 'heading'; key: string; groupId: GroupId }
  | { kind: 'target'; key: string; target: SearchTarget; isFirst: boolean; isLast: boolean }
  | { kind: 'provider'; key: string; entryIndex: number }
  | { kind: 'show_all'; key: string; groupId: GroupId; resultCount: number };

export function countResults(group: ResultGroup): number {
  return 'targets' in group ? group.targets.length : group.entryIndexes.length;
}

export function buildResultItems(groups: ResultGroup[], expandedGroupIds: GroupId[]): ResultItem[] {
  return groups.flatMap((group): ResultItem[] => {
    const groupId = group.id;
    const heading: ResultItem = { kind: 'heading', key: groupId, groupId };
    const resultCount = countResults(group);
    // A button in place of a single row would save no space.
    if (expandedGroupIds.includes(groupId) || resultCount <= COLLAPSED_ROW_COUNT + 1) {
      return [heading, ...buildRowItems(group, resultCount)];
    }

    return [
      heading,
      ...buildRowItems(group, COLLAPSED_ROW_COUNT),
      { kind: 'show_all', key: `${groupId}/show_all`, groupId, resultCount },
    ];
  });
}

function buildRowItems(group: ResultGroup, rowCount: number): ResultItem[] {
  if ('entryIndexes' in group) {
    return group.entryIndexes
      .slice(0, rowCount)
      .map((entryIndex) => ({ kind: 'provider', key: String(entryIndex), entryIndex }));
  }
  return group.targets.slice(0, rowCount).map((target, index) => ({
    kind: 'target',
    key: Object.values(target).join('/'),
    target,
    isFirst: index === 0,
    isLast: index === rowCount - 1,
  }));
}
