import type { HelpType } from '@/domain/help-type';

import { listCandidates, MIN_COMPARED_COUNT } from '../comparison/candidates';
import { groupByHelpType, type ResolvedItem } from '../resolved-item';

export type ListRow =
  | { kind: 'heading'; key: string; helpType: HelpType; isComparable: boolean }
  | { kind: 'item'; key: string; item: ResolvedItem };

export function buildListRows(allItems: ResolvedItem[]): ListRow[] {
  return groupByHelpType(allItems).flatMap(({ helpType, items }): ListRow[] => {
    const isComparable = listCandidates(allItems, helpType).length >= MIN_COMPARED_COUNT;
    const itemRows = items.map((item): ListRow => ({ kind: 'item', key: `item ${item.providerId}`, item }));
    return [{ kind: 'heading', key: helpType, helpType, isComparable }, ...itemRows];
  });
}
