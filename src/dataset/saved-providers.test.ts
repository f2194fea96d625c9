import { createDataset } from '@test/create-dataset';
import { createProvider, createSite } from '@test/create-provider';

import { resolveSavedProvider } from './saved-providers';

const kolinSite = createSite();
const nymburkSite = createSite({ town: 'Nymburk', districtId: 'CZ0208' });
const savedCopy = createProvider({ id: 'saved', sites: [nymburkSite, kolinSite], capacity: 10 });
const dataset = createDataset({
  providers: [createProvider({ id: 'saved', sites: [kolinSite, nymburkSite], capacity: 20 })],
});

test('returns the current record', () => {
  expect(resolveSavedProvider(dataset, savedCopy)).toMatchObject({
    provider: { capacity: 20 },
    isDelisted: false,
  });
});

test('puts the saved site first', () => {
  expect(resolveSavedProvider(dataset, savedCopy).provider.town).toBe('Nymburk');
});

test('puts the site of an explicit district first', () => {
  expect(resolveSavedProvider(dataset, savedCopy, 'CZ0204').provider.town).toBe('Kolín');
});

test('finds a provider that moved to another district', () => {
  const outdatedCopy = createProvider({ id: 'saved', districtIds: ['CZ0100'] });

  expect(resolveSavedProvider(dataset, outdatedCopy).isDelisted).toBe(false);
});

test('returns the copy when only the other country has the id', () => {
  const slovakCopy = createProvider({ id: 'saved', countryCode: 'SK' });

  expect(resolveSavedProvider(dataset, slovakCopy)).toEqual({ provider: slovakCopy, isDelisted: true });
});
