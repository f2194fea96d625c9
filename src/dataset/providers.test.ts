import { createDataset } from '@test/create-dataset';
import { createProvider, createSite } from '@test/create-provider';

import { findProvider, getListings } from './providers';

const twoSiteProvider = createProvider({
  sites: [createSite(), createSite({ name: 'Pobočka Dub', town: 'Nymburk', districtId: 'CZ0208' })],
});
const directory = createDataset({
  providers: [
    twoSiteProvider,
    createProvider({ name: 'Chrpa', types: ['day_centre'] }),
    createProvider({ name: 'Hvězda', types: ['home_care', 'day_centre'] }),
  ],
}).directories.CZ;

test('lists the providers of one help type in Czech order', () => {
  const listings = getListings(directory, 'CZ0204', 'day_centre');

  expect(listings.map(({ provider }) => provider.name)).toEqual(['Hvězda', 'Chrpa']);
});

test('lists nothing for an unknown district', () => {
  expect(getListings(directory, 'CZ9999', 'respite')).toEqual([]);
});

test('puts the site of the preferred district first', () => {
  expect(findProvider(directory, twoSiteProvider.id, 'CZ0208')?.town).toBe('Nymburk');
});

test.each([undefined, 'CZ0100', 'CZ9999', 'constructor'])(
  'keeps the site order for the district %s',
  (districtId) => {
    expect(findProvider(directory, twoSiteProvider.id, districtId)?.town).toBe('Kolín');
  },
);

test.each(['cz-unknown', '', 'constructor', '__proto__'])(
  'finds no provider with the id "%s"',
  (providerId) => {
    expect(findProvider(directory, providerId)).toBeUndefined();
  },
);
