import type { CountryCode } from '@/domain/country';

import { getComparisonKey } from './text';

export function parsePostalCode(text: string, countryCode: CountryCode): string | null {
  const digits = text.replaceAll(' ', '');
  // A cell stored as a number has lost its leading zero, which only Slovak codes have.
  if (countryCode === 'SK' && /^[1-9]\d{3}$/.test(digits)) return `0${digits}`;
  return /^(?!00)\d{5}$/.test(digits) ? digits : null;
}

/** Parses `1200` and `1 200`. Refuses `1.200` and `1,200`, which may be fractions. */
export function parseCount(text: string): number | null {
  const digits = text.replace(/ (?=\d{3}\b)/g, '');
  return /^\d{1,9}$/.test(digits) ? Number(digits) : null;
}

/** An id becomes a segment of a route. */
export function parseProviderId(text: string): string | null {
  return /^[\p{L}\d][\p{L}\d._-]*$/u.test(text) ? text : null;
}

export function parseKey<Key extends string>(text: string, keys: readonly Key[]): Key | null {
  const comparisonKey = getComparisonKey(text);
  return keys.find((key) => key.toLowerCase().replaceAll('_', '') === comparisonKey) ?? null;
}
