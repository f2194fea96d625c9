import { buildFixture } from '../fixtures/build-fixture';
import { removeTemporaryDirectories } from '../fixtures/files';
import { createProviderCsv } from '../fixtures/provider-table';

jest.mock('../content/compile-content', () => ({ compileContent: () => ({}) }));

let reportText = '';

beforeAll(async () => {
  const previousRows = [{ id: 'cz-same' }, { id: 'cz-changed', phones: '200 000 001' }, { id: 'cz-removed' }];
  const rows = [
    { id: 'cz-same', updated_at: '2027-01-08' },
    { id: 'cz-changed', phones: '200 000 002' },
    { id: 'cz-added', phones: '12345' },
  ];
  const { outputDirectory } = await buildFixture({ 'cz/services.csv': createProviderCsv(previousRows) });
  ({ reportText } = await buildFixture({ 'cz/services.csv': createProviderCsv(rows) }, { outputDirectory }));
});
afterAll(removeTemporaryDirectories);

test.each([
  ['the figures of a help type', /respite +3 +33% +1 of 77 +complete/],
  ['an absent table', 'groups.csv: absent'],
  ['the type of an absent table as incomplete', /support_group +0 +- +0 of 77 +incomplete/],
  ['the districts with no provider', 'respite: all except Kolín'],
  ['a rejected value', 'services.csv, row 4, column phones: "12345": not a valid phone number'],
  ['no change for a new date alone', '1 added, 1 changed, 1 removed'],
  ['an added provider', 'Added:\n  cz-added Centrum Lípa'],
  [
    'both values of a changed phone',
    'cz-changed Centrum Lípa: phones ["+420200000001"] -> ["+420200000002"]',
  ],
  ['a removed provider', 'Removed:\n  cz-removed Centrum Lípa'],
])('the report shows %s', (_description, expected) => {
  expect(reportText).toMatch(expected);
});
