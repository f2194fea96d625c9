import { WarningIcon } from 'phosphor-react-native/src/icons/Warning';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SlovakHomeCostEstimate } from '@/domain/calculators/home-cost';
import { formatRate } from '@/domain/rate';
import { Notice } from '@/ui/notice';

import { BreakdownNote, BreakdownRow } from '../breakdown';
import { formatCents } from '../format-estimate';
import { CostSplitCard } from './cost-split-card';

type EstimateProps = { estimate: SlovakHomeCostEstimate };

export function SlovakHomeCostBreakdown({ estimate }: EstimateProps): ReactNode {
  const { t } = useTranslation();
  const { childDuty, protectionRate } = estimate;

  return (
    <>
      <CostSplitCard split={estimate}>
        {childDuty && (
          <BreakdownRow
            label={t('calculators.slovakHomeCost.childPaymentRow')}
            value={formatCents(childDuty.maxPayment, 'SK')}
          />
        )}
        {childDuty && childDuty.residentDebt > 0 && (
          <BreakdownRow
            label={t('calculators.slovakHomeCost.debtRow')}
            value={formatCents(childDuty.residentDebt, 'SK')}
          />
        )}
      </CostSplitCard>
      <LiabilityNotice estimate={estimate} />
      {childDuty && (
        <BreakdownNote
          text={t('calculators.slovakHomeCost.onlyChildNote', {
            amount: formatCents(childDuty.protectedIncome, 'SK'),
          })}
        />
      )}
      {protectionRate && (
        <BreakdownNote
          text={t('calculators.slovakHomeCost.protectionNote', { amount: formatRate(protectionRate, 'SK') })}
        />
      )}
      <BreakdownNote text={t('calculators.homeCost.extrasNote')} />
    </>
  );
}

function LiabilityNotice({ estimate }: EstimateProps): ReactNode {
  const { t } = useTranslation();

  if (!estimate.protectionRate) {
    return (
      <Notice tone="warning" icon={WarningIcon} message={t('calculators.slovakHomeCost.unprotectedNote')} />
    );
  }
  if (estimate.uncoveredAmount > 0) {
    return (
      <Notice tone="warning" icon={WarningIcon} message={t('calculators.slovakHomeCost.childDutyNote')} />
    );
  }
  return <Notice tone="primary" message={t('calculators.homeCost.coveredNote')} />;
}
