import { estimateCzechAllowance, listAssessedNeeds, type CzechAllowanceInput } from './czech-allowance';
import { compileContent } from '../../../pipeline/content/compile-content';

const { rateTable } = compileContent().countries.CZ;

function estimateAllowance(needCount: number, input: Partial<CzechAllowanceInput> = {}) {
  return estimateCzechAllowance(rateTable, {
    recipient: 'adult',
    unmanagedNeeds: listAssessedNeeds('adult').slice(0, needCount),
    isResidential: false,
    isTerminal: false,
    ...input,
  });
}

test.each([
  [2, null, 0],
  [3, 1, 1300_00],
  [4, 1, 1300_00],
  [5, 2, 5400_00],
  [6, 2, 5400_00],
  [7, 3, 14_800_00],
  [8, 3, 14_800_00],
  [9, 4, 27_000_00],
  [10, 4, 27_000_00],
])('an adult at home with %i needs has degree %s', (needCount, degree, monthlyAmount) => {
  expect(estimateAllowance(needCount)).toMatchObject({ degree, monthlyAmount });
});

test.each([
  [2, null, 0],
  [3, 1, 4900_00],
  [4, 2, 8200_00],
  [5, 2, 8200_00],
  [6, 3, 16_100_00],
  [7, 3, 16_100_00],
  [8, 4, 27_000_00],
  [9, 4, 27_000_00],
])('a child at home with %i needs has degree %s', (needCount, degree, monthlyAmount) => {
  expect(estimateAllowance(needCount, { recipient: 'child' })).toMatchObject({ degree, monthlyAmount });
});

test.each(['adult', 'child'] as const)('degree IV is lower for a resident %s', (recipient) => {
  expect(estimateAllowance(9, { recipient, isResidential: true }).monthlyAmount).toBe(23_000_00);
});

test('degree III is unchanged in a residential service', () => {
  expect(estimateAllowance(8, { isResidential: true }).monthlyAmount).toBe(14_800_00);
});

test('the household need does not count for a child', () => {
  const estimate = estimateAllowance(6, {
    recipient: 'child',
    unmanagedNeeds: ['mobility', 'eating', 'dressing', 'hygiene', 'toilet', 'household'],
  });

  expect(estimate).toMatchObject({ needCount: 5, degree: 2, monthlyAmount: 8200_00 });
});

test.each([
  [0, 3],
  [6, 3],
  [9, 4],
])('a terminal state with %i needs gives degree %i', (needCount, degree) => {
  expect(estimateAllowance(needCount, { isTerminal: true }).degree).toBe(degree);
});
