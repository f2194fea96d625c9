/** An integer number of hundredths of a crown or a euro. */
export type Cents = number;

export const CENTS_PER_UNIT = 100;
export const BASIS_POINTS_PER_UNIT = 10_000;

/** `dividend` must be a non-negative safe integer, and `divisor` a positive one. */
function divideRoundingDown(dividend: number, divisor: number): number {
  return (dividend - (dividend % divisor)) / divisor;
}

export function divideRoundingUp(dividend: number, divisor: number): number {
  return divideRoundingDown(dividend + divisor - 1, divisor);
}

export function divideRoundingHalfUp(dividend: number, divisor: number): number {
  return divideRoundingDown(2 * dividend + divisor, 2 * divisor);
}

export function roundUpToUnit(amount: Cents): Cents {
  return divideRoundingUp(amount, CENTS_PER_UNIT) * CENTS_PER_UNIT;
}

/** Returns `basisPoints` of `amount`, rounded up to a whole crown or euro. */
export function calculateWholeUnitShare(amount: Cents, basisPoints: number): Cents {
  return roundUpToUnit(divideRoundingUp(amount * basisPoints, BASIS_POINTS_PER_UNIT));
}
