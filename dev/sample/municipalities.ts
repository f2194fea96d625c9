import type { CountryCode } from '@/domain/country';
import type { District } from '@/domain/district';
import type { Random } from 'random-js';

import { FIXED_DISTRICT_IDS } from './sample-ids';
import { VOCABULARIES } from './vocabulary';
import type { Municipality } from '../../pipeline/municipality';

const VILLAGES_PER_DISTRICT = 3;
/** The districts around a city, which have no seat of their own. */
const SUBURBAN_SUFFIX = /-\s?(východ|západ|jih|sever|venkov|okolie)$/;
const URBAN_SUFFIX = /(-město| [IV]+)$/;

type FixedTowns = Record<'seat' | 'town' | 'smallTown' | 'village', Municipality>;

/** Real places with rounded populations, except for the invented villages. */
export const FIXED_TOWNS: Record<CountryCode, FixedTowns> = {
  CZ: {
    seat: { name: 'Kolín', districtId: 'CZ0204', population: 33_000, postalCodes: ['28002'] },
    town: { name: 'Český Brod', districtId: 'CZ0204', population: 7000, postalCodes: ['28201'] },
    smallTown: { name: 'Kouřim', districtId: 'CZ0204', population: 2000, postalCodes: ['28161'] },
    village: { name: 'Ukázková Lhota', districtId: 'CZ0204', population: 300, postalCodes: ['28002'] },
  },
  SK: {
    seat: { name: 'Prešov', districtId: 'SK0417', population: 82_000, postalCodes: ['08001'] },
    town: { name: 'Veľký Šariš', districtId: 'SK0417', population: 7000, postalCodes: ['08221'] },
    smallTown: { name: 'Kapušany', districtId: 'SK0417', population: 2000, postalCodes: ['08212'] },
    village: { name: 'Ukážková Lehota', districtId: 'SK0417', population: 300, postalCodes: ['08001'] },
  },
};

/** Returns each district's seat, then its invented villages. */
export function generateMunicipalities(
  countryCode: CountryCode,
  districts: District[],
  random: Random,
): Municipality[] {
  const { villagePrefixes, villageSuffixes } = VOCABULARIES[countryCode];
  const unusedVillageNames = random.shuffle(
    villagePrefixes.flatMap((prefix) => villageSuffixes.map((suffix) => `${prefix} ${suffix}`)),
  );

  return districts.flatMap((district, districtIndex) => {
    if (district.id === FIXED_DISTRICT_IDS[countryCode]) return Object.values(FIXED_TOWNS[countryCode]);

    const seat = {
      name: district.name.replace(URBAN_SUFFIX, ''),
      population: random.integer(10_000, 60_000),
    };
    const villages = unusedVillageNames
      .splice(0, VILLAGES_PER_DISTRICT)
      .map((name) => ({ name, population: random.integer(200, 3000) }));
    const municipalities = SUBURBAN_SUFFIX.test(district.name) ? villages : [seat, ...villages];

    return municipalities.map((municipality, index) => ({
      ...municipality,
      districtId: district.id,
      // No real postal code of either country starts with 00.
      postalCodes: [`${districtIndex + 10}${index}`.padStart(5, '0')],
    }));
  });
}
