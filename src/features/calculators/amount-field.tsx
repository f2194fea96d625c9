import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Cents } from '@/domain/calculators/integer-math';
import { parseAmount, type ParsedAmount, type UsualRange } from '@/domain/calculators/parse-amount';
import { CURRENCY_SYMBOLS } from '@/domain/money';
import { useSettings } from '@/hooks/use-user-data';
import { TextField } from '@/ui/text-field';

import { formatCents } from './format-estimate';

const MAX_TEXT_LENGTH = 24;

type AmountInput = {
  text: string;
  setText: (text: string) => void;
  parsed: ParsedAmount;
  /** Null while the text is empty or invalid. */
  amount: Cents | null;
  isInvalid: boolean;
};

export function useAmountInput(usualRange: UsualRange): AmountInput {
  const { countryCode } = useSettings();
  const [text, setText] = useState('');
  const parsed = parseAmount(text, countryCode, usualRange);
  const amount = parsed.status === 'valid' ? parsed.amount : null;

  return { text, setText, parsed, amount, isInvalid: parsed.status === 'invalid' };
}

export function AmountField({
  label,
  hint,
  input,
}: {
  label: string;
  hint?: string;
  input: AmountInput;
}): ReactNode {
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
