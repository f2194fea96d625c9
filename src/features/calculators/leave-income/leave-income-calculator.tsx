import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { getMaxDayCount, LEAVE_TYPES, parseDayCount } from '@/domain/calculators/leave-duration';
import {
  estimateCzechLeaveIncome,
  estimateSlovakLeaveIncome,
  PAY_PERIODS,
  type PayPeriod,
} from '@/domain/calculators/leave-income';
import { useCountryContent } from '@/hooks/use-country-content';
import { useSettings } from '@/hooks/use-user-data';
import { RadioGroup } from '@/ui/radio-group';
import { Section } from '@/ui/section';
import { SegmentedControl } from '@/ui/segmented-control';
import { TextField } from '@/ui/text-field';

import { AmountField } from '../amount-field';
import { CalculatorLayout } from '../calculator-layout';
import { formatCents, formatPendingSummary } from '../format-estimate';
import { LeaveIncomeBreakdown } from './leave-income-breakdown';
import { useAmountInput } from '../use-amount-input';

const ESTIMATORS = { CZ: estimateCzechLeaveIncome, SK: estimateSlovakLeaveIncome };

const GROSS_PAY_RANGES = {
  CZ: { month: { min: 4000, max: 200_000 }, year: { min: 100_000, max: 2_400_000 } },
  SK: { month: { min: 150, max: 8000 }, year: { min: 4000, max: 96_000 } },
};

export function LeaveIncomeCalculator(): ReactNode {
  const { t } = useTranslation();
  const { countryCode } = useSettings();
  const { rateTable } = useCountryContent();
  const [payPeriod, setPayPeriod] = useState<PayPeriod>('month');
  const [leaveType, setLeaveType] = useState(LEAVE_TYPES[countryCode][0]);
  // Until the user edits it, the field follows the longest duration of the selected type.
  const [editedDayText, setEditedDayText] = useState<string | null>(null);
  const grossPay = useAmountInput(GROSS_PAY_RANGES[countryCode][payPeriod]);

  const maxDayCount = getMaxDayCount(rateTable, leaveType);
  const dayText = editedDayText ?? String(maxDayCount);
  const dayCount = parseDayCount(dayText, maxDayCount);
  const isDayCountInvalid = dayCount === null && dayText !== '';
  const estimate =
    grossPay.amount === null || dayCount === null
      ? null
      : ESTIMATORS[countryCode](rateTable, { grossPay: grossPay.amount, payPeriod, dayCount });
  const summary = estimate
    ? {
        label: t('calculators.leaveIncome.summary', { count: estimate.dayCount }),
        value: formatCents(estimate.totalAmount, countryCode),
      }
    : formatPendingSummary(t, grossPay.isInvalid || isDayCountInvalid);

  return (
    <CalculatorLayout
      calculatorId="leave-income"
      title={t('calculators.leaveIncome.title')}
      summary={summary}
      breakdown={estimate && <LeaveIncomeBreakdown estimate={estimate} />}
      usedRates={estimate?.usedRates}
      nextStep={t(`calculators.leaveIncome.nextStep.${countryCode}`)}
    >
      <SegmentedControl
        label={t('calculators.leaveIncome.payPeriod')}
        options={PAY_PERIODS.map((value) => ({
          value,
          label: t(`calculators.leaveIncome.payPeriods.${value}`),
        }))}
        value={payPeriod}
        onChange={setPayPeriod}
      />
      <AmountField
        label={t(`calculators.leaveIncome.grossPay.${payPeriod}`)}
        hint={t(`calculators.leaveIncome.grossPayHints.${payPeriod}.${countryCode}`)}
        input={grossPay}
      />
      <Section title={t('calculators.leaveIncome.leaveType')}>
        <RadioGroup
          label={t('calculators.leaveIncome.leaveType')}
          options={LEAVE_TYPES[countryCode].map((value) => ({
            value,
            title: t(`calculators.leaveIncome.leaveTypes.${value.id}.title`),
            subtitle: t(`calculators.leaveIncome.leaveTypes.${value.id}.subtitle`, {
              maxDayCount: getMaxDayCount(rateTable, value),
            }),
          }))}
          value={leaveType}
          onChange={setLeaveType}
        />
        <TextField
          label={t('calculators.leaveIncome.dayCount')}
          value={dayText}
          onChangeText={setEditedDayText}
          hint={t('calculators.leaveIncome.dayCountHint')}
          error={isDayCountInvalid ? t('calculators.leaveIncome.dayCountError', { maxDayCount }) : undefined}
          inputMode="numeric"
          autoComplete="off"
          selectTextOnFocus
        />
      </Section>
    </CalculatorLayout>
  );
}
