import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { CzechHomeCostEstimate } from '@/domain/calculators/home-cost';
import { formatRate } from '@/domain/rate';
import { Notice } from '@/ui/notice';

import { BreakdownNote, BreakdownRow } from '../breakdown';
import { formatCents } from '../format-estimate';
import { CostSplitCard } from './cost-split-card';

export function CzechHomeCostBreakdown({ estimate }: { estimate: CzechHomeCostEstimate }): ReactNode {
  const { t } = useTranslation();
  const { careAllowance, uncoveredAmount, protectionRate } = estimate;

  return (
    <>
      <CostSplitCard split={estimate}>
        {careAllowance > 0 && (
          <BreakdownRow
            label={t('calculators.czechHomeCost.allowanceRow')}
            value={formatCents(careAllowance, 'CZ')}
          />
        )}
      </CostSplitCard>
      <Notice
        tone="primary"
        message={t(
          uncoveredAmount > 0 ? 'calculators.czechHomeCost.topUpNote' : 'calculators.homeCost.coveredNote',
        )}
      />
      <BreakdownNote
        text={t('calculators.czechHomeCost.protectionNote', { percent: formatRate(protectionRate, 'CZ') })}
      />
      {careAllowance === 0 && <BreakdownNote text={t('calculators.czechHomeCost.noAllowanceNote')} />}
      <BreakdownNote text={t('calculators.homeCost.extrasNote')} />
      <BreakdownNote text={t('calculators.czechHomeCost.priceCapNote')} />
    </>
  );
}
