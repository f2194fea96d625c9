import type { CountryCode } from '@/domain/country';

/** Kolín and Prešov. Their providers are written out, so that tests and screenshots can rely on them. */
export const FIXED_DISTRICT_IDS: Record<CountryCode, string> = { CZ: 'CZ0204', SK: 'SK0417' };

/** Each fixed district has one provider for each of these keys. */
export type FixedProviderKey =
  | 'complete'
  | 'many-phones'
  | 'children'
  | 'no-phone'
  | 'no-contact'
  | 'many-sites'
  | 'long-name'
  | 'stale'
  | 'ending'
  | 'same-name-1'
  | 'same-name-2'
  | 'same-name-3'
  | 'counselling'
  | 'support-group'
  | 'aid-rental'
  | 'home-health'
  | 'home-1'
  | 'home-2'
  | 'home-3'
  | 'dementia-home-1'
  | 'dementia-home-2';

export function getFixedProviderId(countryCode: CountryCode, key: FixedProviderKey): string {
  return formatSampleId(countryCode, key);
}

export function formatSampleId(countryCode: CountryCode, key: string): string {
  return `${countryCode}-sample-${key}`.toLowerCase();
}
