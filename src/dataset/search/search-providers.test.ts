import type { Provider } from '@/domain/provider';
import { createDataset } from '@test/create-dataset';
import { createMunicipality } from '@test/create-municipality';
import { createProvider, createSite } from '@test/create-provider';

import { searchDataset } from './search-dataset';
import { loadIndexedListing } from './search-providers';
import { findDistrict } from '../districts';

const KOLIN = 'CZ0204';
const NYMBURK = 'CZ0208';
const KLADNO = 'CZ0203';
const TACHOV = 'CZ0327';
const NACHOD = 'CZ0523';
const BRNO = 'CZ0642';

/** Returns "area/provider id" for each result of a search from Kolín. */
function listResults(query: string, providers: Partial<Provider>[]): string[] {
  const dataset = createDataset({
    providers: providers.map(createProvider),
    municipalities: [createMunicipality({ name: 'Slaný', districtId: KLADNO })],
  });
  const { groups } = searchDataset(dataset, findDistrict(dataset, KOLIN)!, query);
  return groups
    .filter((group) => 'entryIndexes' in group)
    .flatMap(({ id, entryIndexes }) =>
      entryIndexes.map(
        (index) => `${id}/${loadIndexedListing(dataset.directories.CZ, index).listing.provider.id}`,
      ),
    );
}

test('lists the district, its neighbours, then the rest of the country by distance', () => {
  const results = listResults('lípa', [
    { id: 'tachov', districtIds: [TACHOV] },
    { id: 'nachod', districtIds: [NACHOD] },
    { id: 'nymburk', districtIds: [NYMBURK] },
    { id: 'kolin' },
  ]);

  expect(results).toEqual(['district/kolin', 'neighbours/nymburk', 'country/nachod', 'country/tachov']);
});

test('lists a provider of several districts once, in the nearest', () => {
  expect(listResults('lípa', [{ id: 'a', districtIds: [BRNO, NYMBURK, TACHOV] }])).toEqual(['neighbours/a']);
});

test('ranks a name above an organisation', () => {
  const results = listResults('charita', [
    { id: 'organisation', name: 'Akát', organisation: 'Charita Dub' },
    { id: 'name', name: 'Zelená charita' },
  ]);

  expect(results).toEqual(['district/name', 'district/organisation']);
});

test('ranks a town above a name that mentions it', () => {
  const results = listResults('brno', [
    { id: 'name', name: 'Charita Brno', districtIds: [KLADNO] },
    { id: 'town', town: 'Brno', districtIds: [BRNO] },
  ]);

  expect(results).toEqual(['country/town', 'country/name']);
});

test.each(['domov důchodců brno', 'domovy důchodců v Brně', 'brn domov duch'])(
  '"%s" finds homes in Brno',
  (query) => {
    const results = listResults(query, [
      { id: 'home', types: ['senior_home'], town: 'Brno', districtIds: [BRNO] },
      { id: 'other-type', town: 'Brno', districtIds: [BRNO] },
      { id: 'other-town', types: ['senior_home'] },
    ]);

    expect(results).toEqual(['country/home']);
  },
);

test.each<[string, Partial<Provider>]>([
  ['autismus', { targetGroups: ['autism'] }],
  ['1234567', { registryId: '1234567' }],
  ['281 01', { sites: [createSite({ postalCode: '28101' })] }],
])('finds a provider by "%s"', (query, overrides) => {
  expect(listResults(query, [{ id: 'a', ...overrides }, { id: 'b' }])).toEqual(['district/a']);
});

test('matches no house number', () => {
  expect(listResults('155', [{ sites: [createSite({ street: 'Lipová 155' })] }])).toEqual([]);
});

test.each([
  ['Tachov', 'Náchod'],
  ['Tachov', 'Tachlovice'],
  ['Kolín', 'Kolinec'],
  ['Most', 'Kněžmost'],
  ['Slaný', 'Slaná'],
])('%s does not match %s', (query, town) => {
  expect(listResults(query, [{ town, districtIds: [NACHOD] }])).toEqual([]);
});
