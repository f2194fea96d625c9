import dayjs from 'dayjs';

const STALE_AFTER_MONTHS = 12;

/** Returns the local calendar day of `date` as `YYYY-MM-DD`. */
export function toIsoDate(date: Date): string {
  return dayjs(date).format('YYYY-MM-DD');
}

export function isStale(dataDate: string, now: Date): boolean {
  return dayjs(now).isAfter(dayjs(dataDate).add(STALE_AFTER_MONTHS, 'month'), 'day');
}
