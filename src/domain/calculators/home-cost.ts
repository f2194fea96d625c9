import type { Rate, RateTable } from '../rate';
import { getCzechAllowanceRate, type CzechDegree } from './czech-allowance';
import { calculateWholeUnitShare, type Cents } from './integer-math';
import { getRate, toBasisPoints, toCents } from './rates';

/** Monthly amounts. `payment + uncoveredAmount` is the price, and `payment + remainingIncome` the income. */
export type CostSplit = {
  price: Cents;
  income: Cents;
  payment: Cents;
  remainingIncome: Cents;
  uncoveredAmount: Cents;
};

type CzechHomeCostInput = { price: Cents; income: Cents; degree: CzechDegree | null };

export type CzechHomeCostEstimate = CostSplit & {
  protectionRate: Rate;
  /** Goes to the home in full, on top of the price. */
  careAllowance: Cents;
  usedRates: Rate[];
};

/** For an unmarried resident of a year-round home with meals. */
type SlovakHomeCostInput = {
  price: Cents;
  income: Cents;
  isCommercialProvider: boolean;
  hasProperty: boolean;
  /** The net income of an only child who lives alone. */
  childIncome: Cents | null;
};

export type SlovakHomeCostEstimate = CostSplit & {
  /** Null where no income is protected. */
  protectionRate: Rate | null;
  childDuty: { protectedIncome: Cents; maxPayment: Cents; residentDebt: Cents } | null;
  usedRates: Rate[];
};

export function calculateMonthlyPrice(
  dailyPrices: { accommodation: Cents; meals: Cents },
  dayCount: number,
): Cents {
  return (dailyPrices.accommodation + dailyPrices.meals) * dayCount;
}

export function estimateCzechHomeCost(
  rateTable: RateTable,
  { price, income, degree }: CzechHomeCostInput,
): CzechHomeCostEstimate {
  const protectionRate = getRate(rateTable, 'homeCost.protectedRemainderPercent');
  const allowanceRate =
    degree && getCzechAllowanceRate(rateTable, degree, { recipient: 'adult', isResidential: true });
  // The share is a statutory minimum, so it is rounded up.
  const protectedIncome = calculateWholeUnitShare(income, toBasisPoints(protectionRate));

  return {
    ...splitCost(price, income, protectedIncome),
    protectionRate,
    careAllowance: allowanceRate ? toCents(allowanceRate) : 0,
    usedRates: allowanceRate ? [protectionRate, allowanceRate] : [protectionRate],
  };
}

export function estimateSlovakHomeCost(
  rateTable: RateTable,
  { price, income, isCommercialProvider, hasProperty, childIncome }: SlovakHomeCostInput,
): SlovakHomeCostEstimate {
  if (isCommercialProvider || hasProperty) {
    return { ...splitCost(price, income, 0), protectionRate: null, childDuty: null, usedRates: [] };
  }

  const protectionRate = getRate(rateTable, 'protectedIncome.yearRoundHome.amount');
  const childProtectionRate = getRate(rateTable, 'protectedIncome.relative.amount');
  const split = splitCost(price, income, toCents(protectionRate));
  const estimate = { ...split, protectionRate, usedRates: [protectionRate, childProtectionRate] };
  if (childIncome === null || split.uncoveredAmount === 0) return { ...estimate, childDuty: null };

  const protectedIncome = toCents(childProtectionRate);
  const childSplit = splitCost(split.uncoveredAmount, childIncome, protectedIncome);
  return {
    ...estimate,
    childDuty: { protectedIncome, maxPayment: childSplit.payment, residentDebt: childSplit.uncoveredAmount },
  };
}

function splitCost(price: Cents, income: Cents, protectedIncome: Cents): CostSplit {
  const payment = Math.min(price, Math.max(0, income - protectedIncome));
  return { price, income, payment, remainingIncome: income - payment, uncoveredAmount: price - payment };
}
