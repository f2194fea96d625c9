import type { CountryCode } from '@/domain/country';
import type { District } from '@/domain/district';

import { parseDate } from './date';
import { createDistrictParser } from './district';
import { parseEmail, splitEmails } from './email';
import type { FieldRule } from './field-reader';
import { normalizeHours } from './hours';
import { normalizeName } from './name';
import { parsePhones, type Phone, splitPhones } from './phone';
import { parseCount, parseKey, parsePostalCode, parseProviderId } from './scalars';
import { normalizeCommas } from './text';
import { parseWebUrl, splitWebUrls } from './web-url';

const NO_TEXT_REASON = 'no readable text';

export const TEXT_RULE: FieldRule<string> = {
  parse: (text) => normalizeCommas(text) || null,
  reason: NO_TEXT_REASON,
};
export const NAME_RULE: FieldRule<string> = {
  parse: memoizeParser((text) => normalizeName(text) || null),
  reason: NO_TEXT_REASON,
};
export const HOURS_RULE: FieldRule<string> = {
  split: (text) => [text],
  parse: memoizeParser((text) => normalizeHours(text) || null),
  reason: NO_TEXT_REASON,
};
export const ID_RULE: FieldRule<string> = {
  parse: parseProviderId,
  reason: 'an id holds only letters, digits, hyphens, dots and underscores',
};
export const DATE_RULE: FieldRule<string> = {
  parse: memoizeParser(parseDate),
  reason: 'not an unambiguous date; write it as 8. 1. 2027 or 2027-01-08',
};
export const COUNT_RULE: FieldRule<number> = { parse: parseCount, reason: 'not a whole number' };
export const EMAIL_RULE: FieldRule<string> = {
  split: splitEmails,
  parse: memoizeParser(parseEmail),
  reason: 'not a valid e-mail address',
};
export const WEB_RULE: FieldRule<string> = {
  split: splitWebUrls,
  parse: memoizeParser(parseWebUrl),
  reason: 'not a valid web address',
};

export function createKeyRule<Key extends string>(keys: readonly Key[]): FieldRule<Key> {
  return { parse: memoizeParser((text) => parseKey(text, keys)), reason: `not one of ${keys.join(', ')}` };
}

export type CountryRules = {
  district: FieldRule<string>;
  postalCode: FieldRule<string>;
  phones: FieldRule<Phone[]>;
};

export function createCountryRules(countryCode: CountryCode, districts: District[]): CountryRules {
  return {
    district: {
      parse: memoizeParser(createDistrictParser(districts)),
      reason: `not a district of ${countryCode}`,
    },
    postalCode: { parse: (text) => parsePostalCode(text, countryCode), reason: 'not a postal code' },
    phones: {
      split: splitPhones,
      parse: memoizeParser((text) => parsePhones(text, countryCode)),
      reason: 'not a valid phone number',
    },
  };
}

/** Each site of a provider repeats its contacts and hours, which are the slowest values to parse. */
function memoizeParser<T>(parse: FieldRule<T>['parse']): FieldRule<T>['parse'] {
  const resultsByText = new Map<string, T | null>();
  return (text) => {
    const result = resultsByText.get(text) ?? parse(text);
    resultsByText.set(text, result);
    return result;
  };
}
