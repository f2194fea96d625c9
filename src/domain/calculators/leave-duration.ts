import type { CountryCode } from '../country';
import type { RateTable } from '../rate';
import { getRate } from './rates';

type LeaveType = { id: 'short_term' | 'lone_parent' | 'long_term'; maxDaysKey: string };

export const LEAVE_TYPES: Record<CountryCode, [LeaveType, ...LeaveType[]]> = {
  CZ: [
    { id: 'short_term', maxDaysKey: 'carersLeave.shortTerm.maxDays' },
    { id: 'lone_parent', maxDaysKey: 'carersLeave.shortTerm.loneCarerMaxDays' },
    { id: 'long_term', maxDaysKey: 'carersLeave.longTerm.maxDays' },
  ],
  SK: [
    { id: 'short_term', maxDaysKey: 'carersLeave.shortTermMaxDays' },
    { id: 'long_term', maxDaysKey: 'carersLeave.longTermMaxDays' },
  ],
};

export function getMaxDayCount(rateTable: RateTable, leaveType: LeaveType): number {
  return getRate(rateTable, leaveType.maxDaysKey).value;
}

/** Returns null unless `text` is an integer from 1 to `maxDayCount`. */
export function parseDayCount(text: string, maxDayCount: number): number | null {
  if (!/^\d+$/.test(text.trim())) return null;

  const dayCount = Number(text);
  return dayCount >= 1 && dayCount <= maxDayCount ? dayCount : null;
}
