import { createTemporaryDirectory, removeTemporaryDirectories } from './fixtures/files';
import { readSources } from './sources';

afterAll(removeTemporaryDirectories);

test('names the JSON path of an invalid source', () => {
  const countryDirectory = createTemporaryDirectory({ 'sources.json': '[{"id":1}]' });

  expect(() => readSources(countryDirectory)).toThrow('sources.json, $[0].id');
});

test('names the required files when a country is absent', () => {
  expect(() => readSources(createTemporaryDirectory())).toThrow(
    'needs both cz/sources.json and sk/sources.json',
  );
});
