import { isStale, toIsoDate } from '../date';
import type { Rate, RateTable } from '../rate';
import { CENTS_PER_UNIT, type Cents } from './integer-math';

const BASIS_POINTS_PER_PERCENT = 100;

export function getRate(rateTable: RateTable, key: string): Rate {
  const rate = rateTable.rates[key];
  if (!rate) throw new Error(`Missing rate "${key}" in rates.yaml`);
  return rate;
}

export function toCents(rate: Rate): Cents {
  return Math.round(rate.value * CENTS_PER_UNIT);
}

export function toBasisPoints(rate: Rate): number {
  return Math.round(rate.value * BASIS_POINTS_PER_PERCENT);
}

export function hasOutdatedRates(rateTable: RateTable, usedRates: Rate[], now: Date): boolean {
  const today = toIsoDate(now);
  const hasExpiredRate = usedRates.some(({ validUntil }) => validUntil !== undefined && validUntil < today);
  return hasExpiredRate || isStale(rateTable.updatedAt, now);
}
