import * as v from 'valibot';

import { getErrorMessage, InputError } from '../input-error';
import { readTextFile } from './read-text-file';

export function readJsonFile<T>(filePath: string, schema: v.GenericSchema<unknown, T>): T {
  return parseRequiredValue(schema, parseJson(readTextFile(filePath), filePath), `${filePath}, $`);
}

/** `location` is the file and the JSON path of `value`. */
export function parseRequiredValue<T>(
  schema: v.GenericSchema<unknown, T>,
  value: unknown,
  location: string,
): T {
  const result = v.safeParse(schema, value, { abortEarly: true });
  if (result.success) return result.output;

  const [issue] = result.issues;
  throw new InputError(`${location}${formatIssuePath(issue)}: ${issue.message}`);
}

export function formatIssuePath(issue: v.BaseIssue<unknown>): string {
  return (issue.path ?? [])
    .map(({ key }) => (typeof key === 'number' ? `[${key}]` : `.${String(key)}`))
    .join('');
}

function parseJson(text: string, filePath: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new InputError(`${filePath} is not valid JSON: ${getErrorMessage(error).replace(/\s+/g, ' ')}`);
  }
}
