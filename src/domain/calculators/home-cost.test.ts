import fc from 'fast-check';

import { PROPERTY_PARAMETERS } from '@test/property-parameters';

import { calculateMonthlyPrice, estimateCzechHomeCost, estimateSlovakHomeCost } from './home-cost';
import { compileContent } from '../../../pipeline/content/compile-content';

fc.configureGlobal(PROPERTY_PARAMETERS);

const { CZ, SK } = compileContent().countries;
const SLOVAK_INPUT = {
  price: 750_00,
  income: 600_00,
  isCommercialProvider: false,
  hasProperty: false,
  childIncome: null,
};

const czechEstimates = fc
  .record({ price: fc.nat(60_000_00), income: fc.nat(60_000_00), degree: fc.constantFrom(null, 1, 2, 3, 4) })
  .map((input) => estimateCzechHomeCost(CZ.rateTable, input));
const slovakEstimates = fc
  .record({ price: fc.nat(2000_00), income: fc.nat(2000_00), childIncome: fc.nat(2000_00) })
  .map((input) => estimateSlovakHomeCost(SK.rateTable, { ...SLOVAK_INPUT, ...input }));

describe('in Czechia', () => {
  test('a resident with a low income keeps the protected share', () => {
    const price = calculateMonthlyPrice({ accommodation: 335_00, meals: 290_00 }, 30);

    expect(estimateCzechHomeCost(CZ.rateTable, { price, income: 20_000_00, degree: 3 })).toMatchObject({
      price: 18_750_00,
      payment: 17_000_00,
      remainingIncome: 3000_00,
      uncoveredAmount: 1750_00,
      careAllowance: 14_800_00,
    });
  });

  test('a resident with a sufficient income pays the full price', () => {
    const price = calculateMonthlyPrice({ accommodation: 380_00, meals: 290_00 }, 31);

    expect(estimateCzechHomeCost(CZ.rateTable, { price, income: 26_000_00, degree: 4 })).toMatchObject({
      payment: 20_770_00,
      remainingIncome: 5230_00,
      uncoveredAmount: 0,
      careAllowance: 23_000_00,
    });
  });

  test('the protected share is rounded up to a crown', () => {
    const estimate = estimateCzechHomeCost(CZ.rateTable, {
      price: 20_000_00,
      income: 18_501_00,
      degree: null,
    });

    expect(estimate.remainingIncome).toBe(2776_00);
  });

  test('every resident keeps at least 15 % of the income', () => {
    fc.assert(
      fc.property(czechEstimates, ({ remainingIncome, income }) => remainingIncome * 100 >= income * 15),
    );
  });
});

describe('in Slovakia', () => {
  test.each([
    [600_00, 526_19, 73_81, 223_81],
    [900_00, 750_00, 150_00, 0],
    [50_00, 0, 50_00, 750_00],
  ])('a resident with an income of %i cents pays %i', (income, payment, remainingIncome, uncoveredAmount) => {
    expect(estimateSlovakHomeCost(SK.rateTable, { ...SLOVAK_INPUT, income })).toMatchObject({
      payment,
      remainingIncome,
      uncoveredAmount,
    });
  });

  test.each([
    [400_00, 0, 223_81],
    [650_00, 162_88, 60_93],
    [1200_00, 223_81, 0],
  ])('a child with an income of %i cents owes at most %i', (childIncome, maxPayment, residentDebt) => {
    const { childDuty } = estimateSlovakHomeCost(SK.rateTable, { ...SLOVAK_INPUT, childIncome });

    expect(childDuty).toMatchObject({ maxPayment, residentDebt });
  });

  test.each([{ isCommercialProvider: true }, { hasProperty: true }])(
    'no income is protected with %j',
    (input) => {
      expect(estimateSlovakHomeCost(SK.rateTable, { ...SLOVAK_INPUT, ...input })).toMatchObject({
        payment: 600_00,
        remainingIncome: 0,
        uncoveredAmount: 150_00,
      });
    },
  );

  test('every protected resident keeps 73.81 euros, or the whole of a lower income', () => {
    fc.assert(
      fc.property(
        slovakEstimates,
        ({ remainingIncome, income }) => remainingIncome >= Math.min(income, 73_81),
      ),
    );
  });

  test("the child's payment plus the debt is the uncovered amount", () => {
    fc.assert(
      fc.property(slovakEstimates, ({ childDuty, uncoveredAmount }) => {
        expect((childDuty?.maxPayment ?? 0) + (childDuty?.residentDebt ?? 0)).toBe(uncoveredAmount);
      }),
    );
  });
});

describe('in either country', () => {
  const estimates = fc.oneof(czechEstimates, slovakEstimates);

  test('the payment plus the uncovered amount is the price', () => {
    fc.assert(
      fc.property(estimates, ({ payment, uncoveredAmount, price }) => payment + uncoveredAmount === price),
    );
  });

  test('the payment plus the remaining income is the income', () => {
    fc.assert(
      fc.property(estimates, ({ payment, remainingIncome, income }) => payment + remainingIncome === income),
    );
  });

  test.each(['payment', 'remainingIncome', 'uncoveredAmount'] as const)(
    '%s is a non-negative integer',
    (part) => {
      fc.assert(
        fc.property(estimates, (estimate) => Number.isInteger(estimate[part]) && estimate[part] >= 0),
      );
    },
  );
});
