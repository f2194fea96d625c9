import assert from 'node:assert';
import fs from 'node:fs';
import path from 'node:path';

import { createCountryContext } from '../country-context';
import { removeTemporaryDirectories, writeFiles } from '../fixtures/files';
import { createIssosCsv } from '../fixtures/issos';
import { type RegistryServer, type Route, startRegistryServer } from '../fixtures/registry-server';
import { readSources } from '../sources';
import { readDownloadDates } from './download-dates';
import { type DownloadOptions, downloadSource } from './download-source';

const CSV_TEXT = createIssosCsv([{}]);

let server: RegistryServer;
let countryDirectory: string;

afterEach(() => server.close());
afterAll(removeTemporaryDirectories);

async function downloadSlovakRegistry(routes: Record<string, Route>, options: Partial<DownloadOptions> = {}) {
  server = await startRegistryServer({
    export: CSV_TEXT,
    timestamp: '{"timestamp":"2026-11-01 23:30"}',
    ...routes,
  });
  countryDirectory = path.join(server.registryDirectory, 'sk');
  writeFiles(countryDirectory, { 'downloads/issos.csv': 'previous' });

  const [source] = readSources(countryDirectory);
  assert(source?.download);
  return downloadSource(source, source.download, {
    ...createCountryContext('SK'),
    countryDirectory,
    timeoutMs: 60_000,
    ...options,
  });
}

function readDownloads() {
  const directory = path.join(countryDirectory, 'downloads');
  return Object.fromEntries(
    fs.readdirSync(directory).map((name) => [name, fs.readFileSync(path.join(directory, name), 'utf8')]),
  );
}

test('replaces the previous file', async () => {
  await downloadSlovakRegistry({});

  expect(readDownloads()['issos.csv']).toBe(CSV_TEXT);
});

test("records the registry's own date", async () => {
  await downloadSlovakRegistry({});

  expect(readDownloadDates(countryDirectory)).toEqual({ 'issos.csv': '2026-11-01' });
});

test("warns when it takes the date from the response in place of the registry's own", async () => {
  const result = await downloadSlovakRegistry({
    export: (response) => response.setHeader('last-modified', 'Thu, 15 Oct 2026 11:00:00 GMT').end(CSV_TEXT),
    timestamp: '{}',
  });

  expect(result).toMatchObject({
    dataDate: '2026-10-15',
    warning: expect.stringContaining('dateUrl failed'),
  });
});

test('follows a redirect', async () => {
  const { providerCount } = await downloadSlovakRegistry({
    export: (response) => response.writeHead(302, { location: '/moved' }).end(),
    moved: CSV_TEXT,
  });

  expect(providerCount).toBe(1);
});

test('reports progress up to the size of the file', async () => {
  const onProgress = jest.fn();
  const byteCount = Buffer.byteLength(CSV_TEXT);

  await downloadSlovakRegistry({}, { onProgress });

  expect(onProgress).toHaveBeenLastCalledWith(
    expect.objectContaining({ byteCount, totalByteCount: byteCount }),
  );
});

describe.each<[string, Route, string]>([
  ['an error status', (response) => response.writeHead(503).end(CSV_TEXT), 'status 503'],
  [
    'a cut connection',
    (response) => response.write(CSV_TEXT, () => response.destroy()),
    'the transfer failed',
  ],
  ['an HTML page', '\n<!doctype html><title>Údržba</title>', 'an HTML page in place of data'],
  ['a truncated file', CSV_TEXT.slice(0, -40), 'the file is cut off'],
  ['a file of another layout', '{"error":"maintenance"}', 'lacks the required columns'],
  ['a file without providers', createIssosCsv([]), 'no provider of any help type'],
  [
    'a file past the size limit',
    (response) => response.writeHead(200, { 'content-length': 100_000_001 }).flushHeaders(),
    'limit of 100 MB',
  ],
])('after %s', (_description, route, expectedMessage) => {
  test('names the cause', async () => {
    await expect(downloadSlovakRegistry({ export: route })).rejects.toThrow(expectedMessage);
  });

  test('keeps the previous file', async () => {
    await Promise.allSettled([downloadSlovakRegistry({ export: route })]);

    expect(readDownloads()).toEqual({ 'issos.csv': 'previous' });
  });
});

describe.each<[string, Route]>([
  ['before the response', () => undefined],
  ['within the body', (response) => response.write('Názov')],
])('after a timeout %s', (_description, route) => {
  test('names the cause', async () => {
    await expect(downloadSlovakRegistry({ export: route }, { timeoutMs: 100 })).rejects.toThrow(
      'timeout: no data for 0.1 s',
    );
  });

  test('keeps the previous file', async () => {
    await Promise.allSettled([downloadSlovakRegistry({ export: route }, { timeoutMs: 100 })]);

    expect(readDownloads()).toEqual({ 'issos.csv': 'previous' });
  });
});
