import path from 'node:path';

import { createTemporaryDirectory, removeTemporaryDirectories } from './fixtures/files';
import { findRegistryDirectory } from './registry-directory';

const SHARED_FILE = { 'shared/registries/cz/sources.json': '[]' };
const CZECH_DOWNLOAD = { 'project/registries/cz/downloads/rpss.json': '{}' };
const SLOVAK_DOWNLOAD = { 'project/registries/sk/downloads/issos.csv': '' };

beforeEach(() => {
  delete process.env.REGISTRY_DIRECTORY;
});
afterAll(removeTemporaryDirectories);

test('prefers the environment variable', () => {
  process.env.REGISTRY_DIRECTORY = '/data/registries';

  expect(findRegistryDirectory()).toBe(path.resolve('/data/registries'));
});

test.each([
  ['both countries are', { ...SHARED_FILE, ...CZECH_DOWNLOAD, ...SLOVAK_DOWNLOAD }, 'project/registries'],
  ['only one country is', { ...SHARED_FILE, ...CZECH_DOWNLOAD }, 'shared/registries'],
  [
    'the second country is partly',
    { ...SHARED_FILE, ...CZECH_DOWNLOAD, 'project/registries/sk/downloads/.partial/issos.csv': '' },
    'shared/registries',
  ],
])('chooses the directory when %s downloaded', (_description, files, expected) => {
  const directory = createTemporaryDirectory(files);

  expect(findRegistryDirectory(path.join(directory, 'project'))).toBe(path.join(directory, expected));
});

test('returns null without any data', () => {
  expect(findRegistryDirectory(path.join(createTemporaryDirectory(), 'project'))).toBeNull();
});
