import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  listAssessedNeeds,
  MIN_NEED_COUNTS,
  TERMINAL_STATE_DEGREE,
  type CzechAllowanceEstimate,
  type CzechAllowanceInput,
} from '@/domain/calculators/czech-allowance';
import { getRate } from '@/domain/calculators/rates';
import { formatRate } from '@/domain/rate';
import { useCountryContent } from '@/hooks/use-country-content';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/row-group';

import { BreakdownNote, BreakdownRow } from '../breakdown';
import { formatCents, formatDegree, formatMonthlyAmount, type Summary } from '../format-estimate';

type CzechAllowanceResult = { input: CzechAllowanceInput; estimate: CzechAllowanceEstimate };

export function formatCzechAllowanceSummary(
  t: TFunction,
  { input, estimate }: CzechAllowanceResult,
): Summary {
  const needs = formatNeedCount(t, { input, estimate });
  if (estimate.degree === null) {
    return {
      label: t('calculators.czechAllowance.summaryWithoutDegree', { needs }),
      value: t('calculators.czechAllowance.threshold', { minCount: MIN_NEED_COUNTS[input.recipient][1] }),
    };
  }
  const isDueToTerminalState = input.isTerminal && estimate.degree === TERMINAL_STATE_DEGREE;
  const reason = isDueToTerminalState ? t('calculators.czechAllowance.terminalState') : needs;
  return {
    label: t('calculators.czechAllowance.summary', { degree: formatDegree(t, estimate.degree), reason }),
    value: formatMonthlyAmount(t, estimate.monthlyAmount, 'CZ'),
  };
}

export function CzechAllowanceBreakdown({ input, estimate }: CzechAllowanceResult): ReactNode {
  const { t } = useTranslation();
  const { rateTable } = useCountryContent();
  const { recipient, isResidential, isTerminal } = input;
  const { degree, monthlyAmount } = estimate;
  const lowIncomeIncrease = formatRate(getRate(rateTable, 'careAllowance.lowIncomeIncrease'), 'CZ');

  if (degree === null) {
    const minCount = MIN_NEED_COUNTS[recipient][1];
    return (
      <Notice tone="primary" message={t('calculators.czechAllowance.belowThresholdNote', { minCount })} />
    );
  }

  return (
    <>
      <RowGroup>
        <BreakdownRow
          label={t('calculators.czechAllowance.needsRow')}
          value={formatNeedCount(t, { input, estimate })}
        />
        <BreakdownRow label={t('calculators.czechAllowance.degreeRow')} value={formatDegree(t, degree)} />
        <BreakdownRow
          isTotal
          label={t('calculators.czechAllowance.amountRow')}
          value={formatCents(monthlyAmount, 'CZ')}
        />
      </RowGroup>
      {isTerminal && <Notice tone="primary" message={t('calculators.czechAllowance.terminalNote')} />}
      {isResidential && degree === 4 && (
        <BreakdownNote text={t('calculators.czechAllowance.residentialNote')} />
      )}
      <BreakdownNote text={t('calculators.czechAllowance.decisionNote')} />
      {recipient === 'child' && (
        <BreakdownNote text={t('calculators.czechAllowance.lowIncomeNote', { amount: lowIncomeIncrease })} />
      )}
    </>
  );
}

function formatNeedCount(t: TFunction, { input, estimate }: CzechAllowanceResult): string {
  return t('calculators.czechAllowance.needCount', {
    needCount: estimate.needCount,
    totalCount: listAssessedNeeds(input.recipient).length,
  });
}
