import { createDataset } from '@test/create-dataset';
import { createProvider } from '@test/create-provider';

import { searchDataset } from './search-dataset';
import { findDistrict } from '../districts';

const village = { name: 'Velim', districtId: 'CZ0204', population: 100, postalCodes: [] };
const dataset = createDataset({
  providers: [
    createProvider({ name: 'Charita Dub', types: ['home_care'] }),
    createProvider({ countryCode: 'SK' }),
  ],
  municipalities: [
    village,
    { ...village, name: 'Lhota' },
    { ...village, name: 'Lhota', districtId: 'CZ0208' },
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

test('prefers the namesake in the chosen district', () => {
  expect(getSuggestion('Lhota')).toBe('okres Kolín');
});

test('does not guess among namesakes elsewhere', () => {
  expect(getSuggestion('Lhota', 'CZ0100')).toBeNull();
});
