export const COUNTRY_CODES = ['CZ', 'SK'] as const;
export type CountryCode = (typeof COUNTRY_CODES)[number];

export const LANGUAGES = ['cs', 'sk'] as const;
export type Language = (typeof LANGUAGES)[number];

/** The language of a country's providers and articles. The interface language is a separate setting. */
export const COUNTRY_LANGUAGES: Record<CountryCode, Language> = { CZ: 'cs', SK: 'sk' };

export const COUNTRY_LOCALES: Record<CountryCode, string> = { CZ: 'cs-CZ', SK: 'sk-SK' };

export function getOtherCountryCode(countryCode: CountryCode): CountryCode {
  return countryCode === 'CZ' ? 'SK' : 'CZ';
}
