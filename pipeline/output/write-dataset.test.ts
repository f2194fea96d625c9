import fs from 'node:fs';

import type { Dataset } from '@/domain/dataset';

import { writeDataset } from './write-dataset';
import { createTemporaryDirectory, removeTemporaryDirectories, writeFiles } from '../fixtures/files';
import { loadDataset } from '../fixtures/load-dataset';

afterAll(removeTemporaryDirectories);

// The writer is generic over keys, so the fixture need not be a whole dataset.
function createDataset(values: number[] = [1]): Dataset {
  return {
    isSample: false,
    directories: { CZ: { districts: values, listingsByDistrictId: { CZ0204: [2], CZ0205: [3] } } },
    content: { countries: { CZ: { articles: [4], helplines: [5] } }, quizQuestions: [6] },
  } as unknown as Dataset;
}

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

  writeDataset(createDataset([7]), outputDirectory);

  expect(loadDataset(outputDirectory).dataset.directories.CZ.districts).toEqual([7]);
});

test('keeps the previous dataset when an array is too long for Hermes', () => {
  const outputDirectory = createOutputDirectory();

  expect(() => writeDataset(createDataset(Array(65_536).fill(0)), outputDirectory)).toThrow(
    'the limit is 65535',
  );
  expect(loadDataset(outputDirectory).dataset.directories.CZ.districts).toEqual([1]);
});

test.each(['notes.txt', 'index.js'])("leaves a directory with someone else's %s untouched", (fileName) => {
  const outputDirectory = createTemporaryDirectory({ [fileName]: 'text' });

  expect(() => writeDataset(createDataset(), outputDirectory)).toThrow('not part of a dataset');
  expect(fs.readdirSync(outputDirectory)).toEqual([fileName]);
});

test('refuses to replace a dataset to which a file was added', () => {
  const outputDirectory = createOutputDirectory();
  writeFiles(outputDirectory, { 'content/notes.json': '{}' });

  expect(() => writeDataset(createDataset(), outputDirectory)).toThrow('holds content/notes.json');
});
