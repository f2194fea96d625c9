import type { CountryCode } from '@/domain/country';

import { type Address, createSamplePhone, type ProviderTemplate } from './create-sample-provider';
import { FIXED_TEXTS } from './fixed-texts';
import { AUDIENCES } from './help-type-profiles';
import { FIXED_TOWNS } from './municipalities';
import type { FixedProviderKey } from './sample-ids';
import { VOCABULARIES } from './vocabulary';
import type { Municipality } from '../../pipeline/municipality';

type TemplateFields = Omit<ProviderTemplate, 'key' | 'name' | 'addresses'>;

const SERVED_NEIGHBOUR_IDS: Record<CountryCode, string[]> = {
  CZ: ['CZ0205', 'CZ0208'],
  SK: ['SK0411', 'SK0418'],
};

const HOME_CARE: TemplateFields = { types: ['home_care'], serviceForms: ['in_home'], ...AUDIENCES.seniors };
const ASSISTANCE: TemplateFields = {
  types: ['personal_assistance'],
  serviceForms: ['in_home'],
  ...AUDIENCES.disability,
};
const SENIOR_HOME: TemplateFields = {
  types: ['senior_home'],
  serviceForms: ['residential'],
  ...AUDIENCES.seniors,
};
const DEMENTIA_HOME: TemplateFields = {
  ...SENIOR_HOME,
  types: ['special_regime_home'],
  ...AUDIENCES.dementia,
};

/** Returns the providers of Kolín or Prešov. The two sets differ only in their text and addresses. */
export function listFixedProviderTemplates(countryCode: CountryCode): ProviderTemplate[] {
  const { seat, town, smallTown, village } = FIXED_TOWNS[countryCode];
  const { streets } = VOCABULARIES[countryCode];
  const switchboardPhone = createSamplePhone(countryCode, 800_100);
  const directPhones = [1, 2, 3, 4, 5].map((offset) => createSamplePhone(countryCode, 800_100 + offset));

  function createAddress(municipality: Municipality, houseNumber: number): Address {
    return { street: `${streets[houseNumber % streets.length]} ${houseNumber}`, municipality };
  }

  function createTemplate(
    key: FixedProviderKey,
    addresses: Address[],
    fields: TemplateFields,
  ): ProviderTemplate {
    return { key, addresses, ...fields, ...FIXED_TEXTS[countryCode][key] };
  }

  return [
    createTemplate('complete', [createAddress(seat, 10)], {
      types: ['respite', 'day_centre'],
      serviceForms: ['in_home', 'outpatient'],
      ...AUDIENCES.dementia,
    }),
    createTemplate('many-phones', [createAddress(town, 7)], {
      types: ['respite'],
      serviceForms: ['residential'],
      capacity: 8,
      phones: [switchboardPhone, ...directPhones],
      phoneExtensions: { [switchboardPhone]: '214' },
      ...AUDIENCES.seniors,
    }),
    createTemplate('children', [createAddress(smallTown, 21)], {
      types: ['respite', 'personal_assistance'],
      serviceForms: ['in_home'],
      ...AUDIENCES.children,
    }),
    createTemplate('no-phone', [createAddress(village, 2)], { types: ['respite'], phones: [] }),
    createTemplate('no-contact', [createAddress(village, 16)], {
      types: ['home_care'],
      registryId: null,
      phones: [],
      email: null,
      web: null,
    }),
    createTemplate(
      'many-sites',
      [seat, seat, town, town, smallTown, village].map((municipality, index) =>
        createAddress(municipality, 30 + index),
      ),
      { ...HOME_CARE, servedDistrictIds: SERVED_NEIGHBOUR_IDS[countryCode] },
    ),
    createTemplate('long-name', [createAddress(seat, 44)], {
      ...ASSISTANCE,
      types: ['personal_assistance', 'home_care', 'day_centre'],
    }),
    createTemplate('stale', [createAddress(town, 12)], { types: ['aid_rental'], updatedAt: '2025-03-17' }),
    createTemplate('ending', [createAddress(town, 5)], { ...ASSISTANCE, endDate: '2027-06-30' }),
    createTemplate('same-name-1', [createAddress(seat, 1)], HOME_CARE),
    createTemplate('same-name-2', [createAddress(seat, 25)], HOME_CARE),
    createTemplate('same-name-3', [createAddress(seat, 25)], HOME_CARE),
    createTemplate('counselling', [createAddress(seat, 3)], {
      types: ['carer_counselling'],
      serviceForms: ['outpatient'],
      ...AUDIENCES.carers,
    }),
    createTemplate('support-group', [createAddress(seat, 8)], {
      types: ['support_group'],
      registryId: null,
      ...AUDIENCES.carers,
    }),
    createTemplate('aid-rental', [createAddress(seat, 17)], { types: ['aid_rental'], registryId: null }),
    createTemplate('home-health', [createAddress(seat, 26)], {
      types: ['home_health'],
      serviceForms: ['in_home'],
    }),
    createTemplate('home-1', [createAddress(smallTown, 15)], { ...SENIOR_HOME, capacity: 84 }),
    createTemplate('home-2', [createAddress(town, 7)], { ...SENIOR_HOME, capacity: 42 }),
    createTemplate('home-3', [createAddress(seat, 52)], { ...SENIOR_HOME, capacity: 120 }),
    createTemplate('dementia-home-1', [createAddress(seat, 61)], { ...DEMENTIA_HOME, capacity: 36 }),
    createTemplate('dementia-home-2', [createAddress(village, 9)], { ...DEMENTIA_HOME, capacity: 24 }),
  ];
}
