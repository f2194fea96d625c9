import { isCoverageComplete } from '@/dataset/coverage';
import type { DistrictSummary, Listing } from '@/domain/dataset';
import { selectNearbyArea } from '@/domain/district';
import { isValidPhoneNumber } from 'libphonenumber-js/max';

import { buildSampleDataset, generateSampleProviders } from './sample-dataset';
import { FIXED_DISTRICT_IDS, type FixedProviderKey, getFixedProviderId } from './sample-ids';

const dataset = buildSampleDataset();
const providers = generateSampleProviders();
const districts = [...dataset.directories.CZ.districts, ...dataset.directories.SK.districts];

function getDistrict(districtId: string): DistrictSummary {
  return districts.find(({ id }) => id === districtId)!;
}

test('is marked as a sample', () => {
  expect(dataset.isSample).toBe(true);
});

test('generates the same providers on every run', () => {
  expect(generateSampleProviders()).toEqual(providers);
});

test('gives every provider its own id', () => {
  expect(new Set(providers.map(({ id }) => id)).size).toBe(providers.length);
});

test.each(['home_care', 'senior_home', 'special_regime_home'] as const)(
  'lists %s in all 156 districts',
  (helpType) => {
    expect(districts.filter(({ providerCounts }) => providerCounts[helpType] > 0)).toHaveLength(156);
  },
);

test('has municipalities in all 156 districts', () => {
  expect(districts.filter(({ population }) => population > 0)).toHaveLength(156);
});

test('has no phone number that can be assigned', () => {
  const phones = providers.flatMap((provider) => provider.phones);

  expect(phones.filter((phone) => isValidPhoneNumber(phone))).toEqual([]);
});

test('uses only the reserved domain .example', () => {
  const addresses = providers.flatMap(({ email, otherEmails, web }) => [email, ...otherEmails, web]);

  expect(addresses.filter((address) => address?.endsWith('.example') === false)).toEqual([]);
});

test('uses only invented streets', () => {
  const addresses = providers.flatMap(({ sites }) => sites.map((site) => site.addressText));

  expect(addresses.filter((address) => !/Uká[zž]kov|Smyšlen|Vymyslen|P[řr]íkladná/.test(address))).toEqual(
    [],
  );
});

test('has respite for a child with autism in Brno', () => {
  expect(providers).toContainEqual(
    expect.objectContaining({ town: 'Brno', types: ['respite'], targetGroups: ['disability', 'autism'] }),
  );
});

describe.each([
  { countryCode: 'CZ', remoteDistrictId: 'CZ0711', postalCode: '28002' },
  { countryCode: 'SK', remoteDistrictId: 'SK0419', postalCode: '08001' },
] as const)('$countryCode', ({ countryCode, remoteDistrictId, postalCode }) => {
  const directory = dataset.directories[countryCode];
  const fixedDistrict = getDistrict(FIXED_DISTRICT_IDS[countryCode]);

  function getListing(key: FixedProviderKey): Listing {
    const providerId = getFixedProviderId(countryCode, key);
    return directory.listingsByDistrictId[fixedDistrict.id]!.find(
      ({ provider }) => provider.id === providerId,
    )!;
  }

  test('lists only the fixed providers in the fixed district', () => {
    expect(directory.listingsByDistrictId[fixedDistrict.id]).toHaveLength(21);
  });

  test('finds the fixed district by its postal code', () => {
    expect(directory.districtIdsByPostalCode[postalCode]).toEqual([fixedDistrict.id]);
  });

  test('has an empty list of a complete type', () => {
    expect(fixedDistrict.providerCounts.home_hospice).toBe(0);
    expect(isCoverageComplete(directory.country, 'home_hospice')).toBe(true);
  });

  test('has an empty list of an incomplete type', () => {
    expect(getDistrict(remoteDistrictId).providerCounts.support_group).toBe(0);
    expect(isCoverageComplete(directory.country, 'support_group')).toBe(false);
  });

  test('has a list that falls back to the region', () => {
    const area = selectNearbyArea(getDistrict(remoteDistrictId), directory.districts, 'home_hospice');

    expect(area.scope).toBe('region');
    expect(area.districts).not.toEqual([]);
  });

  test('has a row that only its street distinguishes', () => {
    expect(getListing('same-name-1')).toMatchObject({
      locationText: expect.stringMatching(/, .+ 1$/),
      isRegistryIdShown: false,
    });
  });

  test('has a row that only its registry identifier distinguishes', () => {
    expect(getListing('same-name-2').isRegistryIdShown).toBe(true);
  });

  test.each([
    ['long-name', 'name', 120],
    ['no-phone', 'phones', 0],
    ['many-phones', 'phones', 6],
    ['many-sites', 'sites', 6],
    ['many-sites', 'districtIds', 3],
    ['complete', 'types', 2],
  ] as const)('provider %s has %s of length %i', (key, field, expectedLength) => {
    expect(getListing(key).provider[field]).toHaveLength(expectedLength);
  });
});
