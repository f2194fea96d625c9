import type { TFunction } from 'i18next';

import type { CostSplit } from '@/domain/calculators/home-cost';
import { CENTS_PER_UNIT, type Cents } from '@/domain/calculators/integer-math';
import type { CountryCode } from '@/domain/country';
import { formatMoney } from '@/domain/money';

const ROMAN_NUMERALS = ['I', 'II', 'III', 'IV', 'V', 'VI'];

/** The two lines of the footer. `value` is the result, or what to do where there is none. */
export type Summary = { label: string; value: string };

export function formatCents(amount: Cents, countryCode: CountryCode): string {
  return formatMoney(amount / CENTS_PER_UNIT, countryCode);
}

export function formatMonthlyAmount(t: TFunction, amount: Cents, countryCode: CountryCode): string {
  return t('calculators.monthlyAmount', { amount: formatCents(amount, countryCode) });
}

export function formatRomanNumeral(degree: number): string {
  return ROMAN_NUMERALS[degree - 1] ?? String(degree);
}

export function formatDegree(t: TFunction, degree: number): string {
  return t('calculators.degree', { numeral: formatRomanNumeral(degree) });
}

export function formatPendingSummary(t: TFunction, hasInvalidInput: boolean): Summary {
  return {
    label: t('calculators.estimate'),
    value: t(hasInvalidInput ? 'calculators.invalidInput' : 'calculators.missingInput'),
  };
}

export function formatCostSummary(t: TFunction, split: CostSplit, countryCode: CountryCode): Summary {
  const balancePart = split.uncoveredAmount > 0 ? 'uncoveredAmount' : 'remainingIncome';
  return {
    label: t('calculators.homeCost.summary', { amount: formatCents(split.payment, countryCode) }),
    value: t(`calculators.homeCost.balance.${balancePart}`, {
      amount: formatCents(split[balancePart], countryCode),
    }),
  };
}
