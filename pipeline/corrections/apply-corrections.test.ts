import { buildFixture } from '../fixtures/build-fixture';
import { removeTemporaryDirectories } from '../fixtures/files';
import { createProviderCsv } from '../fixtures/provider-table';

jest.mock('../content/compile-content', () => ({ compileContent: () => ({}) }));
afterAll(removeTemporaryDirectories);

function buildCorrected(correctionRow: string) {
  return buildFixture({
    'cz/services.csv': createProviderCsv([
      { street: 'Lipová 1', phones: '200 000 001' },
      { street: 'Dubová 2', phones: '200 000 001' },
      { id: 'cz-test-2', name: 'Domov Dub' },
      { id: 'cz-no-district', name: 'Zahrada', district: '' },
    ]),
    'cz/corrections.csv': `id,action,field,value,old_value\n${correctionRow}\n`,
  });
}

test.each([
  ['changes a field', 'cz-test-1,change,phones,200 000 002,', ['+420200000002']],
  ['clears a field', 'cz-test-1,change,phones,,', []],
  ['drops the wrong number even if the new one is invalid', 'cz-test-1,change,phones,12345,', []],
  [
    'changes a field that still has the old value',
    'cz-test-1,Change,Phones,200000002,200000001',
    ['+420200000002'],
  ],
  [
    'matches an old phone regardless of its calling code',
    'cz-test-1,change,phones,200000002,+420200000001',
    ['+420200000002'],
  ],
  [
    'keeps a value that the registry has since changed',
    'cz-test-1,change,phones,200000002,200000003',
    ['+420200000001'],
  ],
])('%s', async (_description, correctionRow, expected) => {
  const { czechProviders } = await buildCorrected(correctionRow);

  expect(czechProviders[0]?.phones).toEqual(expected);
});

test('changes only the site that has the old value', async () => {
  const { czechProviders } = await buildCorrected('cz-test-1,change,street,Buková 3,Dubová 2');

  expect(czechProviders[0]?.sites).toMatchObject([{ street: 'Lipová 1' }, { street: 'Buková 3' }]);
});

test('adds served districts', async () => {
  const { czechProviders } = await buildCorrected('cz-test-1,add_districts,,Benešov; CZ0205,');

  expect(czechProviders[0]?.districtIds).toEqual(['CZ0204', 'CZ0201', 'CZ0205']);
});

test('hides a provider', async () => {
  const { czechProviders } = await buildCorrected('cz-test-1,hide,,,');

  expect(czechProviders).toMatchObject([{ id: 'cz-test-2' }]);
});

test('completes a row that would be left out', async () => {
  const { czechProviders } = await buildCorrected('cz-no-district,change,district,Kolín,');

  expect(czechProviders.map(({ id }) => id)).toContain('cz-no-district');
});

test.each([
  ['cz-gone,hide,,,', 'column id: "cz-gone": no longer matches: no source has this id'],
  ['cz-test-1,change,phones,200000002,200000003', 'column old_value: "200000003": no longer matches'],
  ['cz-test-1,change,phones,200 000 001,', 'column value: "200 000 001": no longer needed'],
  ['cz-test-1,change,phones,12345,', 'column value: "12345": not a valid phone number'],
  ['cz-test-1,change,street,Buková 3,', 'column old_value: "": cz-test-1 has several sites'],
  ['cz-test-1,change,id,cz-other,', 'column field: "id": not one of'],
  ['cz-test-1,delete,,,', 'column action: "delete": not one of change, add_districts, hide'],
])('reports the correction %s', async (correctionRow, expected) => {
  const { reportText } = await buildCorrected(correctionRow);

  expect(reportText).toContain(`corrections.csv, row 2, ${expected}`);
});
