import { createTemporaryFile, removeTemporaryDirectories } from '../fixtures/files';
import { importFixture } from '../fixtures/import-fixture';
import { createProviderCsv } from '../fixtures/provider-table';
import type { SiteRecord } from '../normalizers/site-record';

afterAll(removeTemporaryDirectories);

function importRows(rows: SiteRecord['values'][]) {
  return importFixture(createTemporaryFile('table.csv', createProviderCsv(rows)), 'provider_table', 'CZ');
}

test('merges the rows of one id into the sites of one provider', async () => {
  const { providers } = await importRows([
    { street: 'Lipová 12', postal_code: '28002' },
    { town: 'Benešov', district: 'Benešov' },
  ]);

  expect(providers).toMatchObject([
    {
      districtIds: ['CZ0204', 'CZ0201'],
      sites: [{ addressText: 'Lipová 12, 280 02 Kolín' }, { addressText: 'Benešov' }],
    },
  ]);
});

test('lists a repeated site once', async () => {
  const { providers } = await importRows([{}, {}]);

  expect(providers[0]?.sites).toHaveLength(1);
});

test("unions the sites' lists", async () => {
  const { providers } = await importRows([{ phones: '200 000 001' }, { phones: '+420200000001; 200000002' }]);

  expect(providers[0]?.phones).toEqual(['+420200000001', '+420200000002']);
});

test('keeps the first of two differing single values', async () => {
  const { providers } = await importRows([{ capacity: '10' }, { capacity: '20' }]);

  expect(providers[0]?.capacity).toBe(10);
});

test('reports the second of two differing single values', async () => {
  const { problems } = await importRows([{ capacity: '10' }, { capacity: '20' }]);

  expect(problems).toMatchObject([
    { value: '20', reason: 'conflicts with 10 in an earlier row of cz-test-1, which is kept' },
  ]);
});

test('dates a provider by its oldest row', async () => {
  const { providers } = await importRows([{ updated_at: '2026-12-01' }, { updated_at: '3. 2. 2025' }]);

  expect(providers[0]?.updatedAt).toBe('2025-02-03');
});

test('adds served districts after the districts of the sites', async () => {
  const { providers } = await importRows([{ served_districts: 'Benešov, Kolín' }]);

  expect(providers[0]?.districtIds).toEqual(['CZ0204', 'CZ0201']);
});

test('reports the location of an unusable value', async () => {
  const { problems } = await importRows([
    { hours: 'Po 8:00\nÚt 9:00' },
    { id: 'cz-test-2', phones: '12345' },
  ]);

  expect(problems).toEqual([
    {
      location: expect.stringMatching(/table\.csv, row 3, column phones$/),
      value: '12345',
      reason: 'not a valid phone number',
    },
  ]);
});

test('keeps the usable values of a list', async () => {
  const { providers } = await importRows([{ phones: '12345; 200 000 001' }]);

  expect(providers[0]?.phones).toEqual(['+420200000001']);
});

test.each(['4,20602E+11', '4.20602E+11', '420602000000', '-199999581', '#NÁZEV?', 'Chyba:509', '########'])(
  'reports %s as destroyed by Excel',
  async (phones) => {
    const { problems } = await importRows([{ phones }]);

    expect(problems).toMatchObject([{ value: phones, reason: expect.stringContaining('Excel destroyed') }]);
  },
);

test.each(['2027-12-08', '08.XII'])('omits hours that Excel converted to the date %s', async (hours) => {
  const { providers } = await importRows([{ hours }]);

  expect(providers[0]?.hours).toBeNull();
});

test('reports a row dated in the future', async () => {
  const { problems } = await importRows([{ updated_at: '8. 1. 2072' }]);

  expect(problems).toMatchObject([{ value: '2072-01-08', reason: 'the date is in the future; row kept' }]);
});

test.each([{ district: 'Atlantida' }, { help_types: 'taxi' }, { name: '' }, { updated_at: '1/2/2026' }])(
  'leaves out a row with %j',
  async (row) => {
    const { providers } = await importRows([{}, { id: 'cz-test-2', ...row }]);

    expect(providers).toMatchObject([{ id: 'cz-test-1' }]);
  },
);

test.each([
  ['2027-01-07', 0],
  ['2027-01-08', 1],
])('on 8 January, a registration that ends on %s gives %d providers', async (endDate, expected) => {
  const { providers } = await importRows([{ end_date: endDate }]);

  expect(providers).toHaveLength(expected);
});

test('refuses a file with no usable row', async () => {
  await expect(importRows([{ district: 'Prešov' }])).rejects.toThrow('table.csv has no usable row');
});
