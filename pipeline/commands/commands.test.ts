import { createTemporaryDirectory, createTemporaryFile, removeTemporaryDirectories } from '../fixtures/files';
import { createIssosCsv } from '../fixtures/issos';
import { loadDataset } from '../fixtures/load-dataset';
import { createNrpzsCsv } from '../fixtures/nrpzs';
import { createProviderCsv } from '../fixtures/provider-table';
import { type Route, startRegistryServer } from '../fixtures/registry-server';
import { createRpssService, MUNICIPALITY_CODE_LIST } from '../fixtures/rpss';
import { runScript } from '../fixtures/run-script';

const ROUTES = {
  'rpss.json': JSON.stringify({ polozky: [createRpssService()] }),
  'obce.json': JSON.stringify(MUNICIPALITY_CODE_LIST),
  nrpzs: createNrpzsCsv([{}]),
  export: createIssosCsv([{}]),
  timestamp: '{"timestamp":"2026-11-01 23:30"}',
};

afterAll(removeTemporaryDirectories);

async function runDownload(routes: Record<string, Route>) {
  const { registryDirectory, close } = await startRegistryServer(routes);
  const result = await runScript('pipeline/commands/download.ts', [
    '--registry-directory',
    registryDirectory,
  ]);
  close();
  return { ...result, registryDirectory };
}

test('data:build turns what data:download fetched into a dataset', async () => {
  const { registryDirectory } = await runDownload(ROUTES);
  const outputDirectory = createTemporaryDirectory();

  await runScript('pipeline/commands/build.ts', [
    '--registry-directory',
    registryDirectory,
    '--output-directory',
    outputDirectory,
  ]);

  expect(loadDataset(outputDirectory).dataset.directories).toMatchObject({
    CZ: {
      listingsByDistrictId: {
        CZ0204: [{ provider: { id: 'cz-rpss-0000001' } }, { provider: { id: 'cz-nrpzs-1' } }],
      },
      municipalities: { values: 'CZ0204 Lipová Lhota\nCZ0100 Praha\n' },
    },
    SK: {
      listingsByDistrictId: { SK0417: [{ provider: { id: 'sk-issos-1' } }] },
      country: { dataDate: '2026-11-01' },
    },
  });
});

test('data:download continues after a failed source', async () => {
  const result = await runDownload({ ...ROUTES, 'rpss.json': '<html>' });

  expect(result).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('Saved issos.csv'),
    stderr: expect.stringContaining('1 of 3 downloads failed'),
  });
});

test('data:inspect keeps problems out of its JSON', async () => {
  const filePath = createTemporaryFile('table.csv', createProviderCsv([{ phones: '200 000 001; 12345' }]));

  const { stdout } = await runScript('pipeline/commands/inspect.ts', [filePath, '--country', 'CZ']);

  expect(JSON.parse(stdout)).toMatchObject([
    { id: 'cz-test-1', districtIds: ['CZ0204'], phones: ['+420200000001'] },
  ]);
});

test('data:inspect refuses a file without a stack trace', async () => {
  const result = await runScript('pipeline/commands/inspect.ts', ['missing.csv', '--country', 'CZ']);

  expect(result).toEqual({ exitCode: 1, stdout: '', stderr: 'Error: missing.csv does not exist.\n' });
});
