import type { ProviderFilter } from '@/domain/provider-filter';
import { createDataset } from '@test/create-dataset';
import { createProvider } from '@test/create-provider';

import { buildListItems, loadProviderItems } from './list-items';

const directory = createDataset({
  providers: [
    createProvider({ id: 'unspecified', name: 'Akát', organisation: 'Spolek Úsměv' }),
    createProvider({ id: 'children', name: 'Bříza', town: 'Český Brod', ageGroups: ['children'] }),
    createProvider({ id: 'shared', name: 'Cedr', ageGroups: ['seniors'], districtIds: ['CZ0204', 'CZ0208'] }),
    createProvider({ id: 'neighbour', name: 'Dub', ageGroups: ['seniors'], districtIds: ['CZ0208'] }),
  ],
}).directories.CZ;
const districts = directory.districts.filter(({ id }) => ['CZ0204', 'CZ0208'].includes(id));
const providerItems = loadProviderItems(directory, districts, 'respite');

function listKeys(criteria: {
  query?: string;
  filters?: ProviderFilter[];
  hasDistrictHeadings?: boolean;
}): string[] {
  const items = buildListItems(providerItems, {
    query: '',
    filters: [],
    hasDistrictHeadings: false,
    ...criteria,
  });
  return items.map(({ key }) => key);
}

test('lists a provider of two districts once', () => {
  expect(listKeys({})).toEqual(['unspecified', 'children', 'shared', 'neighbour']);
});

test.each(['BŘÍZA', 'briza', 'břiza', 'říz', 'cesky-brod', 'brod bříza'])('filters by "%s"', (query) => {
  expect(listKeys({ query })).toEqual(['children']);
});

test('filters by organisation', () => {
  expect(listKeys({ query: 'usmev' })).toEqual(['unspecified']);
});

test('requires every word', () => {
  expect(listKeys({ query: 'bříza cedr' })).toEqual([]);
});

test('lists the providers that a chip cannot rule out under a heading', () => {
  expect(listKeys({ filters: ['children'] })).toEqual(['children', 'unconfirmed_heading', 'unspecified']);
});

test('omits that heading where the text rules those providers out', () => {
  expect(listKeys({ filters: ['children'], query: 'bříza' })).toEqual(['children']);
});

test('puts a heading before each district', () => {
  expect(listKeys({ hasDistrictHeadings: true })).toEqual([
    'CZ0204',
    'unspecified',
    'children',
    'shared',
    'CZ0208',
    'neighbour',
  ]);
});

test('omits the heading of a district without a match', () => {
  expect(listKeys({ hasDistrictHeadings: true, query: 'dub' })).toEqual(['CZ0208', 'neighbour']);
});
