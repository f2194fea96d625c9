import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  convertToNewDegree,
  DEGREE_SCALES,
  estimateSlovakAllowance,
  SLOVAK_DEGREES,
  type DegreeScale,
} from '@/domain/calculators/slovak-allowance';
import { useCountryContent } from '@/hooks/use-country-content';
import { CheckboxRow } from '@/ui/checkbox-row';
import { Notice } from '@/ui/notice';
import { RadioGroup } from '@/ui/radio-group';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';

import { AmountField } from '../amount-field';
import { CalculatorLayout } from '../calculator-layout';
import { formatDegree, formatPendingSummary, type Summary } from '../format-estimate';
import { formatSlovakAllowanceSummary, SlovakAllowanceBreakdown } from './slovak-allowance-result';
import { useAmountInput } from '../use-amount-input';

const SERVICE_COST_RANGE = { min: 0, max: 3000 };

export function SlovakAllowanceCalculator(): ReactNode {
  const { t } = useTranslation();
  const { rateTable } = useCountryContent();
  const [scale, setScale] = useState<DegreeScale>('new');
  const [selectedDegree, setSelectedDegree] = useState<number>();
  const [hasInformalCarer, setHasInformalCarer] = useState(true);
  const [isDependentChild, setIsDependentChild] = useState(false);
  const serviceCost = useAmountInput(SERVICE_COST_RANGE);

  const degree = SLOVAK_DEGREES[scale].find((candidate) => candidate === selectedDegree);
  const hasNoEquivalent = degree !== undefined && convertToNewDegree(scale, degree) === null;
  const input = { scale, hasInformalCarer, isDependentChild, serviceCost: serviceCost.amount ?? 0 };
  const estimate =
    degree === undefined || serviceCost.isInvalid
      ? null
      : estimateSlovakAllowance(rateTable, { ...input, degree });

  function formatSummary(): Summary {
    if (estimate) return formatSlovakAllowanceSummary(t, estimate);
    if (serviceCost.isInvalid) return formatPendingSummary(t, serviceCost.isInvalid);
    return {
      label: t('calculators.estimate'),
      value: t(`calculators.slovakAllowance.${hasNoEquivalent ? 'askOffice' : 'selectDegree'}`),
    };
  }

  function formatConversion(optionDegree: number): string | undefined {
    const newDegree = convertToNewDegree(scale, optionDegree);
    if (scale === 'new' || newDegree === null) return undefined;
    return t('calculators.slovakAllowance.newDegree', { degree: formatDegree(t, newDegree) });
  }

  return (
    <CalculatorLayout
      calculatorId="allowance"
      title={t('calculators.slovakAllowance.title')}
      summary={formatSummary()}
      breakdown={
        estimate && <SlovakAllowanceBreakdown estimate={estimate} hasInformalCarer={hasInformalCarer} />
      }
      usedRates={estimate?.usedRates}
      nextStep={t('calculators.slovakAllowance.nextStep')}
    >
      <SegmentedControl
        label={t('calculators.slovakAllowance.scale')}
        options={DEGREE_SCALES.map((value) => ({
          value,
          label: t(`calculators.slovakAllowance.scales.${value}`),
        }))}
        value={scale}
        onChange={setScale}
      />
      <Text variant="secondary" color="textMuted">
        {t(`calculators.slovakAllowance.scaleHints.${scale}`)}
      </Text>
      <RadioGroup
        label={t('calculators.slovakAllowance.title')}
        options={SLOVAK_DEGREES[scale].map((value) => ({
          value,
          title: formatDegree(t, value),
          subtitle: formatConversion(value),
        }))}
        value={degree}
        onChange={setSelectedDegree}
      />
      {hasNoEquivalent && (
        <Notice tone="primary" message={t('calculators.slovakAllowance.noEquivalentNote')} />
      )}
      <Section title={t('calculators.slovakAllowance.care')}>
        <RowGroup>
          <CheckboxRow
            title={t('calculators.slovakAllowance.informalCarer.title')}
            subtitle={t('calculators.slovakAllowance.informalCarer.subtitle')}
            isChecked={hasInformalCarer}
            onPress={() => setHasInformalCarer(!hasInformalCarer)}
          />
          <CheckboxRow
            title={t('calculators.slovakAllowance.dependentChild.title')}
            subtitle={t('calculators.slovakAllowance.dependentChild.subtitle')}
            isChecked={isDependentChild}
            onPress={() => setIsDependentChild(!isDependentChild)}
          />
        </RowGroup>
        <AmountField
          label={t('calculators.slovakAllowance.serviceCost')}
          hint={t('calculators.slovakAllowance.serviceCostHint')}
          input={serviceCost}
        />
      </Section>
    </CalculatorLayout>
  );
}
