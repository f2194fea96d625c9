// The default metadata checks only the length, and accepts numbers that cannot exist.
import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import * as v from 'valibot';

import type { CountryCode } from '@/domain/country';
import { PhoneSchema } from '@/domain/provider';

import { normalizeText } from './text';

export type Phone = { number: string; extension: string | null };

const EXTENSION_LABEL = String.raw`(?:klapka|kl|linka|l|ext|x)[.:]*`;
const EXTENSION = new RegExp(
  String.raw`^(.*\d)[ ,]*(?:\(?${EXTENSION_LABEL} ?(\d{1,5})\)?|\((\d{1,5})\))$`,
  'i',
);
/** A comma before an extension or a few digits (`200 000 154, 155`) does not start another number. */
const SEPARATOR = new RegExp(
  String.raw`[;\r\n]| (?:nebo|alebo) |,(?! *(?:${EXTENSION_LABEL} ?)?\d{1,4} *(?:[,;\r\n]|$))`,
  'i',
);
/** `200 000 185-7`: only the first number is certain. */
const ALTERNATIVE_ENDINGS = /^([^-–]*?\d{2})(?: ?[-–/,] ?\d{1,4})(?:, ?\d{1,4})*$/;
/** Such an ending is a range even where its digit would complete the number. */
const ONE_DIGIT_ENDING = /[-–/] ?\d$/;
const LEADING_LABEL = /^\p{L}[\p{L} .:]*/u;
const TRAILING_NOTE = / [-–( ]*\p{L}[^\d]*$/u;
const SHORT_CODE = /^(112|15[05689]|116\d{3})$/;
const DOMESTIC_CALLING_CODES = ['420', '421'];
const DOMESTIC_DIGIT_COUNT = 9;
const MAX_TEXT_LENGTH = 200;

export function splitPhones(text: string): string[] {
  return text.split(SEPARATOR).map(normalizeText).filter(Boolean);
}

/** Returns the numbers in one item of a phone list, or null unless all of its digits are accounted for. */
export function parsePhones(text: string, countryCode: CountryCode): Phone[] | null {
  if (text.length > MAX_TEXT_LENGTH || /fax/i.test(text)) return null;

  const shortCode = text.replaceAll(' ', '');
  if (SHORT_CODE.test(shortCode)) return [{ number: shortCode, extension: null }];

  const unlabelledText = text.replace(LEADING_LABEL, '').replace(TRAILING_NOTE, '');
  const [, numberText = unlabelledText, labelledExtension, bracketedExtension] =
    EXTENSION.exec(unlabelledText) ?? [];
  const numbers =
    parseNumberSequence(numberText, countryCode) ??
    parseNumberSequence(numberText.replace(ALTERNATIVE_ENDINGS, '$1'), countryCode);
  if (!numbers) return null;

  const extension = labelledExtension ?? bracketedExtension ?? null;
  return numbers.map((number, index) => ({
    number,
    extension: index === numbers.length - 1 ? extension : null,
  }));
}

/** Parses one number, or several that only spaces or slashes separate. */
function parseNumberSequence(text: string, countryCode: CountryCode): string[] | null {
  if (!/^[\d +()./–-]+$/.test(text) || ONE_DIGIT_ENDING.test(text)) return null;

  const digitGroups = text.replace(/[().–-]/g, '').split(/[ /]/);
  const singleNumber = parseNumber(digitGroups.join(''), countryCode);
  if (singleNumber) return [singleNumber];

  const numbers: string[] = [];
  let pendingDigits = '';
  for (const digitGroup of digitGroups) {
    pendingDigits += digitGroup;
    const number = parseNumber(pendingDigits, countryCode);
    if (!number) continue;
    numbers.push(number);
    pendingDigits = '';
  }
  return pendingDigits === '' && numbers.length > 0 ? numbers : null;
}

function parseNumber(digits: string, countryCode: CountryCode): string | null {
  if (digits.length < DOMESTIC_DIGIT_COUNT) return null;

  // A cell stored as a number has lost its plus sign, and `+0420` mixes both international prefixes.
  const phone = parsePhoneNumberFromString(digits.replace(/^\+?0{0,2}(?=42[01]\d{9}$)/, '+'), {
    defaultCountry: countryCode,
    extract: false,
  });
  // A Slovak mobile number in a Czech table would read as a Czech premium-rate number.
  if (!phone?.isValid() || phone.getType() === 'PREMIUM_RATE') return null;

  const isDomestic = DOMESTIC_CALLING_CODES.includes(phone.countryCallingCode);
  if (isDomestic && phone.nationalNumber.length !== DOMESTIC_DIGIT_COUNT) return null;
  return v.is(PhoneSchema, phone.number) ? phone.number : null;
}
