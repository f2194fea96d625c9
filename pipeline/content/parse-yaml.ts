import { CORE_SCHEMA, load, YAMLException } from 'js-yaml';
import { readFileSync } from 'node:fs';
import * as v from 'valibot';

import { ContentError } from './content-error';

/** `lineIndexes` has the zero-based line at which each mapping and sequence starts. */
type YamlDocument = { value: unknown; lineIndexes: Map<unknown, number> };

function loadDocument(source: string, filePath: string): YamlDocument {
  const lineIndexes = new Map<unknown, number>();
  const openLineIndexes: number[] = [];
  try {
    const value = load(source, {
      // The default schema converts dates to Date objects.
      schema: CORE_SCHEMA,
      listener: (event, state) => {
        if (event === 'open') openLineIndexes.push(state.line);
        else lineIndexes.set(state.result, openLineIndexes.pop() ?? 0);
      },
    });
    return { value, lineIndexes };
  } catch (error) {
    if (!(error instanceof YAMLException)) throw error;
    throw new ContentError({ filePath, lineNumber: (error.mark?.line ?? 0) + 1 }, error.reason);
  }
}

function getValueAtPath(root: unknown, path: readonly v.IssuePathItem[]): unknown {
  return path.reduce<unknown>((parent, { key }) => Reflect.get(Object(parent), String(key)), root);
}

/** Returns the line of the invalid key or item, or of its parent where the key is missing. */
function findIssueLineNumber(issue: v.GenericIssue, source: string, document: YamlDocument): number {
  const path = issue.path ?? [];
  const lastItem = path.at(-1);
  if (!lastItem) return 1;

  const value = getValueAtPath(document.value, path);
  const parentLineIndex = document.lineIndexes.get(getValueAtPath(document.value, path.slice(0, -1))) ?? 0;
  if (value === undefined) return parentLineIndex + 1;
  if (lastItem.type === 'array') return (document.lineIndexes.get(value) ?? parentLineIndex) + 1;

  const keyLineIndex = source
    .split('\n')
    .findIndex((line, index) => index >= parentLineIndex && line.includes(`${String(lastItem.key)}:`));
  return Math.max(keyLineIndex, parentLineIndex) + 1;
}

export function parseYaml<Output>(
  schema: v.GenericSchema<unknown, Output>,
  source: string,
  filePath: string,
): Output {
  const document = loadDocument(source, filePath);
  const result = v.safeParse(schema, document.value);
  if (result.success) return result.output;

  const [issue] = result.issues;
  const lineNumber = findIssueLineNumber(issue, source, document);
  throw new ContentError({ filePath, lineNumber }, `${v.getDotPath(issue) ?? 'document'}: ${issue.message}`);
}

export function readYamlFile<Output>(schema: v.GenericSchema<unknown, Output>, filePath: string): Output {
  return parseYaml(schema, readFileSync(filePath, 'utf8'), filePath);
}
