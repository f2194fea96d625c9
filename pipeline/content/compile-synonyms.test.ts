import fs from 'node:fs';
import path from 'node:path';

import { findRowsByPrefix } from '@/domain/key-table';

import { compileSynonyms } from './compile-synonyms';
import { createTemporaryDirectory, removeTemporaryDirectories } from '../fixtures/files';
import { buildContentIndex } from '../output/build-content-index';

afterEach(removeTemporaryDirectories);

function compileGroup({ target = 'help_type/senior_home', phrases = 'Domov pro seniory' }) {
  const filePath = path.join(createTemporaryDirectory(), 'synonyms.yaml');
  fs.writeFileSync(
    filePath,
    `stopWords: { cs: pro, sk: pre }
groups:
  - targets: [${target}]
    cs: ${phrases}
    sk: domov dôchodcov
`,
  );
  return compileSynonyms(filePath, [buildContentIndex([], [])]).table;
}

test('sorts the phrases of both languages as search keys without stop words', () => {
  const rows = findRowsByPrefix(compileGroup({}).phrases, '');

  expect(rows.map(({ key }) => key)).toEqual(['domov dochodcov', 'domov seniory']);
});

test('rejects an unknown target', () => {
  expect(() => compileGroup({ target: 'article/missing' })).toThrow(
    'synonyms.yaml:3: groups.0.targets.0: Unknown target "article/missing"',
  );
});

test('rejects an empty phrase', () => {
  expect(() => compileGroup({ phrases: 'domov,' })).toThrow('synonyms.yaml:4: groups.0.cs: Empty phrase');
});
