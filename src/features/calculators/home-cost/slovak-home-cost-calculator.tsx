import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { estimateSlovakHomeCost } from '@/domain/calculators/home-cost';
import { getRate } from '@/domain/calculators/rates';
import { formatRate } from '@/domain/rate';
import { useCountryContent } from '@/hooks/use-country-content';
import { CheckboxRow } from '@/ui/checkbox-row';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';

import { AmountField } from '../amount-field';
import { CalculatorLayout } from '../calculator-layout';
import { formatCostSummary, formatPendingSummary, type Summary } from '../format-estimate';
import { SlovakHomeCostBreakdown } from './slovak-home-cost-breakdown';
import { useAmountInput } from '../use-amount-input';

const PRICE_RANGE = { min: 150, max: 4000 };
const INCOME_RANGE = { min: 100, max: 5000 };

export function SlovakHomeCostCalculator(): ReactNode {
  const { t } = useTranslation();
  const { rateTable } = useCountryContent();
  const [isMarried, setIsMarried] = useState(false);
  const [isCommercialProvider, setIsCommercialProvider] = useState(false);
  const [hasProperty, setHasProperty] = useState(false);
  const price = useAmountInput(PRICE_RANGE);
  const income = useAmountInput(INCOME_RANGE);
  const childIncome = useAmountInput(INCOME_RANGE);

  const estimate =
    isMarried || price.amount === null || income.amount === null
      ? null
      : estimateSlovakHomeCost(rateTable, {
          price: price.amount,
          income: income.amount,
          isCommercialProvider,
          hasProperty,
          childIncome: childIncome.amount,
        });
  const hasChildDuty = estimate !== null && estimate.protectionRate !== null && estimate.uncoveredAmount > 0;

  function formatSummary(): Summary {
    if (estimate) return formatCostSummary(t, estimate, 'SK');
    if (isMarried) {
      return { label: t('calculators.estimate'), value: t('calculators.slovakHomeCost.askProvider') };
    }
    return formatPendingSummary(t, price.isInvalid || income.isInvalid);
  }

  return (
    <CalculatorLayout
      calculatorId="home-cost"
      title={t('calculators.homeCost.titles.SK')}
      summary={formatSummary()}
      breakdown={estimate && <SlovakHomeCostBreakdown estimate={estimate} />}
      usedRates={estimate?.usedRates}
      nextStep={t('calculators.homeCost.nextStep')}
    >
      <AmountField
        label={t('calculators.homeCost.monthlyPrice')}
        hint={t('calculators.slovakHomeCost.priceHint')}
        input={price}
      />
      <AmountField
        label={t('calculators.homeCost.income')}
        hint={t('calculators.slovakHomeCost.incomeHint')}
        input={income}
      />
      <Section title={t('calculators.slovakHomeCost.circumstances')}>
        <RowGroup>
          <CheckboxRow
            title={t('calculators.slovakHomeCost.married.title')}
            subtitle={t('calculators.slovakHomeCost.married.subtitle')}
            isChecked={isMarried}
            onPress={() => setIsMarried(!isMarried)}
          />
          <CheckboxRow
            title={t('calculators.slovakHomeCost.commercial.title')}
            subtitle={t('calculators.slovakHomeCost.commercial.subtitle')}
            isChecked={isCommercialProvider}
            onPress={() => setIsCommercialProvider(!isCommercialProvider)}
          />
          <CheckboxRow
            title={t('calculators.slovakHomeCost.property.title')}
            subtitle={t('calculators.slovakHomeCost.property.subtitle', {
              propertyLimit: formatRate(getRate(rateTable, 'protectedIncome.propertyLimit'), 'SK'),
              savingsLimit: formatRate(getRate(rateTable, 'protectedIncome.savingsLimit'), 'SK'),
            })}
            isChecked={hasProperty}
            onPress={() => setHasProperty(!hasProperty)}
          />
        </RowGroup>
        {isMarried && <Notice tone="primary" message={t('calculators.slovakHomeCost.marriedNote')} />}
        {hasChildDuty && (
          <AmountField
            label={t('calculators.slovakHomeCost.childIncome')}
            hint={t('calculators.slovakHomeCost.childIncomeHint')}
            input={childIncome}
          />
        )}
      </Section>
    </CalculatorLayout>
  );
}
