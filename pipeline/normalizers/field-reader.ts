import type { Problem } from '../problem';
import { type Field, REQUIRED_FIELDS, type SiteRecord } from './site-record';
import { isBlank, normalizeText, splitList } from './text';

export type FieldRule<T> = {
  /** Returns null for an unusable value. */
  parse: (text: string) => T | null;
  reason: string;
  split?: (text: string) => string[];
};

/** Once `4,20602E+11` is formatted as a number again, it is `420602000000`: valid, but someone else's phone. */
const DESTROYED_VALUE = /^(\d([.,]\d+)?E\+\d+|42[01]\d{3}0{6}|#[\p{Lu}_/0]+[!?]|#N\/A|#{3,})$/iu;
const DESTROYED_REASON = 'Excel destroyed the value; format the column as Text and type it again';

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
    if (DESTROYED_VALUE.test(text)) {
      this.reportValue(field, text, DESTROYED_REASON, isRequired);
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

  private reportValue(field: Field, value: string, reason: string, isRowLeftOut: boolean): void {
    const { id } = this.record.values;
    const rowDescription = id ? `site of ${id}` : 'row';
    this.problems.push({
      location: this.record.getLocation(field),
      value,
      reason: isRowLeftOut ? `${reason}; ${rowDescription} left out` : reason,
    });
  }
}
