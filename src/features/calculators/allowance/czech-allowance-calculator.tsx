import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  estimateCzechAllowance,
  listAssessedNeeds,
  RECIPIENTS,
  type LifeNeed,
  type Recipient,
} from '@/domain/calculators/czech-allowance';
import { useCountryContent } from '@/hooks/use-country-content';
import { CheckboxRow } from '@/ui/checkbox-row';
import { RowGroup } from '@/ui/row-group';
import { Section } from '@/ui/section';
import { SegmentedControl } from '@/ui/segmented-control';
import { Text } from '@/ui/text';

import { CalculatorLayout } from '../calculator-layout';
import { CzechAllowanceBreakdown, formatCzechAllowanceSummary } from './czech-allowance-result';

export function CzechAllowanceCalculator(): ReactNode {
  const { t } = useTranslation();
  const { rateTable } = useCountryContent();
  const [recipient, setRecipient] = useState<Recipient>('adult');
  const [unmanagedNeeds, setUnmanagedNeeds] = useState<LifeNeed[]>([]);
  const [isResidential, setIsResidential] = useState(false);
  const [isTerminal, setIsTerminal] = useState(false);
  const input = { recipient, unmanagedNeeds, isResidential, isTerminal };
  const estimate = estimateCzechAllowance(rateTable, input);
  const hasAnswers = estimate.needCount > 0 || isTerminal;

  function toggleNeed(need: LifeNeed): void {
    setUnmanagedNeeds((needs) =>
      needs.includes(need) ? needs.filter((other) => other !== need) : [...needs, need],
    );
  }

  return (
    <CalculatorLayout
      calculatorId="allowance"
      title={t('calculators.czechAllowance.title')}
      summary={formatCzechAllowanceSummary(t, { input, estimate })}
      breakdown={hasAnswers ? <CzechAllowanceBreakdown input={input} estimate={estimate} /> : null}
      usedRates={estimate.usedRates}
      nextStep={t('calculators.czechAllowance.nextStep')}
    >
      <SegmentedControl
        label={t('calculators.czechAllowance.recipient')}
        options={RECIPIENTS.map((value) => ({
          value,
          label: t(`calculators.czechAllowance.recipients.${value}`),
        }))}
        value={recipient}
        onChange={setRecipient}
      />
      <Text variant="secondary" color="textMuted">
        {t(`calculators.czechAllowance.instructions.${recipient}`)}
      </Text>
      <RowGroup>
        {listAssessedNeeds(recipient).map((need) => (
          <CheckboxRow
            key={need}
            title={t(`calculators.czechAllowance.needs.${need}.title`)}
            subtitle={t(`calculators.czechAllowance.needs.${need}.subtitle`)}
            isChecked={unmanagedNeeds.includes(need)}
            onPress={() => toggleNeed(need)}
          />
        ))}
      </RowGroup>
      <Section title={t('calculators.czechAllowance.circumstances')}>
        <RowGroup>
          <CheckboxRow
            title={t('calculators.czechAllowance.residential.title')}
            subtitle={t('calculators.czechAllowance.residential.subtitle')}
            isChecked={isResidential}
            onPress={() => setIsResidential(!isResidential)}
          />
          <CheckboxRow
            title={t('calculators.czechAllowance.terminal.title')}
            subtitle={t('calculators.czechAllowance.terminal.subtitle')}
            isChecked={isTerminal}
            onPress={() => setIsTerminal(!isTerminal)}
          />
        </RowGroup>
      </Section>
    </CalculatorLayout>
  );
}
