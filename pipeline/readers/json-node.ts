import * as v from 'valibot';

import type { Problem } from '../problem';
import { formatIssuePath, parseRequiredValue } from './read-json-file';

/** A value of a JSON file that knows its path, so that each member can be validated on its own. */
export type JsonNode = {
  location: string;
  getMember: (key: string) => JsonNode;
  /** The elements of an optional array. */
  getItems: () => JsonNode[];
  /** Stops the import where the value differs from `schema`. */
  parseRequired: <T>(schema: v.GenericSchema<unknown, T>) => T;
  /** Returns null where the value is absent, or where it differs from `schema`, which is reported. */
  parseOptional: <T>(schema: v.GenericSchema<unknown, T>) => T | null;
};

const ObjectSchema = v.custom<Record<string, unknown>>(
  (value) => typeof value === 'object' && !Array.isArray(value),
  'Invalid type: Expected Object',
);
const ArraySchema = v.array(v.unknown());

export function createJsonNode(value: unknown, location: string, problems: Problem[]): JsonNode {
  function parseOptional<T>(schema: v.GenericSchema<unknown, T>): T | null {
    if (value === null || value === undefined) return null;
    const result = v.safeParse(schema, value, { abortEarly: true });
    if (result.success) return result.output;

    const [issue] = result.issues;
    problems.push({
      location: `${location}${formatIssuePath(issue)}`,
      value: issue.received,
      reason: issue.message,
    });
    return null;
  }

  return {
    location,
    getMember: (key) => createJsonNode(parseOptional(ObjectSchema)?.[key], `${location}.${key}`, problems),
    getItems: () =>
      (parseOptional(ArraySchema) ?? []).map((item, index) =>
        createJsonNode(item, `${location}[${index}]`, problems),
      ),
    parseRequired: (schema) => parseRequiredValue(schema, value, location),
    parseOptional,
  };
}
