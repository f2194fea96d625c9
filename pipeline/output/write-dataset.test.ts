import fs from 'node:fs';

import type { Dataset } from '@/domain/dataset';
import { createDataset } from '@test/create-dataset';

import { writeDataset } from './write-dataset';
import { createTemporaryDirectory, removeTemporaryDirectories, writeFiles } from '../fixtures/files';
import { loadDataset } from '../fixtures/load-dataset';

afterAll(removeTemporaryDirectories);

function createOutputDirectory(): string {
  const outputDirectory = createTemporaryDirectory();
  writeDataset(createDataset(), outputDirectory);
  return outputDirectory;
}

test('writes a dataset that loads with the same values', () => {
  const { dataset } = loadDataset(createOutputDirectory());

  expect(JSON.parse(JSON.stringify(dataset))).toEqual(createDataset());
});

test.each<[string, (dataset: Dataset) => unknown]>([
  ['./directories/CZ/districts.json', (dataset) => dataset.directories.CZ.districts],
  [
    './directories/CZ/listingsByDistrictId/CZ0204.json',
    (dataset) => dataset.directories.CZ.listingsByDistrictId.CZ0204,
  ],
  ['./content/countries/CZ/articles.json', (dataset) => dataset.content.countries.CZ.articles],
  ['./content/quizQuestions.json', (dataset) => dataset.content.quizQuestions],
])('loads only %s for its property', (expected, readProperty) => {
  const { dataset, loadedPaths } = loadDataset(createOutputDirectory());

  readProperty(dataset);

  expect(loadedPaths).toEqual([expected]);
});

test('replaces a previous dataset', () => {
  const outputDirectory = createOutputDirectory();

  writeDataset(createDataset({ isSample: true }), outputDirectory);

  expect(loadDataset(outputDirectory).dataset.isSample).toBe(true);
});

test('rejects an array that is too long for Hermes', () => {
  const dataset = createDataset({ source: { completeHelpTypes: Array(65_536).fill('respite') } });

  expect(() => writeDataset(dataset, createTemporaryDirectory())).toThrow('the limit is 65535');
});

test.each(['notes.txt', 'index.js'])('rejects an output directory with an unrelated %s', (fileName) => {
  const outputDirectory = createTemporaryDirectory({ [fileName]: 'text' });

  expect(() => writeDataset(createDataset(), outputDirectory)).toThrow('not part of a dataset');
  expect(fs.readdirSync(outputDirectory)).toEqual([fileName]);
});

test('rejects an output directory to which a file was added', () => {
  const outputDirectory = createOutputDirectory();
  writeFiles(outputDirectory, { 'content/notes.json': '{}' });

  expect(() => writeDataset(createDataset(), outputDirectory)).toThrow('holds content/notes.json');
});
