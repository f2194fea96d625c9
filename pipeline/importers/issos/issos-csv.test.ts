import { createTemporaryFile, removeTemporaryDirectories } from '../../fixtures/files';
import { importFixture } from '../../fixtures/import-fixture';
import { createIssosCsv, type IssosRow } from '../../fixtures/issos';

const IN_HOME_ROW = {
  Druh: 'opatrovateľská služba',
  Forma: 'terénna',
  'Kraj poskytovania': '-',
  'Okres poskytovania': '-',
  'Obec poskytovania': '-',
};

afterAll(removeTemporaryDirectories);

function importRows(...rows: IssosRow[]) {
  return importFixture(createTemporaryFile('issos.csv', createIssosCsv(rows)), 'issos_csv', 'SK');
}

test('maps a home to a provider', async () => {
  const { providers } = await importRows({});

  expect(providers).toMatchObject([
    {
      id: 'sk-issos-1',
      registryId: '1',
      types: ['senior_home'],
      name: 'Dom Pod Gaštanom, n. o.',
      addressText: 'Gaštanová 3, 080 01 Gaštanovce',
      districtIds: ['SK0417'],
      phones: ['+421220000001'],
      email: 'gastan@example.org',
      serviceForms: ['residential'],
      capacity: 40,
      waitingNote: 'Počet čakateľov k 1. 12. 2026: 12',
    },
  ]);
});

test.each(['', '-', '—'])("uses the organisation's phone when the service's is %j", async (phone) => {
  const { providers } = await importRows({ Telefón: phone });

  expect(providers[0]?.phones).toEqual(['+421220000009']);
});

test('omits the names of staff', async () => {
  const { providers } = await importRows({});

  expect(JSON.stringify(providers)).not.toContain('Zamestnaná');
});

test.each<[IssosRow, string[]]>([
  [{ Druh: 'Zariadenie opatrovateľskej služby' }, ['respite']],
  [{ Druh: 'špecializované zariadenie', Forma: 'ambulantná' }, ['day_centre']],
  [{ Druh: 'špecializované zariadenie', Forma: 'pobytová - týždenná' }, ['special_regime_home']],
  [
    { Druh: 'sociálne poradenstvo - základné', 'Cieľová skupina': 'osoby s ťažkým zdravotným postihnutím' },
    ['carer_counselling'],
  ],
  [{ Druh: 'sociálne poradenstvo - základné', 'Cieľová skupina': 'ľudia bez domova' }, []],
])('gives %j the help types %j', async (row, expected) => {
  const { providers } = await importRows(row);

  expect(providers.flatMap((provider) => provider.types)).toEqual(expected);
});

test('lists the service type of each unmapped row', async () => {
  const { unmappedTypes } = await importRows({ Druh: 'útulok' });

  expect(unmappedTypes).toEqual(['útulok']);
});

test('leaves out an ended service', async () => {
  const { providers } = await importRows({ 'Poskytovaná do': '7.1.2027' });

  expect(providers).toEqual([]);
});

test("does not count an outpatient service's capacity as beds", async () => {
  const { providers } = await importRows({ Druh: 'denný stacionár', Forma: 'ambulantná' });

  expect(providers[0]?.capacity).toBeNull();
});

test.each([
  ['Gaštanová 3', 'Gaštanová 3, Gaštanovce'],
  ['Gaštanová 3 08001 Gaštanovce', 'Gaštanová 3, 080 01 Gaštanovce'],
  ['Gaštanová 20419, Gaštanovce', 'Gaštanová 20419, Gaštanovce'],
])('parses the address %s', async (address, expected) => {
  const { providers } = await importRows({ 'Adresa poskytovania': address });

  expect(providers[0]?.addressText).toBe(expected);
});

test.each([
  ['Slovensko', 79],
  ['Bratislavský kraj', 8],
  ['Košice', 4],
  ['okres Prešov, Sabinov', 2],
])('lists a service for the territory %s in %d districts', async (territory, expected) => {
  const { providers } = await importRows({ ...IN_HOME_ROW, 'Adresa poskytovania': `územie: ${territory}` });

  expect(providers[0]?.districtIds).toHaveLength(expected);
});

test("finds the district of a territory's municipality in another row", async () => {
  const { providers } = await importRows(
    { ...IN_HOME_ROW, 'Adresa poskytovania': 'územie: Gaštanovce' },
    { ID: '2' },
  );

  expect(providers[0]).toMatchObject({ id: 'sk-issos-1', town: 'Gaštanovce', districtIds: ['SK0417'] });
});

test('reports an unknown territory', async () => {
  const { problems } = await importRows(
    { ...IN_HOME_ROW, 'Adresa poskytovania': 'územie: Atlantída' },
    { ID: '2' },
  );

  expect(problems).toMatchObject([{ value: 'Atlantída' }]);
});
