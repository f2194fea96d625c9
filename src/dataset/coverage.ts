import type { CountryCode } from '@/domain/country';
import type { Country } from '@/domain/dataset';
import type { HelpType } from '@/domain/help-type';

const REGISTRY_URLS = {
  CZ: { social: 'https://www.mpsv.cz/registr-poskytovatelu-sluzeb', health: 'https://nrpzs.uzis.cz' },
  SK: { social: 'https://sos.mpsvr.gov.sk/pm/poskytovatel-sos', health: 'https://www.e-vuc.sk' },
};

export function isCoverageComplete(country: Country, helpType: HelpType): boolean {
  return country.sources.some((source) => source.completeHelpTypes.includes(helpType));
}

/** Returns the public search page of the official registry, or null where `helpType` is not registered. */
export function getRegistryUrl(countryCode: CountryCode, helpType: HelpType): string | null {
  if (helpType === 'support_group' || (helpType === 'aid_rental' && countryCode === 'CZ')) return null;

  const isHealthService = helpType === 'home_health' || helpType === 'home_hospice';
  return REGISTRY_URLS[countryCode][isHealthService ? 'health' : 'social'];
}
