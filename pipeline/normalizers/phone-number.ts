// The default metadata checks only the length, and accepts numbers that cannot exist.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';

import type { CountryCode } from '@/domain/country';

const DOMESTIC_CALLING_CODES = ['420', '421'];
const DOMESTIC_DIGIT_COUNT = 9;
/** A cell stored as a number has lost its plus sign, and `+0420` mixes both international prefixes. */
const INTERNATIONAL_PREFIX = /^\+*0{0,2}(?=42[01]\d{9}$)|^00/;
/** Valid in Slovakia, but more likely a truncated `421 9…` or a Czech mobile number. */
const AMBIGUOUS_SLOVAK_NUMBER = /^(421|602)\d{6}$/;
/** Longer than `+499 000 001`, which is a Czech number with a stray plus sign although it is valid in Germany. */
const FOREIGN_NUMBER = /^\+\d{11,15}$/;

/** Returns the E.164 form of `digits`, which holds only digits and plus signs. */
export function parsePhoneNumber(digits: string, countryCode: CountryCode): string | null {
  if (digits.length < DOMESTIC_DIGIT_COUNT) return null;
  if (countryCode === 'SK' && AMBIGUOUS_SLOVAK_NUMBER.test(digits)) return null;

  const numberText = digits.replace(INTERNATIONAL_PREFIX, '+');
  const phone = parsePhoneNumberFromString(numberText, { defaultCountry: countryCode, extract: false });
  // A Slovak mobile number in a Czech table would read as a Czech premium-rate number.
  if (!phone?.isValid() || phone.getType() === 'PREMIUM_RATE') return null;

  if (DOMESTIC_CALLING_CODES.includes(phone.countryCallingCode)) {
    return phone.nationalNumber.length === DOMESTIC_DIGIT_COUNT ? phone.number : null;
  }
  // The library removes a trunk prefix, which would make the mistyped `+430 …` an Austrian number.
  return phone.number === numberText && FOREIGN_NUMBER.test(numberText) ? phone.number : null;
}
