import type { Problem } from '../problem';
import { CORRUPTED_CELL_REASON, isCorruptedCell } from './corrupted-cell';
import { type Field, REQUIRED_FIELDS, type SiteRecord } from './site-record';
import { isBlank, normalizeText, splitList } from './text';

export type FieldRule<T> = {
  /** Returns null for an unusable value. */
  parse: (text: string) => T | null;
  reason: string;
  split?: (text: string) => string[];
};

/** Reads the fields of `record`, and appends each value that it leaves out to `problems`. */
export class FieldReader {
  constructor(
    private readonly record: SiteRecord,
    private readonly problems: Problem[],
  ) {}

  readValue<T>(field: Field, rule: FieldRule<T>): T | null {
    return this.readList(field, rule, (text) => [normalizeText(text)])[0] ?? null;
  }

  readList<T>(field: Field, rule: FieldRule<T>, split = rule.split ?? splitList): T[] {
    const text = this.record.values[field]?.trim() ?? '';
    const isRequired = REQUIRED_FIELDS.some((requiredField) => requiredField === field);
    if (isCorruptedCell(field, text)) {
      this.reportValue(field, text, CORRUPTED_CELL_REASON, isRequired);
      return [];
    }

    const items = isBlank(text) ? [] : split(text);
    if (items.length === 0 && isRequired) this.reportValue(field, text, `${field} is required`, isRequired);

    const results = items.map(rule.parse);
    const values = results.filter((result) => result !== null);
    for (const item of items.filter((_, index) => results[index] === null)) {
      this.reportValue(field, item, rule.reason, isRequired && values.length === 0);
    }
    return values;
  }

  private reportValue(field: Field, value: string, reason: string, isRowOmitted: boolean): void {
    const { id } = this.record.values;
    const rowDescription = id && field !== 'id' ? `site of ${id}` : 'row';
    this.problems.push({
      location: this.record.getLocation(field),
      value,
      reason: isRowOmitted ? `${reason}; ${rowDescription} left out` : reason,
    });
  }
}
