import { useState } from 'react';

import type { Cents } from '@/domain/calculators/integer-math';
import { parseAmount, type ParsedAmount, type UsualRange } from '@/domain/calculators/parse-amount';
import { useSettings } from '@/hooks/use-user-data';

export type AmountInput = {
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
