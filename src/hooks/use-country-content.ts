import type { CountryContent } from '@/domain/content';

import { useDependencies } from './use-dependencies';
import { useUserData } from './use-user-data';

/** Articles, helplines and rates follow the chosen country, not the interface language. */
export function useCountryContent(): CountryContent {
  const countryCode = useUserData((state) => state.settings.countryCode);
  return useDependencies().dataset.content.countries[countryCode];
}
