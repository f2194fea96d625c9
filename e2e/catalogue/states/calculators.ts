import type { ScreenState, StateContext } from '../screen-state';

const AMOUNTS = {
  CZ: { grossPay: '38 500', price: '19 500', income: '18 200' },
  SK: { grossPay: '1 450', price: '820', income: '690,50' },
};

async function fillAllowanceForm({ app, t, countryCode }: StateContext): Promise<void> {
  if (countryCode === 'SK') return app.tapElement('radio', t('calculators.degree', { numeral: 'V' }));

  for (const need of ['mobility', 'dressing', 'hygiene', 'health', 'household'] as const) {
    await app.tapElement('checkbox', t(`calculators.czechAllowance.needs.${need}.title`));
  }
}

async function fillHomeCostForm({ app, t, countryCode }: StateContext): Promise<void> {
  if (countryCode === 'CZ') await app.tapElement('radio', t('calculators.czechHomeCost.pricePeriods.month'));
  await app.fillField(t('calculators.homeCost.monthlyPrice'), AMOUNTS[countryCode].price);
  await app.fillField(t('calculators.homeCost.income'), AMOUNTS[countryCode].income);
}

export const CALCULATOR_STATES: ScreenState[] = [
  {
    name: 'calculator-allowance-empty',
    path: '/calculator/allowance',
    expectedText: 'calculators.disclaimer',
  },
  {
    name: 'calculator-allowance',
    path: '/calculator/allowance',
    performSteps: fillAllowanceForm,
    expectedText: 'calculators.breakdown',
  },
  {
    name: 'calculator-leave-income',
    path: '/calculator/leave-income',
    performSteps: ({ app, t, countryCode }) =>
      app.fillField(t('calculators.leaveIncome.grossPay.month'), AMOUNTS[countryCode].grossPay),
    expectedText: 'calculators.breakdown',
  },
  {
    name: 'calculator-invalid-amount',
    path: '/calculator/home-cost',
    performSteps: ({ app, t }) => app.fillField(t('calculators.homeCost.income'), '12x'),
    expectedText: 'calculators.amount.errors.malformed',
  },
  {
    name: 'calculator-home-cost',
    path: '/calculator/home-cost',
    performSteps: fillHomeCostForm,
    expectedText: 'calculators.breakdown',
  },
  {
    name: 'calculator-outdated-rates',
    path: '/calculator/home-cost',
    scenarios: ['stale-data'],
    performSteps: fillHomeCostForm,
    expectedText: 'calculators.outdatedRates.title',
  },
];
