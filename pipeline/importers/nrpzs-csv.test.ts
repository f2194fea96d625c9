import { createTemporaryFile, removeTemporaryDirectories } from '../fixtures/files';
import { importFixture } from '../fixtures/import-fixture';
import { createNrpzsCsv } from '../fixtures/nrpzs';

afterAll(removeTemporaryDirectories);

function importText(text: string) {
  return importFixture(createTemporaryFile('nrpzs.csv', text), 'nrpzs_csv', 'CZ');
}

test('maps a home health agency to a provider', async () => {
  const { providers } = await importText(createNrpzsCsv([{}]));

  expect(providers).toMatchObject([
    {
      id: 'cz-nrpzs-1',
      registryId: '1',
      types: ['home_health'],
      name: 'Domácí péče Lípa',
      addressText: 'Lipová 12/3, 280 02 Lipová Lhota',
      districtIds: ['CZ0204'],
      phones: ['+420200000002'],
      email: 'pece@example.org',
      web: 'https://pece.example.org',
      updatedAt: '2026-12-01',
    },
  ]);
});

test.each<[Record<string, string>, string[]]>([
  [{ ZZ_obor_pece: 'Všeobecná sestra, paliativní medicína' }, ['home_health', 'home_hospice']],
  [{ ZZ_nazev: 'HOSPIC Lípa' }, ['home_health', 'home_hospice']],
  [{ ZZ_druh_kod: '180', ZZ_nazev: 'Mobilní hospic Lípa' }, ['home_hospice']],
  [
    { ZZ_druh_kod: '180', ZZ_nazev: 'Hospic Lípa', ZZ_forma_pece: 'péče ve vlastním soc. prostředí' },
    ['home_hospice'],
  ],
  [{ ZZ_druh_kod: '180', ZZ_nazev: 'Hospic Lípa' }, []],
  [{ ZZ_druh_kod: '101', ZZ_obor_pece: 'paliativní medicína' }, []],
])('gives %j the help types %j', async (row, expected) => {
  const { providers } = await importText(createNrpzsCsv([row]));

  expect(providers.flatMap((provider) => provider.types)).toEqual(expected);
});

test('writes a house number without a street as a house number', async () => {
  const { providers } = await importText(
    createNrpzsCsv([{ ZZ_ulice: '', ZZ_cislo_domovni_orientacni: '12' }]),
  );

  expect(providers[0]?.addressText).toBe('č. p. 12, 280 02 Lipová Lhota');
});

test('omits the name of the responsible person', async () => {
  const { providers } = await importText(createNrpzsCsv([{}]));

  expect(JSON.stringify(providers)).not.toContain('Zaměstnaná');
});

test('refuses a file whose required column was renamed', async () => {
  await expect(importText(createNrpzsCsv([{}]).replace('ZZ_druh_kod', 'druh'))).rejects.toThrow(
    'required columns ZZ_druh_kod',
  );
});

test('reports an optional column that was renamed', async () => {
  const { problems } = await importText(createNrpzsCsv([{}]).replace('poskytovatel_telefon', 'telefon'));

  expect(problems).toMatchObject([{ value: 'poskytovatel_telefon', reason: 'the column is absent' }]);
});
