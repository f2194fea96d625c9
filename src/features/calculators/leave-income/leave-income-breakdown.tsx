import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SLOVAK_BASE_FRACTION_DIGITS, type LeaveIncomeEstimate } from '@/domain/calculators/leave-income';
import { CURRENCY_SYMBOLS, formatNumber } from '@/domain/money';
import { formatRate } from '@/domain/rate';
import { Notice } from '@/ui/notice';
import { RowGroup } from '@/ui/row-group';

import { BreakdownNote, BreakdownRow } from '../breakdown';
import { formatCents } from '../format-estimate';

export function LeaveIncomeBreakdown({ estimate }: { estimate: LeaveIncomeEstimate }): ReactNode {
  const { t } = useTranslation();
  const { countryCode, dayCount, totalAmount, isCapped } = estimate;

  return (
    <>
      <RowGroup>
        {listDailyRows(t, estimate).map((row) => (
          <BreakdownRow key={row.label} {...row} />
        ))}
        <BreakdownRow
          isTotal
          label={t('calculators.leaveIncome.totalRow', { count: dayCount })}
          value={formatCents(totalAmount, countryCode)}
        />
      </RowGroup>
      {isCapped && <Notice tone="primary" message={t('calculators.leaveIncome.cappedNote')} />}
      <BreakdownNote text={t(`calculators.leaveIncome.methodNotes.${countryCode}`)} />
      <BreakdownNote text={t('calculators.leaveIncome.insuranceNote')} />
    </>
  );
}

function listDailyRows(t: TFunction, estimate: LeaveIncomeEstimate): { label: string; value: string }[] {
  const percent = formatRate(estimate.benefitRate, estimate.countryCode);
  if (estimate.countryCode === 'SK') {
    const dailyBase = formatNumber(estimate.dailyBaseInEuros, SLOVAK_BASE_FRACTION_DIGITS);
    return [
      { label: t('calculators.leaveIncome.countedBaseRow'), value: `${dailyBase} ${CURRENCY_SYMBOLS.SK}` },
      { label: t('calculators.leaveIncome.shareRow'), value: percent },
    ];
  }
  return [
    { label: t('calculators.leaveIncome.dailyBaseRow'), value: formatCents(estimate.dailyBase, 'CZ') },
    { label: t('calculators.leaveIncome.countedBaseRow'), value: formatCents(estimate.reducedBase, 'CZ') },
    {
      label: t('calculators.leaveIncome.dailyBenefitRow', { percent }),
      value: formatCents(estimate.dailyBenefit, 'CZ'),
    },
  ];
}
