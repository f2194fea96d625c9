import type { CountryCode } from '@/domain/country';
import { toIsoDate } from '@/domain/date';
import type { District } from '@/domain/district';

import { readDistricts } from './districts';

export type CountryContext = {
  countryCode: CountryCode;
  /** The districts of `countryCode` only. */
  districts: District[];
  /** ISO date. A registration that ended before it is left out. */
  today: string;
};

export function createCountryContext(countryCode: CountryCode): CountryContext {
  return {
    countryCode,
    districts: readDistricts().filter((district) => district.countryCode === countryCode),
    today: toIsoDate(new Date()),
  };
}
