import { createDataset } from '@test/create-dataset';
import { createProvider, createSite } from '@test/create-provider';

import { searchLocations } from './location-search';

function createMunicipality(name: string, districtId: string, population: number, ...postalCodes: string[]) {
  return { name, districtId, population, postalCodes };
}

const directory = createDataset({
  municipalities: [
    createMunicipality('Kolín', 'CZ0204', 33_000, '28002'),
    createMunicipality('Dubí', 'CZ0208', 200, '28002'),
    createMunicipality('Dubí', 'CZ0100', 8000, '11000'),
    createMunicipality('Zábrodí', 'CZ0204', 9000),
    createMunicipality('Brodek', 'CZ0204', 500, '28101'),
    createMunicipality('Český Brod', 'CZ0204', 7000),
    createMunicipality('Brod', 'CZ0204', 100),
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

  test('gives each namesake its own district', () => {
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

  test.each([
    [50, false],
    [51, true],
  ])('says whether %i matches are more than it lists', (length, expected) => {
    const municipalities = Array.from({ length }, () => createMunicipality('Lhota', 'CZ0204', 100));

    const matches = searchLocations(createDataset({ municipalities }).directories.CZ, 'lhota');

    expect([matches.municipalities.length, matches.hasMoreMunicipalities]).toEqual([50, expected]);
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
    'selects the namesake in "%s"',
    (query) => {
      expect(listMunicipalities(query)).toEqual(['Dubí (Nymburk)']);
    },
  );

  test('decides where the town beside it is unknown', () => {
    expect(listDistrictNames('160 00 Dejvice')).toEqual(['Praha']);
  });

  test('is ignored beside a town where it is unknown', () => {
    expect(listDistrictNames('999 99 Kolín')).toEqual(['Kolín']);
  });
});
