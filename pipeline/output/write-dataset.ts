import fs from 'node:fs';
import path from 'node:path';

import type { Dataset } from '@/domain/dataset';

import { InputError } from '../input-error';
import { PROJECT_DIRECTORY } from '../project-directory';
import {
  INDEX_FILE_NAME,
  INDEX_HEADER,
  renderDataset,
  renderRequireCall,
  TYPES_FILE_NAME,
} from './render-dataset';

export const DEFAULT_OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build', 'dataset');

export const REPORT_FILE_NAME = 'report.txt';

const FINDER_METADATA_FILE_NAME = '.DS_Store';

/** Replaces the dataset in `outputDirectory`. On any failure the previous dataset stays whole. */
export function writeDataset(dataset: Dataset, outputDirectory: string): void {
  assertReplaceable(outputDirectory);
  const files = renderDataset(dataset);

  // A sibling of the output, because a rename is atomic only within one file system.
  const parentDirectory = path.dirname(path.resolve(outputDirectory));
  fs.mkdirSync(parentDirectory, { recursive: true });
  const stagingDirectory = fs.mkdtempSync(path.join(parentDirectory, '.dataset-'));
  try {
    const nextDirectory = path.join(stagingDirectory, 'next');
    for (const [relativePath, text] of files) {
      const filePath = path.join(nextDirectory, relativePath);
      fs.mkdirSync(path.dirname(filePath), { recursive: true });
      fs.writeFileSync(filePath, text);
    }
    replaceDirectory(outputDirectory, nextDirectory, path.join(stagingDirectory, 'previous'));
  } finally {
    fs.rmSync(stagingDirectory, { recursive: true, force: true });
  }
}

function replaceDirectory(outputDirectory: string, nextDirectory: string, backupDirectory: string): void {
  const hasPrevious = fs.existsSync(outputDirectory);
  if (hasPrevious) fs.renameSync(outputDirectory, backupDirectory);
  try {
    fs.renameSync(nextDirectory, outputDirectory);
  } catch (error) {
    if (hasPrevious) fs.renameSync(backupDirectory, outputDirectory);
    throw error;
  }
}

function assertReplaceable(outputDirectory: string): void {
  if (!fs.existsSync(outputDirectory)) return;
  if (!fs.statSync(outputDirectory).isDirectory()) {
    throw new InputError(`The output directory ${outputDirectory} is a file.`);
  }

  const indexPath = path.join(outputDirectory, INDEX_FILE_NAME);
  const indexSource = fs.existsSync(indexPath) ? fs.readFileSync(indexPath, 'utf8') : '';
  for (const relativePath of listFiles(outputDirectory)) {
    const isDatasetFile =
      [INDEX_FILE_NAME, TYPES_FILE_NAME, REPORT_FILE_NAME].includes(relativePath) ||
      indexSource.includes(renderRequireCall(relativePath));
    if (!indexSource.startsWith(INDEX_HEADER) || !isDatasetFile) {
      throw new InputError(
        `The output directory ${outputDirectory} holds ${relativePath}, which is not part of a dataset. ` +
          'Choose an empty directory or move the file.',
      );
    }
  }
}

/** Lazy, so that a large directory given by mistake is rejected at its first file. */
function* listFiles(directory: string, prefix = ''): Generator<string> {
  for (const entry of fs.readdirSync(directory, { withFileTypes: true })) {
    if (entry.isDirectory()) yield* listFiles(path.join(directory, entry.name), `${prefix}${entry.name}/`);
    else if (entry.name !== FINDER_METADATA_FILE_NAME) yield `${prefix}${entry.name}`;
  }
}
