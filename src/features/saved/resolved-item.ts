import type { ResolvedProvider } from '@/dataset/saved-providers';
import { HELP_TYPES, type HelpType } from '@/domain/help-type';
import { type SavedItem } from '@/domain/saved-item';

/** A saved item whose `provider` is the current record, unless `isDelisted` is true. */
export type ResolvedItem = SavedItem & ResolvedProvider;

/** A provider with several types appears once, under its first type. */
export function groupByHelpType(items: ResolvedItem[]): { helpType: HelpType; items: ResolvedItem[] }[] {
  return HELP_TYPES.map((helpType) => ({
    helpType,
    items: items.filter((item) => item.provider.types[0] === helpType),
  })).filter((group) => group.items.length > 0);
}
