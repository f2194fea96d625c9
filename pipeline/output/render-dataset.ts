import type { Dataset } from '@/domain/dataset';

import { InputError } from '../input-error';

export const INDEX_FILE_NAME = 'index.js';
export const TYPES_FILE_NAME = 'index.d.ts';
export const INDEX_HEADER = '// Generated Opora dataset. Do not edit.';

// hermesc -O silently drops index 65,535 of a longer array literal.
const MAX_ARRAY_LENGTH = 65_535;

/** The key paths that index.js holds as object literals. Every other key path is a getter with its own module. */
const INLINE_KEY_PATH = /^(directories(\/\w+(\/listingsByDistrictId)?)?|content(\/countries(\/\w+)?)?)$/;

const TYPES_SOURCE = `import type { Dataset } from '@/domain/dataset';\n\nexport const dataset: Dataset;\n`;

/** Returns the text of each of the dataset's files by its relative path. */
export function renderDataset({ directories, content, ...scalarProperties }: Dataset): Map<string, string> {
  const files = new Map<string, string>();

  function renderProperties(object: object, parentKeys: string[]): string[] {
    return Object.entries(object).flatMap(([key, value]) => {
      const keys = [...parentKeys, key];
      const keyPath = keys.join('/');
      const name = JSON.stringify(key);
      if (INLINE_KEY_PATH.test(keyPath)) {
        return [`${name}: {`, ...indentLines(renderProperties(value, keys)), '},'];
      }
      if (value === undefined) return [];

      assertArrayLengths(value, keyPath);
      files.set(`${keyPath}.json`, JSON.stringify(value));
      return [`get ${name}() { return ${renderRequireCall(`${keyPath}.json`)}; },`];
    });
  }

  const propertyLines = [
    ...Object.entries(scalarProperties).map(([key, value]) => `"${key}": ${JSON.stringify(value)},`),
    ...renderProperties({ directories, content }, []),
  ];
  files.set(
    INDEX_FILE_NAME,
    [INDEX_HEADER, 'exports.dataset = {', ...indentLines(propertyLines), '};\n'].join('\n'),
  );
  files.set(TYPES_FILE_NAME, TYPES_SOURCE);
  return files;
}

export function renderRequireCall(relativePath: string): string {
  return `require(${JSON.stringify(`./${relativePath}`)})`;
}

function indentLines(lines: string[]): string[] {
  return lines.map((line) => `  ${line}`);
}

function assertArrayLengths(value: unknown, keyPath: string): void {
  if (typeof value !== 'object' || value === null) return;
  if (Array.isArray(value) && value.length > MAX_ARRAY_LENGTH) {
    throw new InputError(
      `${keyPath} has an array of ${value.length} elements; the limit is ${MAX_ARRAY_LENGTH}.`,
    );
  }
  for (const member of Object.values(value)) assertArrayLengths(member, keyPath);
}
