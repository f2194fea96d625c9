import type { Rate, RateTable } from '../rate';
import {
  BASIS_POINTS_PER_UNIT,
  calculateWholeUnitShare,
  CENTS_PER_UNIT,
  divideRoundingHalfUp,
  divideRoundingUp,
  roundUpToUnit,
  type Cents,
} from './integer-math';
import { getRate, toBasisPoints, toCents } from './rates';

export const PAY_PERIODS = ['month', 'year'] as const;
export type PayPeriod = (typeof PAY_PERIODS)[number];

const PERIODS_PER_YEAR: Record<PayPeriod, number> = { month: 12, year: 1 };
const DAYS_PER_YEAR = 365;
const CZECH_BAND_NUMBERS = [1, 2, 3];

export const SLOVAK_BASE_FRACTION_DIGITS = 4;
const SLOVAK_BASE_UNITS_PER_EURO = 10 ** SLOVAK_BASE_FRACTION_DIGITS;
const SLOVAK_BASE_UNITS_PER_CENT = SLOVAK_BASE_UNITS_PER_EURO / CENTS_PER_UNIT;
const SLOVAK_ROUNDING_STEP: Cents = 10;

type LeaveIncomeInput = { grossPay: Cents; payPeriod: PayPeriod; dayCount: number };

type CommonEstimate = {
  dayCount: number;
  benefitRate: Rate;
  /** True where a higher pay would not raise the benefit. */
  isCapped: boolean;
  totalAmount: Cents;
  usedRates: Rate[];
};

type CzechEstimate = CommonEstimate & {
  countryCode: 'CZ';
  dailyBase: Cents;
  reducedBase: Cents;
  dailyBenefit: Cents;
};

/** `dailyBaseInEuros` is for display only. */
type SlovakEstimate = CommonEstimate & { countryCode: 'SK'; dailyBaseInEuros: number };

export type LeaveIncomeEstimate = CzechEstimate | SlovakEstimate;

/** Rounds at each step as 187/2006 Sb., § 18, § 21 and § 41 do. */
export function estimateCzechLeaveIncome(
  rateTable: RateTable,
  { grossPay, payPeriod, dayCount }: LeaveIncomeInput,
): CzechEstimate {
  const benefitRate = getRate(rateTable, 'carersLeave.benefitPercent');
  const bands = CZECH_BAND_NUMBERS.map((bandNumber) => ({
    limit: getRate(rateTable, `carersLeave.reductionLimit${bandNumber}`),
    share: getRate(rateTable, `carersLeave.band${bandNumber}Percent`),
  }));

  const dailyBase = divideRoundingHalfUp(grossPay * PERIODS_PER_YEAR[payPeriod], DAYS_PER_YEAR);
  const reducedBase = reduceDailyBase(dailyBase, bands);
  const dailyBenefit = calculateWholeUnitShare(reducedBase, toBasisPoints(benefitRate));
  return {
    countryCode: 'CZ',
    dayCount,
    benefitRate,
    dailyBase,
    reducedBase,
    dailyBenefit,
    isCapped: bands.every(({ limit }) => dailyBase >= toCents(limit)),
    totalAmount: dailyBenefit * dayCount,
    usedRates: [benefitRate, ...bands.flatMap(({ limit, share }) => [limit, share])],
  };
}

function reduceDailyBase(dailyBase: Cents, bands: { limit: Rate; share: Rate }[]): Cents {
  let reducedBase = 0;
  let lowerLimit = 0;
  for (const { limit, share } of bands) {
    const upperLimit = toCents(limit);
    const amountInBand = Math.max(0, Math.min(dailyBase, upperLimit) - lowerLimit);
    reducedBase += divideRoundingHalfUp(amountInBand * toBasisPoints(share), BASIS_POINTS_PER_UNIT);
    lowerLimit = upperLimit;
  }
  return roundUpToUnit(reducedBase);
}

/** Rounds the daily base up to four decimals, and the total up to ten cents (461/2003 Z. z., § 55 and § 116). */
export function estimateSlovakLeaveIncome(
  rateTable: RateTable,
  { grossPay, payPeriod, dayCount }: LeaveIncomeInput,
): SlovakEstimate {
  const benefitRate = getRate(rateTable, 'carersLeave.rate');
  const maxBaseRate = getRate(rateTable, 'carersLeave.maxDailyBase');
  const maxDailyBase = Math.round(maxBaseRate.value * SLOVAK_BASE_UNITS_PER_EURO);

  const yearlyBase = grossPay * PERIODS_PER_YEAR[payPeriod] * SLOVAK_BASE_UNITS_PER_CENT;
  const dailyBase = Math.min(divideRoundingUp(yearlyBase, DAYS_PER_YEAR), maxDailyBase);
  const roundingStepCount = divideRoundingUp(
    dailyBase * dayCount * toBasisPoints(benefitRate),
    BASIS_POINTS_PER_UNIT * SLOVAK_BASE_UNITS_PER_CENT * SLOVAK_ROUNDING_STEP,
  );
  return {
    countryCode: 'SK',
    dayCount,
    benefitRate,
    dailyBaseInEuros: dailyBase / SLOVAK_BASE_UNITS_PER_EURO,
    isCapped: dailyBase === maxDailyBase,
    totalAmount: roundingStepCount * SLOVAK_ROUNDING_STEP,
    usedRates: [benefitRate, maxBaseRate],
  };
}
