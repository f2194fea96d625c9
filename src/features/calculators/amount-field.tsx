import { type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { CURRENCY_SYMBOLS } from '@/domain/money';
import { useSettings } from '@/hooks/use-user-data';
import { TextField } from '@/ui/text-field';

import { formatCents } from './format-estimate';
import type { AmountInput } from './use-amount-input';

const MAX_TEXT_LENGTH = 24;

type AmountFieldProps = { label: string; hint?: string; input: AmountInput };

export function AmountField({ label, hint, input }: AmountFieldProps): ReactNode {
  const { t } = useTranslation();
  const { countryCode } = useSettings();
  const { text, setText, parsed } = input;
  const currency = CURRENCY_SYMBOLS[countryCode];
  // Not an error, since every amount is unusually low while its first digits are being typed.
  const unusualAmountHint =
    parsed.status === 'valid' && parsed.isUnusual
      ? t('calculators.amount.unusual', { amount: formatCents(parsed.amount, countryCode) })
      : undefined;

  return (
    <TextField
      label={label}
      value={text}
      onChangeText={setText}
      unit={currency}
      hint={unusualAmountHint ?? hint}
      error={
        parsed.status === 'invalid' ? t(`calculators.amount.errors.${parsed.error}`, { currency }) : undefined
      }
      inputMode="decimal"
      autoComplete="off"
      autoCorrect={false}
      maxLength={MAX_TEXT_LENGTH}
    />
  );
}
