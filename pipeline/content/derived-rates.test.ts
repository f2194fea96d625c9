import { divideRoundingUp } from '@/domain/calculators/integer-math';
import { getRate, toCents } from '@/domain/calculators/rates';

import { compileContent } from './compile-content';

const { rateTable } = compileContent().countries.SK;

function getRateValue(key: string): number {
  return getRate(rateTable, key).value;
}

/** Returns `percent` of the subsistence minimum in euros, rounded up to a cent. */
function calculateSubsistenceShare(percent: number): number {
  const subsistenceMinimum = toCents(getRate(rateTable, 'subsistenceMinimum.adult'));
  return divideRoundingUp(subsistenceMinimum * Math.round(percent * 100), 10_000) / 100;
}

function calculateServiceRemainder(degree: number): number {
  const totalCap = toCents(getRate(rateTable, `careAllowance.totalCap.adult.degree${degree}`));
  return (totalCap - toCents(getRate(rateTable, 'careAllowance.fixedPart.adult'))) / 100;
}

// Operands that rates.yaml does not hold. Both change on 1 January.
const AVERAGE_WAGE_EUROS = 1620;
const JANUARY_SUBSISTENCE_MINIMUM_CENTS = 295_22;

const EXPECTED_VALUES = {
  'careAllowance.serviceRemainder.degree4': calculateServiceRemainder(4),
  'careAllowance.serviceRemainder.degree5': calculateServiceRemainder(5),
  'carersLeave.maxDailyBase': divideRoundingUp(2 * 12 * AVERAGE_WAGE_EUROS * 10_000, 365) / 10_000,
  'protectedIncome.yearRoundHome.amount': calculateSubsistenceShare(
    getRateValue('protectedIncome.yearRoundHome.percent'),
  ),
  'protectedIncome.weeklyHome.amount': calculateSubsistenceShare(60),
  'protectedIncome.homeCare.amount': calculateSubsistenceShare(
    100 * getRateValue('protectedIncome.homeCare.multiplier'),
  ),
  'protectedIncome.relative.amount': calculateSubsistenceShare(
    100 * getRateValue('protectedIncome.relative.multiplier'),
  ),
  'healthInsurance.yearlyIncomeLimit': (15 * JANUARY_SUBSISTENCE_MINIMUM_CENTS) / 100,
  'compensation.diet.highest': calculateSubsistenceShare(18.56),
  'compensation.diet.lowest': calculateSubsistenceShare(5.57),
  'compensation.hygiene': calculateSubsistenceShare(9.28),
  'compensation.carOperation': calculateSubsistenceShare(16.7),
  'compensation.assistanceDog': calculateSubsistenceShare(22.27),
  'compensation.transportCap': calculateSubsistenceShare(51.02),
  'compensation.incomeLimit': calculateSubsistenceShare(300),
};

test.each(Object.entries(EXPECTED_VALUES))(
  'the Slovak rate %s agrees with its operands',
  (key, expectedValue) => {
    expect(getRateValue(key)).toBe(expectedValue);
  },
);

test('every derived Slovak rate has a formula here', () => {
  const derivedKeys = Object.keys(rateTable.rates).filter((key) =>
    getRate(rateTable, key).source.startsWith('Derived:'),
  );

  expect(derivedKeys.sort()).toEqual(Object.keys(EXPECTED_VALUES).sort());
});
