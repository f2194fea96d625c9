import type { TFunction } from 'i18next';
import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SlovakAllowanceEstimate } from '@/domain/calculators/slovak-allowance';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/row-group';

import { BreakdownNote, BreakdownRow } from '../breakdown';
import { formatCents, formatDegree, formatMonthlyAmount, type Summary } from '../format-estimate';

export function formatSlovakAllowanceSummary(t: TFunction, estimate: SlovakAllowanceEstimate): Summary {
  const { newDegree, monthlyAmount, maxReimbursement } = estimate;
  return {
    label: t('calculators.slovakAllowance.summary', { degree: formatDegree(t, newDegree) }),
    value:
      monthlyAmount > 0
        ? formatMonthlyAmount(t, monthlyAmount, 'SK')
        : t('calculators.slovakAllowance.serviceLimit', { amount: formatCents(maxReimbursement, 'SK') }),
  };
}

type SlovakAllowanceBreakdownProps = { estimate: SlovakAllowanceEstimate; hasInformalCarer: boolean };

export function SlovakAllowanceBreakdown({
  estimate,
  hasInformalCarer,
}: SlovakAllowanceBreakdownProps): ReactNode {
  const { t } = useTranslation();
  const { fixedPart, maxReimbursement, reimbursement, uncoveredCost, monthlyAmount } = estimate;

  return (
    <>
      <RowGroup>
        {hasInformalCarer && (
          <BreakdownRow
            label={t('calculators.slovakAllowance.fixedPartRow')}
            value={formatCents(fixedPart, 'SK')}
          />
        )}
        <BreakdownRow
          label={t('calculators.slovakAllowance.reimbursementRow', {
            amount: formatCents(maxReimbursement, 'SK'),
          })}
          value={formatCents(reimbursement, 'SK')}
        />
        <BreakdownRow
          isTotal
          label={t('calculators.slovakAllowance.amountRow')}
          value={formatCents(monthlyAmount, 'SK')}
        />
        {uncoveredCost > 0 && (
          <BreakdownRow
            label={t('calculators.slovakAllowance.uncoveredRow')}
            value={formatCents(uncoveredCost, 'SK')}
          />
        )}
      </RowGroup>
      {hasInformalCarer && fixedPart === 0 && (
        <Notice tone="primary" message={t('calculators.slovakAllowance.informalCareNote')} />
      )}
      {fixedPart > 0 && (
        <Notice
          tone="warning"
          icon={WarningIcon}
          title={t('calculators.slovakAllowance.secondCarer.title')}
          message={t('calculators.slovakAllowance.secondCarer.message')}
        />
      )}
      <BreakdownNote text={t('calculators.slovakAllowance.reimbursementNote')} />
      {fixedPart > 0 && <BreakdownNote text={t('calculators.slovakAllowance.carryOverNote')} />}
    </>
  );
}
