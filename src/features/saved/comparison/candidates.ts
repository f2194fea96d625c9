import type { HelpType } from '@/domain/help-type';

import type { ResolvedItem } from '../resolved-item';

export const MIN_COMPARED_COUNT = 2;
export const MAX_COMPARED_COUNT = 3;

/** Includes the providers that the Saved tab lists under another of their types. */
export function listCandidates(items: ResolvedItem[], helpType: HelpType): ResolvedItem[] {
  return items.filter((item) => item.provider.types.includes(helpType));
}
