import { findInputFile } from './find-input-file';
import { createTemporaryDirectory, removeTemporaryDirectories } from '../fixtures/files';

afterAll(removeTemporaryDirectories);

test('finds a table that was saved as a workbook', () => {
  expect(findInputFile(createTemporaryDirectory({ 'table.xlsx': '' }), 'table.csv')).toMatch(/table\.xlsx$/);
});

test('refuses a table that exists in both formats', () => {
  const directory = createTemporaryDirectory({ 'table.csv': '', 'table.xlsx': '' });

  expect(() => findInputFile(directory, 'table.csv')).toThrow('Keep only one');
});
