import dayjs, { type ManipulateType } from 'dayjs';

import { toIsoDate } from './date';
import type { SavedItem } from './saved-item';

export const FOLLOW_UP_INTERVALS = ['week', 'month', 'three_months'] as const;
export type FollowUpInterval = (typeof FOLLOW_UP_INTERVALS)[number];

type FollowUpItem = SavedItem & { followUpDate: string };

const DURATIONS: Record<FollowUpInterval, { count: number; unit: ManipulateType }> = {
  week: { count: 1, unit: 'week' },
  month: { count: 1, unit: 'month' },
  three_months: { count: 3, unit: 'month' },
};

export function calculateFollowUpDate(interval: FollowUpInterval, now: Date): string {
  const { count, unit } = DURATIONS[interval];
  return toIsoDate(dayjs(now).add(count, unit).toDate());
}

export function isFollowUpDue(followUpDate: string | null, now: Date): boolean {
  return followUpDate !== null && followUpDate <= toIsoDate(now);
}

/** Returns the items whose follow-up date is today or earlier, longest overdue first. */
export function listDueFollowUps(items: Iterable<SavedItem>, now: Date): FollowUpItem[] {
  return Array.from(items)
    .filter((item): item is FollowUpItem => isFollowUpDue(item.followUpDate, now))
    .sort((first, second) => Date.parse(first.followUpDate) - Date.parse(second.followUpDate));
}
