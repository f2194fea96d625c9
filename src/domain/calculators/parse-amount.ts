import { getOtherCountryCode, type CountryCode } from '../country';
import { CENTS_PER_UNIT, type Cents } from './integer-math';

type AmountError = 'malformed' | 'ambiguous' | 'negative' | 'too_large' | 'other_currency';

export type ParsedAmount =
  | { status: 'empty' }
  | { status: 'valid'; amount: Cents; isUnusual: boolean }
  | { status: 'invalid'; error: AmountError };

/** In whole crowns or euros. An amount outside it is valid but unusual, up to MAX_RANGE_MULTIPLE times `max`. */
export type UsualRange = { min: number; max: number };

const MAX_RANGE_MULTIPLE = 10;

const CURRENCY_PATTERNS: Record<CountryCode, RegExp> = {
  CZ: /^(?:k[čc]|czk) ?| ?(?:k[čc]\.?|czk|korun[ay]?)$/,
  SK: /^(?:€|eur) ?| ?(?:€|eur[oaá]?)$/,
};
const ZERO_FRACTION_DASH = / ?[,.] ?[-–—]{1,2}$/;
const MINUS_SIGN = /^[-–—−]/;
/** `18,500` is 18.5 in Czech and Slovak, and 18500 in English. */
const COMMA_BEFORE_THREE_DIGITS = /^\d+,\d{3}$/;

/** Each pattern captures the integer part and the fraction, which is empty while `750,50` is being typed. */
const NUMBER_PATTERNS = [
  /^(\d+)(?:[,.](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?: \d{3})+)(?:[,.](\d{0,2}))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d{0,2}))?$/,
];

export function parseAmount(text: string, countryCode: CountryCode, usualRange: UsualRange): ParsedAmount {
  const normalizedText = text.replace(/\s+/g, ' ').trim().toLowerCase();
  if (normalizedText === '') return { status: 'empty' };

  const numberText = normalizedText.replace(CURRENCY_PATTERNS[countryCode], '');
  const amount = parseCents(numberText.replace(ZERO_FRACTION_DASH, ',00'));
  if (amount === null) return { status: 'invalid', error: classifyError(numberText, countryCode) };

  const minAmount = usualRange.min * CENTS_PER_UNIT;
  const maxAmount = usualRange.max * CENTS_PER_UNIT;
  if (amount > maxAmount * MAX_RANGE_MULTIPLE) return { status: 'invalid', error: 'too_large' };
  return { status: 'valid', amount, isUnusual: amount < minAmount || amount > maxAmount };
}

function parseCents(numberText: string): Cents | null {
  const match = NUMBER_PATTERNS.map((pattern) => pattern.exec(numberText)).find(Boolean);
  if (!match) return null;

  const [, integerPart = '', fractionPart = ''] = match;
  return Number(integerPart.replace(/\D/g, '') + fractionPart.padEnd(2, '0'));
}

function classifyError(numberText: string, countryCode: CountryCode): AmountError {
  if (MINUS_SIGN.test(numberText)) return 'negative';
  if (CURRENCY_PATTERNS[getOtherCountryCode(countryCode)].test(numberText)) return 'other_currency';
  return COMMA_BEFORE_THREE_DIGITS.test(numberText) ? 'ambiguous' : 'malformed';
}
