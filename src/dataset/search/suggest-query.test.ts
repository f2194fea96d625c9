import { createDataset } from '@test/create-dataset';
import { createMunicipality } from '@test/create-municipality';
import { createProvider } from '@test/create-provider';

import { searchDataset } from './search-dataset';
import { findDistrict } from '../districts';

const dataset = createDataset({
  providers: [
    createProvider({ name: 'Charita Dub', types: ['home_care'] }),
    createProvider({ countryCode: 'SK' }),
  ],
  municipalities: [
    createMunicipality({ name: 'Velim' }),
    createMunicipality({ name: 'Lhota' }),
    createMunicipality({ name: 'Lhota', districtId: 'CZ0208' }),
  ],
});

function getSuggestion(query: string, districtId = 'CZ0204'): string | null {
  return searchDataset(dataset, findDistrict(dataset, districtId)!, query).suggestedQuery;
}

test.each([
  ['hospyc', 'hospic'],
  ['hsopic', 'hospic'],
  ['demnce', 'demence'],
  ['pecovatleksa', 'pečovatelská'],
  ['charyta Kolín', 'Charita Kolín'],
])('corrects "%s" to "%s"', (query, expected) => {
  expect(getSuggestion(query)).toBe(expected);
});

test.each(['hospic', 'hosp', 'xyzzy', 'Tachov'])('suggests nothing for "%s"', (query) => {
  expect(getSuggestion(query)).toBeNull();
});

test('does not correct a Czech town to a Slovak one', () => {
  expect(getSuggestion('Přerov', 'SK0417')).toBeNull();
});

test('suggests the district of a village without a provider', () => {
  expect(getSuggestion('pečovatelka Velim', 'CZ0100')).toBe('pečovatelka okres Kolín');
});

test('resolves a duplicate municipality name to the chosen district', () => {
  expect(getSuggestion('Lhota')).toBe('okres Kolín');
});

test('suggests nothing for a duplicate municipality name outside the chosen district', () => {
  expect(getSuggestion('Lhota', 'CZ0100')).toBeNull();
});
