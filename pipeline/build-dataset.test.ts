import fs from 'node:fs';
import path from 'node:path';

import { buildFixture } from './fixtures/build-fixture';
import { removeTemporaryDirectories } from './fixtures/files';
import { loadDataset } from './fixtures/load-dataset';
import { createProviderCsv, SLOVAK_ROW } from './fixtures/provider-table';
import { PROJECT_REGISTRY_DIRECTORY } from './registry-directory';

jest.mock('./content/compile-content', () => ({ compileContent: () => ({}) }));
afterAll(removeTemporaryDirectories);

function createServiceFiles(providerCount: number) {
  const rows = Array.from({ length: providerCount }, (_, index) => ({ id: `cz-test-${index}` }));
  return { 'cz/services.csv': createProviderCsv(rows) };
}

function readTemplate(fileName: string) {
  return fs.readFileSync(path.join(PROJECT_REGISTRY_DIRECTORY, 'templates', fileName));
}

test('keeps the previous dataset when a file is broken', async () => {
  const { outputDirectory } = await buildFixture(createServiceFiles(3));

  await Promise.allSettled([
    buildFixture({ 'sk/services.csv': 'id\n1\n' }, { outputDirectory, isDropConfirmed: true }),
  ]);

  expect(loadDataset(outputDirectory).dataset.directories.CZ.country.providerCount).toBe(3);
});

test('accepts a drop of exactly 10%', async () => {
  const { outputDirectory } = await buildFixture(createServiceFiles(10));

  const { czechProviders } = await buildFixture(createServiceFiles(9), { outputDirectory });

  expect(czechProviders).toHaveLength(9);
});

test('stops at a drop of more than 10%', async () => {
  const { outputDirectory } = await buildFixture(createServiceFiles(9));

  await expect(buildFixture(createServiceFiles(8), { outputDirectory })).rejects.toThrow(
    'CZ respite: from 9 to 8',
  );
});

test('keeps the previous dataset after an unconfirmed drop', async () => {
  const { outputDirectory } = await buildFixture(createServiceFiles(9));

  await Promise.allSettled([buildFixture(createServiceFiles(8), { outputDirectory })]);

  expect(loadDataset(outputDirectory).dataset.directories.CZ.country.providerCount).toBe(9);
});

test('accepts a confirmed drop', async () => {
  const { outputDirectory } = await buildFixture(createServiceFiles(9));

  const { czechProviders } = await buildFixture(createServiceFiles(1), {
    outputDirectory,
    isDropConfirmed: true,
  });

  expect(czechProviders).toHaveLength(1);
});

test.each([
  ['sources', { 'cz/groups.csv': createProviderCsv([{}]) }],
  ['countries', { 'sk/services.csv': createProviderCsv([{ ...SLOVAK_ROW, id: 'cz-test-1' }]) }],
])('stops at an id that two %s share', async (_description, files) => {
  await expect(buildFixture(files, { isDropConfirmed: true })).rejects.toThrow(
    'Duplicate provider id "cz-test-1"',
  );
});

test('marks as complete only the types that have providers', async () => {
  const { dataset } = await buildFixture();

  expect(dataset.directories.CZ.country.sources).toMatchObject([
    { id: 'services', completeHelpTypes: ['respite'] },
  ]);
});

test('dates a table by its newest provider', async () => {
  const { dataset } = await buildFixture({
    'cz/services.csv': createProviderCsv([{}, { id: 'cz-test-2', updated_at: '8. 1. 2027' }]),
  });

  expect(dataset.directories.CZ.country.dataDate).toBe('2027-01-08');
});

test('does not date a table by a provider dated in the future', async () => {
  const { dataset } = await buildFixture({
    'cz/services.csv': createProviderCsv([{}, { id: 'cz-test-2', updated_at: '8. 1. 2207' }]),
  });

  expect(dataset.directories.CZ.country.dataDate).toBe('2026-12-01');
});

test('reads municipalities as Slovak Excel saves them', async () => {
  const { dataset } = await buildFixture({
    'sk/municipalities.csv':
      '\ufeffName;District;Population;Postal_codes\r\nGaštanovce;Prešov;1 200;8001\r\n',
  });

  expect(dataset.directories.SK.districtIdsByPostalCode).toEqual({ '08001': ['SK0417'] });
});

test("takes municipalities from the providers' towns without a table", async () => {
  const { dataset } = await buildFixture();

  expect(dataset.directories.SK.municipalities.values).toBe('SK0417 Prešov\n');
});

test.each([
  ['providers.csv', 'cz/groups.csv'],
  ['providers.xlsx', 'cz/groups.xlsx'],
  ['municipalities.csv', 'cz/municipalities.csv'],
  ['corrections.csv', 'cz/corrections.csv'],
])('accepts the template %s', async (templateName, relativePath) => {
  const { reportText } = await buildFixture({ [relativePath]: readTemplate(templateName) });

  expect(reportText).not.toMatch(/Rejected values|Corrections not applied/);
});
