import path from 'node:path';

import {
  createTemporaryDirectory,
  createTemporaryFile,
  removeTemporaryDirectories,
} from '../../fixtures/files';
import { importFixture } from '../../fixtures/import-fixture';
import {
  createRpssAddress,
  createRpssFacility,
  createRpssForm,
  createRpssService,
  MUNICIPALITY_CODE_LIST,
} from '../../fixtures/rpss';

const OTHER_ADDRESS = createRpssAddress({ ulice: { nazev: 'Dubová' } });

afterAll(removeTemporaryDirectories);

function importService(overrides: Record<string, unknown> = {}) {
  const directory = createTemporaryDirectory({
    'rpss.json': JSON.stringify({ polozky: [createRpssService(overrides)] }),
    'obce.json': JSON.stringify(MUNICIPALITY_CODE_LIST),
  });
  return importFixture(path.join(directory, 'rpss.json'), 'rpss_json', 'CZ');
}

test('maps a service to a provider', async () => {
  const { providers } = await importService();

  expect(providers).toMatchObject([
    {
      id: 'cz-rpss-0000001',
      registryId: '0000001',
      types: ['respite'],
      name: 'Centrum Lípa',
      addressText: 'Lipová 12/3a, 280 02 Lipová Lhota',
      districtIds: ['CZ0204'],
      phones: ['+420200000001'],
      hours: 'Po–Pá 7:00–15:30',
      serviceForms: ['in_home'],
      targetGroups: ['seniors'],
      ageGroups: ['seniors'],
      capacity: null,
    },
  ]);
});

test('omits the names of staff', async () => {
  const { providers } = await importService();

  expect(JSON.stringify(providers)).not.toContain('Zaměstnaná');
});

test.each([
  { telefony: null },
  { telefony: [null] },
  { telefony: [{ telefon: '-' }] },
  { telefony: [{ telefon: '200 000 001', poznamka: 'FAX' }] },
])("uses the organisation's phone when the service has %j", async (overrides) => {
  const { providers } = await importService(overrides);

  expect(providers[0]?.phones).toEqual(['+420200000009']);
});

test('leaves out an ended service whose facility has no end date', async () => {
  const { providers } = await importService({ datumPoskytovaniDo: '2027-01-07' });

  expect(providers).toEqual([]);
});

test.each([{ utajenaAdresa: true }, { poskytujeDo: '2027-01-07' }])(
  'leaves out a facility with %j',
  async (overrides) => {
    const { providers } = await importService({
      zarizeni: [createRpssFacility({ adresa: OTHER_ADDRESS, ...overrides }), createRpssFacility()],
    });

    expect(providers[0]?.sites).toMatchObject([{ street: 'Lipová 12/3a' }]);
  },
);

test('does not reveal a confidential facility through the contact address', async () => {
  const result = await importService({
    zarizeni: [createRpssFacility({ adresa: OTHER_ADDRESS, utajenaAdresa: true })],
    kontaktniAdresy: [{ adresa: OTHER_ADDRESS }],
  });

  expect(JSON.stringify(result)).not.toContain('Dubová');
});

test('uses the contact address of a service whose facility has no address', async () => {
  const { providers } = await importService({
    zarizeni: [createRpssFacility({ adresa: null })],
    kontaktniAdresy: [{ adresa: OTHER_ADDRESS }],
  });

  expect(providers[0]?.sites).toMatchObject([{ name: 'Centrum Lípa', street: 'Dubová 12/3a' }]);
});

test('finds the district of a Praha facility through its municipality', async () => {
  const address = createRpssAddress({ obec: { id: 'Obec/2' }, okres: null });

  const { providers } = await importService({ zarizeni: [createRpssFacility({ adresa: address })] });

  expect(providers[0]?.districtIds).toEqual(['CZ0100']);
});

test('reports a municipality that obce.json lacks', async () => {
  const address = createRpssAddress({ obec: { id: 'Obec/3' } });

  const { problems } = await importService({
    zarizeni: [createRpssFacility({ adresa: address }), createRpssFacility()],
  });

  expect(problems[0]).toMatchObject({ value: 'Obec/3', reason: 'not a municipality of obce.json' });
});

test('reads a phone that has no note', async () => {
  const { providers } = await importService({ telefony: [{ telefon: 200000002 }] });

  expect(providers[0]?.phones).toEqual(['+420200000002']);
});

test.each([
  [26, 1],
  [9, 0],
])('counselling for target group %d gives %d providers', async (code, expected) => {
  const { providers } = await importService({
    druhSocialniSluzby: { id: 'DruhSocialniSluzby/1' },
    ciloveSkupiny: [{ cilovaSkupina: { id: `CilovaSkupinaOsoby/${code}` } }],
  });

  expect(providers).toHaveLength(expected);
});

test('counts beds as the capacity', async () => {
  const capacities = [{ pocet: 40, typ: { id: 'TypKapacitySocialniSluzby/luzka' } }];

  const { providers } = await importService({ formy: [createRpssForm('pob', { kapacity: capacities })] });

  expect(providers[0]?.capacity).toBe(40);
});

test('labels the hours of forms that differ', async () => {
  const { providers } = await importService({
    formy: [createRpssForm('amb'), createRpssForm('pob', { nepretrzitePoskytovani: true })],
  });

  expect(providers[0]?.hours).toBe('Ambulantní služba:\nPo–Pá 7:00–15:30\nPobytová služba:\nnepřetržitě');
});

test('reports the JSON path of an optional value that differs', async () => {
  const { problems } = await importService({ vekoveSkupiny: [{ vek: 7 }] });

  expect(problems[0]?.location).toMatch(/\$\.polozky\[0\]\.vekoveSkupiny\[0\]\.vekovaSkupina$/);
});

test.each([
  [{ identifikator: null }, '$.polozky[0].identifikator'],
  [{ datumPoskytovaniDo: 'loni' }, '$.polozky[0].datumPoskytovaniDo'],
  [{ zarizeni: [{ utajenaAdresa: 'ano' }] }, '$.polozky[0].zarizeni[0].utajenaAdresa'],
])('refuses %j with the JSON path', async (overrides, expected) => {
  await expect(importService(overrides)).rejects.toThrow(expected);
});

test('refuses a file without obce.json beside it', async () => {
  const filePath = createTemporaryFile('rpss.json', '{"polozky":[]}');

  await expect(importFixture(filePath, 'rpss_json', 'CZ')).rejects.toThrow('obce.json does not exist');
});
