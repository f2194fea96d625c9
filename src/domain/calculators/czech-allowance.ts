import type { Rate, RateTable } from '../rate';
import type { Cents } from './integer-math';
import { getRate, toCents } from './rates';

const LIFE_NEEDS = [
  'mobility',
  'orientation',
  'communication',
  'eating',
  'dressing',
  'hygiene',
  'toilet',
  'health',
  'activities',
  'household',
] as const;
export type LifeNeed = (typeof LIFE_NEEDS)[number];

export const CZECH_DEGREES = [1, 2, 3, 4] as const;
export type CzechDegree = (typeof CZECH_DEGREES)[number];

export const RECIPIENTS = ['adult', 'child'] as const;
export type Recipient = (typeof RECIPIENTS)[number];

/** The number of unmanaged needs at which each degree starts (108/2006 Sb., § 8). */
export const MIN_NEED_COUNTS: Record<Recipient, Record<CzechDegree, number>> = {
  adult: { 1: 3, 2: 5, 3: 7, 4: 9 },
  child: { 1: 3, 2: 4, 3: 6, 4: 8 },
};

/** Granted without an assessment (108/2006 Sb., § 8a). */
export const TERMINAL_STATE_DEGREE = 3;

export type CzechAllowanceInput = {
  recipient: Recipient;
  unmanagedNeeds: readonly LifeNeed[];
  isResidential: boolean;
  isTerminal: boolean;
};

export type CzechAllowanceEstimate = {
  needCount: number;
  degree: CzechDegree | null;
  monthlyAmount: Cents;
  usedRates: Rate[];
};

export function listAssessedNeeds(recipient: Recipient): LifeNeed[] {
  return LIFE_NEEDS.filter((need) => recipient === 'adult' || need !== 'household');
}

export function getCzechAllowanceRate(
  rateTable: RateTable,
  degree: CzechDegree,
  { recipient, isResidential }: Pick<CzechAllowanceInput, 'recipient' | 'isResidential'>,
): Rate {
  const suffix = degree === 4 && isResidential ? 'Residential' : '';
  return getRate(rateTable, `careAllowance.${recipient}.degree${degree}${suffix}`);
}

export function estimateCzechAllowance(
  rateTable: RateTable,
  input: CzechAllowanceInput,
): CzechAllowanceEstimate {
  const { recipient, unmanagedNeeds, isTerminal } = input;
  const needCount = listAssessedNeeds(recipient).filter((need) => unmanagedNeeds.includes(need)).length;
  const degree = CZECH_DEGREES.findLast(
    (candidate) =>
      needCount >= MIN_NEED_COUNTS[recipient][candidate] ||
      (isTerminal && candidate === TERMINAL_STATE_DEGREE),
  );
  if (degree === undefined) return { needCount, degree: null, monthlyAmount: 0, usedRates: [] };

  const rate = getCzechAllowanceRate(rateTable, degree, input);
  return { needCount, degree, monthlyAmount: toCents(rate), usedRates: [rate] };
}
