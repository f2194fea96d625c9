import { estimateCzechLeaveIncome, estimateSlovakLeaveIncome } from './leave-income';
import { compileContent } from '../../../pipeline/content/compile-content';

const { CZ, SK } = compileContent().countries;

describe('in Czechia', () => {
  function estimateFromYearlyPay(grossPay: number, dayCount: number) {
    return estimateCzechLeaveIncome(CZ.rateTable, { grossPay, payPeriod: 'year', dayCount });
  }

  test('reduces a base within the first band', () => {
    expect(estimateFromYearlyPay(480_000_00, 9)).toMatchObject({
      dailyBase: 1315_07,
      reducedBase: 1184_00,
      dailyBenefit: 711_00,
      totalAmount: 6399_00,
      isCapped: false,
    });
  });

  test('reduces a base across two bands', () => {
    expect(estimateFromYearlyPay(840_000_00, 90)).toMatchObject({
      dailyBase: 2301_37,
      reducedBase: 1898_00,
      dailyBenefit: 1139_00,
      totalAmount: 102_510_00,
    });
  });

  test('ignores pay above the third limit', () => {
    expect(estimateFromYearlyPay(3_000_000_00, 1)).toMatchObject({ dailyBenefit: 1706_00, isCapped: true });
  });

  test('does not round up an exact number of crowns', () => {
    expect(estimateFromYearlyPay(365_000_00, 1)).toMatchObject({ reducedBase: 900_00, dailyBenefit: 540_00 });
  });

  test('rounds a band to two decimals before rounding the sum up', () => {
    // 90 % of 1005.56 is 905.004.
    expect(estimateFromYearlyPay(367_029_40, 1)).toMatchObject({ dailyBase: 1005_56, reducedBase: 905_00 });
  });

  test('counts a monthly pay twelve times', () => {
    const estimate = estimateCzechLeaveIncome(CZ.rateTable, {
      grossPay: 40_000_00,
      payPeriod: 'month',
      dayCount: 9,
    });

    expect(estimate.totalAmount).toBe(6399_00);
  });
});

describe('in Slovakia', () => {
  function estimateFromYearlyPay(grossPay: number, dayCount: number) {
    return estimateSlovakLeaveIncome(SK.rateTable, { grossPay, payPeriod: 'year', dayCount });
  }

  test.each([
    [14, 303_80],
    [30, 651_00],
  ])('rounds the total for %i days up to ten cents', (dayCount, totalAmount) => {
    expect(estimateFromYearlyPay(14_400_00, dayCount)).toMatchObject({
      dailyBaseInEuros: 39.4521,
      totalAmount,
    });
  });

  test('caps the daily base', () => {
    expect(estimateFromYearlyPay(60_000_00, 14)).toMatchObject({
      dailyBaseInEuros: 106.5206,
      totalAmount: 820_30,
      isCapped: true,
    });
  });

  test('does not round up an exact total', () => {
    // In floating point, 100 * 0.55 is 55.00000000000001.
    expect(estimateFromYearlyPay(36_500_00, 1).totalAmount).toBe(55_00);
  });
});
