import type { Problem } from '../problem';
import { type Field, REQUIRED_FIELDS, type SiteRecord } from './site-record';
import { isBlank, normalizeText, splitList } from './text';

export type FieldRule<T> = {
  /** Returns null for an unusable value. */
  parse: (text: string) => T | null;
  reason: string;
  split?: (text: string) => string[];
};

export type FieldReader = {
  readValue: <T>(field: Field, rule: FieldRule<T>) => T | null;
  readList: <T>(field: Field, rule: FieldRule<T>) => T[];
};

const DESTROYED_VALUE = /^(\d([.,]\d+)?E\+\d+|#[\p{Lu}_/0]+[!?]|#N\/A|#{3,})$/iu;
const DESTROYED_REASON = 'Excel destroyed the value; format the column as Text and type it again';

/** Reads the fields of `record`, and appends each value that it leaves out to `problems`. */
export function createFieldReader(record: SiteRecord, problems: Problem[]): FieldReader {
  function readItems<T>(field: Field, rule: FieldRule<T>, split: (text: string) => string[]): T[] {
    const text = record.values[field]?.trim() ?? '';
    const isDestroyed = DESTROYED_VALUE.test(text);
    const results = (isBlank(text) || isDestroyed ? [] : split(text)).map((item) => ({
      item,
      value: rule.parse(item),
    }));
    const values = results.flatMap(({ value }) => (value === null ? [] : [value]));

    const isRowUnusable =
      values.length === 0 && REQUIRED_FIELDS.some((requiredField) => requiredField === field);
    const reportValue = (value: string, reason: string): void => {
      problems.push({
        location: record.getLocation(field),
        value,
        reason: isRowUnusable ? `${reason}; ${describeRow(record)} left out` : reason,
      });
    };
    if (isDestroyed) reportValue(text, DESTROYED_REASON);
    else if (isRowUnusable && results.length === 0) reportValue(text, `${field} is required`);
    for (const { item, value } of results) if (value === null) reportValue(item, rule.reason);

    return values;
  }

  return {
    readValue: (field, rule) => readItems(field, rule, (text) => [normalizeText(text)])[0] ?? null,
    readList: (field, rule) => readItems(field, rule, rule.split ?? splitList),
  };
}

function describeRow({ values }: SiteRecord): string {
  return values.id ? `site of ${values.id}` : 'row';
}
