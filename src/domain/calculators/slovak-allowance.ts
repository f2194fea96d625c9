import type { Rate, RateTable } from '../rate';
import type { Cents } from './integer-math';
import { getRate, toCents } from './rates';

/** `old` is the scale of assessments under the rules in force until 2025-08-31. */
export const DEGREE_SCALES = ['new', 'old'] as const;
export type DegreeScale = (typeof DEGREE_SCALES)[number];

export const SLOVAK_DEGREES: Record<DegreeScale, number[]> = {
  new: [1, 2, 3, 4, 5],
  old: [1, 2, 3, 4, 5, 6],
};

const MIN_INFORMAL_CARE_DEGREE = 4;

export type SlovakAllowanceInput = {
  scale: DegreeScale;
  degree: number;
  isDependentChild: boolean;
  hasInformalCarer: boolean;
  serviceCost: Cents;
};

export type SlovakAllowanceEstimate = {
  newDegree: number;
  /** The part for an informal carer. */
  fixedPart: Cents;
  maxReimbursement: Cents;
  reimbursement: Cents;
  uncoveredCost: Cents;
  monthlyAmount: Cents;
  usedRates: Rate[];
};

/** Returns null for degree I of the old scale, which has no equivalent (376/2024 Z. z., § 22). */
export function convertToNewDegree(scale: DegreeScale, degree: number): number | null {
  if (scale === 'new') return degree;
  return degree === 1 ? null : degree - 1;
}

/** Returns null where the degree has no equivalent on the new scale. Carry-over is not included. */
export function estimateSlovakAllowance(
  rateTable: RateTable,
  { scale, degree, isDependentChild, hasInformalCarer, serviceCost }: SlovakAllowanceInput,
): SlovakAllowanceEstimate | null {
  const newDegree = convertToNewDegree(scale, degree);
  if (newDegree === null) return null;

  const recipient = isDependentChild ? 'child' : 'adult';
  const hasFixedPart = hasInformalCarer && newDegree >= MIN_INFORMAL_CARE_DEGREE;
  const capName = hasFixedPart ? `totalCap.${recipient}` : 'formalCap';
  const capRate = getRate(rateTable, `careAllowance.${capName}.degree${newDegree}`);
  const fixedRate = hasFixedPart ? getRate(rateTable, `careAllowance.fixedPart.${recipient}`) : null;

  const fixedPart = fixedRate ? toCents(fixedRate) : 0;
  const maxReimbursement = toCents(capRate) - fixedPart;
  const reimbursement = Math.min(serviceCost, maxReimbursement);
  return {
    newDegree,
    fixedPart,
    maxReimbursement,
    reimbursement,
    uncoveredCost: serviceCost - reimbursement,
    monthlyAmount: fixedPart + reimbursement,
    usedRates: fixedRate ? [capRate, fixedRate] : [capRate],
  };
}
