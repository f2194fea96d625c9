import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CZECH_DEGREES, type CzechDegree } from '@/domain/calculators/czech-allowance';
import { calculateMonthlyPrice, estimateCzechHomeCost } from '@/domain/calculators/home-cost';
import type { Cents } from '@/domain/calculators/integer-math';
import { useCountryContent } from '@/hooks/use-country-content';
import { CheckboxRow } from '@/ui/checkbox-row';
import { Columns } from '@/ui/columns';
import { RowGroup } from '@/ui/row-group';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';

import { AmountField } from '../amount-field';
import { CalculatorLayout } from '../calculator-layout';
import { formatCostSummary, formatPendingSummary, formatRomanNumeral } from '../format-estimate';
import { CzechHomeCostBreakdown } from './czech-home-cost-breakdown';
import { useAmountInput } from '../use-amount-input';

const PRICE_PERIODS = ['day', 'month'] as const;
const DAILY_PRICE_RANGE = { min: 50, max: 1000 };
const MONTHLY_PRICE_RANGE = { min: 5000, max: 80_000 };
const INCOME_RANGE = { min: 3000, max: 100_000 };

export function CzechHomeCostCalculator(): ReactNode {
  const { t } = useTranslation();
  const { rateTable } = useCountryContent();
  const [pricePeriod, setPricePeriod] = useState<(typeof PRICE_PERIODS)[number]>('day');
  const [isLongMonth, setIsLongMonth] = useState(false);
  const [degree, setDegree] = useState<CzechDegree | null>(null);
  const accommodation = useAmountInput(DAILY_PRICE_RANGE);
  const meals = useAmountInput(DAILY_PRICE_RANGE);
  const monthlyPrice = useAmountInput(MONTHLY_PRICE_RANGE);
  const income = useAmountInput(INCOME_RANGE);

  function getPrice(): Cents | null {
    if (pricePeriod === 'month') return monthlyPrice.amount;
    if (accommodation.amount === null || meals.amount === null) return null;
    return calculateMonthlyPrice(
      { accommodation: accommodation.amount, meals: meals.amount },
      isLongMonth ? 31 : 30,
    );
  }

  const price = getPrice();
  const visibleInputs = pricePeriod === 'day' ? [accommodation, meals, income] : [monthlyPrice, income];
  const hasInvalidInput = visibleInputs.some(({ isInvalid }) => isInvalid);
  const estimate =
    price === null || income.amount === null
      ? null
      : estimateCzechHomeCost(rateTable, { price, income: income.amount, degree });

  return (
    <CalculatorLayout
      calculatorId="home-cost"
      title={t('calculators.homeCost.titles.CZ')}
      summary={estimate ? formatCostSummary(t, estimate, 'CZ') : formatPendingSummary(t, hasInvalidInput)}
      breakdown={estimate && <CzechHomeCostBreakdown estimate={estimate} />}
      usedRates={estimate?.usedRates}
      nextStep={t('calculators.homeCost.nextStep')}
    >
      <SegmentedControl
        label={t('calculators.czechHomeCost.pricePeriod')}
        options={PRICE_PERIODS.map((value) => ({
          value,
          label: t(`calculators.czechHomeCost.pricePeriods.${value}`),
        }))}
        value={pricePeriod}
        onChange={setPricePeriod}
      />
      {pricePeriod === 'day' ? (
        <>
          <Columns>
            <AmountField label={t('calculators.czechHomeCost.accommodation')} input={accommodation} />
            <AmountField label={t('calculators.czechHomeCost.meals')} input={meals} />
          </Columns>
          <RowGroup>
            <CheckboxRow
              title={t('calculators.czechHomeCost.longMonth')}
              subtitle={t('calculators.czechHomeCost.longMonthHint')}
              isChecked={isLongMonth}
              onPress={() => setIsLongMonth(!isLongMonth)}
            />
          </RowGroup>
        </>
      ) : (
        <AmountField
          label={t('calculators.homeCost.monthlyPrice')}
          hint={t('calculators.czechHomeCost.priceHint')}
          input={monthlyPrice}
        />
      )}
      <AmountField
        label={t('calculators.homeCost.income')}
        hint={t('calculators.czechHomeCost.incomeHint')}
        input={income}
      />
      <Text variant="bodyStrong">{t('calculators.czechHomeCost.degree')}</Text>
      <SegmentedControl
        label={t('calculators.czechHomeCost.degree')}
        options={[
          { value: null, label: t('calculators.czechHomeCost.noDegree') },
          ...CZECH_DEGREES.map((value) => ({ value, label: `${formatRomanNumeral(value)}.` })),
        ]}
        value={degree}
        onChange={setDegree}
      />
    </CalculatorLayout>
  );
}
