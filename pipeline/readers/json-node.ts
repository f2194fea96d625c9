import * as v from 'valibot';

import type { Problem } from '../problem';
import { formatIssuePath, parseRequiredValue } from './read-json-file';

const ObjectSchema = v.custom<Record<string, unknown>>(
  (value) => typeof value === 'object' && !Array.isArray(value),
  'Invalid type: Expected Object',
);
const ArraySchema = v.array(v.unknown());

/** A value of a JSON file that knows its path, so that each member can be validated on its own. */
export class JsonNode {
  constructor(
    private readonly value: unknown,
    readonly location: string,
    private readonly problems: Problem[],
  ) {}

  getMember(key: string): JsonNode {
    return new JsonNode(this.parseOptional(ObjectSchema)?.[key], `${this.location}.${key}`, this.problems);
  }

  /** Returns the elements of an optional array. */
  getItems(): JsonNode[] {
    const items = this.parseOptional(ArraySchema) ?? [];
    return items.map((item, index) => new JsonNode(item, `${this.location}[${index}]`, this.problems));
  }

  reportValue(value: string, reason: string): void {
    this.problems.push({ location: this.location, value, reason });
  }

  /** Stops the import where the value differs from `schema`. */
  parseRequired<T>(schema: v.GenericSchema<unknown, T>): T {
    return parseRequiredValue(schema, this.value, this.location);
  }

  /** Returns null where the value is absent, or where it differs from `schema`, which is reported. */
  parseOptional<T>(schema: v.GenericSchema<unknown, T>): T | null {
    if (this.value === null || this.value === undefined) return null;
    const result = v.safeParse(schema, this.value, { abortEarly: true });
    if (result.success) return result.output;

    const [issue] = result.issues;
    const location = `${this.location}${formatIssuePath(issue)}`;
    this.problems.push({
      location,
      value: typeof issue.input === 'string' ? issue.input : issue.received,
      reason: issue.message,
    });
    return null;
  }
}
