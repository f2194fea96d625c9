import { createDataset } from '@test/create-dataset';
import { createMunicipality } from '@test/create-municipality';
import { createProvider, createSite } from '@test/create-provider';

import { searchLocations } from './location-search';

const directory = createDataset({
  municipalities: [
    createMunicipality({ name: 'Kolín', population: 33_000, postalCodes: ['28002'] }),
    createMunicipality({ name: 'Dubí', districtId: 'CZ0208', population: 200, postalCodes: ['28002'] }),
    createMunicipality({ name: 'Dubí', districtId: 'CZ0100', population: 8000, postalCodes: ['11000'] }),
    createMunicipality({ name: 'Zábrodí', population: 9000 }),
    createMunicipality({ name: 'Brodek', population: 500, postalCodes: ['28101'] }),
    createMunicipality({ name: 'Český Brod', population: 7000 }),
    createMunicipality({ name: 'Brod', population: 100 }),
  ],
  providers: [createProvider({ sites: [createSite({ districtId: 'CZ0100', postalCode: '16000' })] })],
}).directories.CZ;

function listDistrictNames(query: string): string[] {
  return searchLocations(directory, query).districts.map(({ name }) => name);
}

function listMunicipalities(query: string): string[] {
  return searchLocations(directory, query).municipalities.map(
    ({ name, district }) => `${name} (${district.name})`,
  );
}

describe('a name', () => {
  test('ranks exact, word prefix, substring, then by population', () => {
    expect(listMunicipalities('brod')).toEqual([
      'Brod (Kolín)',
      'Český Brod (Kolín)',
      'Brodek (Kolín)',
      'Zábrodí (Kolín)',
    ]);
  });

  test('ranks districts the same way', () => {
    expect(listDistrictNames('kol')).toEqual(['Kolín', 'Sokolov']);
  });

  test('lists a duplicate name once for each district', () => {
    expect(listMunicipalities('dubi')).toEqual(['Dubí (Praha)', 'Dubí (Nymburk)']);
  });

  test.each([
    ['case', 'FRÝDEK-MÍSTEK'],
    ['diacritics', 'frydek-mistek'],
    ['partly typed diacritics', 'frýdek-mistek'],
    ['hyphens', 'frýdek místek'],
    ['word order', 'místek frýdek'],
  ])('ignores %s', (_, query) => {
    expect(listDistrictNames(query)).toEqual(['Frýdek-Místek']);
  });

  test("ignores word order in a municipality's name", () => {
    expect(listMunicipalities('brod cesky')).toEqual(['Český Brod (Kolín)']);
  });

  test('ignores the number of a city part', () => {
    expect(listDistrictNames('Praha 6')[0]).toBe('Praha');
  });

  test('matches no similar town', () => {
    expect(listDistrictNames('Tachov')).toEqual(['Tachov']);
  });
});

describe('the result limit', () => {
  function searchMunicipalities(matchCount: number) {
    const municipalities = Array.from({ length: matchCount }, () => createMunicipality({ name: 'Lhota' }));
    return searchLocations(createDataset({ municipalities }).directories.CZ, 'lhota');
  }

  test.each([50, 51])('%i matches give 50 municipalities', (matchCount) => {
    expect(searchMunicipalities(matchCount).municipalities).toHaveLength(50);
  });

  test.each([
    [50, false],
    [51, true],
  ])('%i matches set hasMoreMunicipalities to %s', (matchCount, expected) => {
    expect(searchMunicipalities(matchCount).hasMoreMunicipalities).toBe(expected);
  });
});

describe('a postal code', () => {
  test.each(['28002', '280 02', '280 0', '280'])('"%s" lists every district that has it', (query) => {
    expect(listDistrictNames(query)).toEqual(['Kolín', 'Nymburk']);
  });

  test('falls back to its first three digits', () => {
    expect(listDistrictNames('281 99')).toEqual(['Kolín']);
  });

  test("is found in a provider's address", () => {
    expect(listDistrictNames('160 00')).toEqual(['Praha']);
  });

  test.each(['999 99', '280021'])('"%s" finds nothing', (query) => {
    expect(listDistrictNames(query)).toEqual([]);
  });

  test.each(['280 02 Dubí', 'Dubí 28002', 'Dubí, 280 02', '280 02 Dubí 2'])(
    'disambiguates the name in "%s"',
    (query) => {
      expect(listMunicipalities(query)).toEqual(['Dubí (Nymburk)']);
    },
  );

  test('is used alone when the town in the query is unknown', () => {
    expect(listDistrictNames('160 00 Dejvice')).toEqual(['Praha']);
  });

  test('is ignored when only the town in the query is known', () => {
    expect(listDistrictNames('999 99 Kolín')).toEqual(['Kolín']);
  });
});
