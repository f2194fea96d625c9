import { estimateSlovakAllowance, type SlovakAllowanceInput } from './slovak-allowance';
import { compileContent } from '../../../pipeline/content/compile-content';

const { rateTable } = compileContent().countries.SK;

function estimateAllowance(degree: number, input: Partial<SlovakAllowanceInput>) {
  return estimateSlovakAllowance(rateTable, {
    scale: 'new',
    degree,
    isDependentChild: false,
    hasInformalCarer: false,
    serviceCost: 0,
    ...input,
  });
}

test.each([
  [0, 0],
  [300_00, 300_00],
  [520_00, 460_00],
])('degree II reimburses a cost of %i cents with %i', (serviceCost, monthlyAmount) => {
  expect(estimateAllowance(2, { serviceCost })).toMatchObject({ monthlyAmount });
});

test.each([
  [1, 230_00],
  [2, 460_00],
  [3, 600_00],
  [4, 830_00],
  [5, 1010_00],
])('degree %i caps formal care at %i cents', (degree, monthlyAmount) => {
  expect(estimateAllowance(degree, { serviceCost: 2000_00 })).toMatchObject({ monthlyAmount });
});

test.each([
  [4, 3, 0],
  [5, 4, 740_00],
  [6, 5, 740_00],
])('family care in old degree %i is paid as new degree %i', (degree, newDegree, monthlyAmount) => {
  expect(estimateAllowance(degree, { scale: 'old', hasInformalCarer: true })).toMatchObject({
    newDegree,
    monthlyAmount,
  });
});

test('old degree I has no estimate', () => {
  expect(estimateAllowance(1, { scale: 'old' })).toBeNull();
});

test.each([
  [4, 830_00, 110_00],
  [5, 940_00, 0],
])(
  'degree %i adds services to the fixed part up to the total cap',
  (degree, monthlyAmount, uncoveredCost) => {
    expect(estimateAllowance(degree, { hasInformalCarer: true, serviceCost: 200_00 })).toMatchObject({
      monthlyAmount,
      uncoveredCost,
    });
  },
);

test.each([
  [4, 1030_00],
  [5, 1210_00],
])('a child in degree %i with an informal carer has the higher cap', (degree, monthlyAmount) => {
  expect(
    estimateAllowance(degree, { isDependentChild: true, hasInformalCarer: true, serviceCost: 300_00 }),
  ).toMatchObject({ fixedPart: 940_00, monthlyAmount });
});

test('a child with formal care only has the adult cap', () => {
  expect(estimateAllowance(5, { isDependentChild: true, serviceCost: 1300_00 })).toMatchObject({
    monthlyAmount: 1010_00,
  });
});
