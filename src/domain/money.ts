import type { CountryCode } from './country';

const NO_BREAK_SPACE = '\u00a0';
const THOUSANDS_BOUNDARY = /\B(?=(\d{3})+$)/g;

export const CURRENCY_SYMBOLS: Record<CountryCode, string> = { CZ: 'Kč', SK: '€' };

/**
 * Formats as Czech and Slovak both do: `18 500`, `750,50`. Intl.NumberFormat is avoided because its output
 * differs between Node, Android and iOS, and articles compiled on Node must agree with the calculators.
 */
export function formatNumber(value: number, fractionDigits?: number): string {
  const digits = fractionDigits === undefined ? String(value) : value.toFixed(fractionDigits);
  const [integerPart = '', fractionPart] = digits.split('.');
  const groupedPart = integerPart.replace(THOUSANDS_BOUNDARY, NO_BREAK_SPACE);
  return fractionPart === undefined ? groupedPart : `${groupedPart},${fractionPart}`;
}

export function formatMoney(amount: number, countryCode: CountryCode): string {
  const fractionDigits = Number.isInteger(amount) ? 0 : 2;
  return `${formatNumber(amount, fractionDigits)}${NO_BREAK_SPACE}${CURRENCY_SYMBOLS[countryCode]}`;
}
