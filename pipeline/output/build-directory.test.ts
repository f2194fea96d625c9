import type { DataSource } from '@/domain/data-source';
import type { Provider } from '@/domain/provider';
import { createProvider, createSite } from '@test/create-provider';

import { createCountryContext } from '../country-context';
import { buildDirectory, type DirectoryInput } from './build-directory';

const KOLIN_ID = 'CZ0204';
const KUTNA_HORA_ID = 'CZ0205';
const NYMBURK_ID = 'CZ0208';
const SOURCE: DataSource = {
  id: 'test',
  title: 'Test',
  publisher: 'Test',
  url: null,
  licence: null,
  dataDate: '2026-12-31',
  completeHelpTypes: [],
};
const context = createCountryContext('CZ');

function createDirectory(overrides: Partial<DirectoryInput>) {
  return buildDirectory({ ...context, providers: [], municipalities: [], sources: [SOURCE], ...overrides });
}

function createListings(...overrides: Partial<Provider>[]) {
  return createDirectory({ providers: overrides.map(createProvider) }).listingsByDistrictId[KOLIN_ID] ?? [];
}

test('takes the version from the newest source', () => {
  const { country } = createDirectory({ sources: [SOURCE, { ...SOURCE, dataDate: '2021-06-06' }] });

  expect(country.datasetVersion).toBe('2026.12');
});

test.each([
  [['Hodonín', 'Cheb', 'Jičín']],
  [['Svitavy', 'Šumperk']],
  [['Praha 2', 'Praha 10']],
  [['Buk', '„Dub“', 'Lípa']],
])('sorts names as %j', (names) => {
  const listings = createListings(...names.toReversed().map((name) => ({ name })));

  expect(listings.map(({ provider }) => provider.name)).toEqual(names);
});

test('names a listing after its site in the district', () => {
  const sites = [createSite({ name: 'Centrum Dub', town: 'Nymburk', districtId: NYMBURK_ID }), createSite()];

  expect(createListings({ sites })[0]?.provider).toMatchObject({
    name: 'Centrum Lípa',
    sites: [{ town: 'Kolín' }, { town: 'Nymburk' }],
  });
});

test('adds the street to rows that would look the same', () => {
  expect(createListings({}, { sites: [createSite({ street: 'Dubová 1' })] })).toMatchObject([
    { locationText: 'Kolín, Dubová 1', isRegistryIdShown: false },
    { locationText: 'Kolín, Lipová 12', isRegistryIdShown: false },
  ]);
});

test('adds the street in a city with many rows', () => {
  const providers = Array.from({ length: 40 }, (_, index) => ({ name: `Centrum ${index}` }));

  expect(createListings(...providers)[0]?.locationText).toBe('Kolín, Lipová 12');
});

test('shows the registry id on rows that share the street too', () => {
  const listings = createListings({ registryId: '1' }, { registryId: '2', name: 'CENTRUMLÍPA' });

  expect(listings.map((listing) => listing.isRegistryIdShown)).toEqual([true, true]);
});

test('adds nothing to equal rows of different lists', () => {
  const listings = createListings({ types: ['respite'] }, { types: ['home_care'] });

  expect(listings.map((listing) => listing.locationText)).toEqual(['Kolín', 'Kolín']);
});

test('leaves the sites of other districts out of the search key', () => {
  const sites = [
    createSite(),
    createSite({ name: 'Dub', town: 'Velim' }),
    createSite({ town: 'Nymburk', districtId: NYMBURK_ID }),
  ];

  const [listing] = createListings({ sites, organisation: 'Spolek Lípa', registryId: '007' });

  expect(listing?.searchKey).toBe('centrum lipa spolek kolin lipova 12 dub velim 007');
});

test('counts a provider of two neighbouring districts once', () => {
  const { districts } = createDirectory({
    providers: [createProvider({ districtIds: [KUTNA_HORA_ID, NYMBURK_ID] })],
  });

  expect(districts.find(({ id }) => id === KOLIN_ID)?.nearbyCounts.respite).toBe(1);
});

test('lists the most populous municipality first', () => {
  const village = { name: 'Dubí', districtId: KOLIN_ID, population: 100, postalCodes: [] };

  const { municipalities } = createDirectory({
    municipalities: [village, { ...village, name: 'Lípa', population: 900 }],
  });

  expect(municipalities.values).toMatch(/Lípa\n.*Dubí\n$/);
});

test("adds providers' postal codes to the municipalities'", () => {
  const { districtIdsByPostalCode } = createDirectory({
    municipalities: [{ name: 'Dubí', districtId: NYMBURK_ID, population: 100, postalCodes: ['28002'] }],
    providers: [createProvider()],
  });

  expect(districtIdsByPostalCode).toEqual({ 28002: ['CZ0208', 'CZ0204'] });
});
