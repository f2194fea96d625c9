import type { Field } from './site-record';

export const CORRUPTED_CELL_REASON = 'Excel destroyed the value; format the column as Text and type it again';

const CORRUPTED_PATTERNS = [
  /^\d([.,]\d+)?E\+\d+$/i,
  // Formatted as a number again, `4,20602E+11` is `420602000000`: a valid phone, but not the original one.
  /^42[01]\d{3}0{6}$/,
  // `+420-200000001` is evaluated as a subtraction, whose result has the digits of another phone.
  /^-\d{6,}$/,
  /^(#[\p{L}_/0]+[!?]|#N\/A|#{3,}|(Err|Chyba):\d{3})$/u,
];
/** `8-12` becomes a date cell, which Czech and Slovak Excel write to CSV as `08.XII`. */
const DATE_CELL = /^(\d{4}-\d\d-\d\d|\d\d?\.[IVX]+)$/;
const DATE_FIELDS: Field[] = ['updated_at', 'end_date'];

/** True where a spreadsheet has converted the typed value, so that it cannot be recovered. */
export function isCorruptedCell(field: Field, text: string): boolean {
  if (DATE_CELL.test(text)) return !DATE_FIELDS.includes(field);
  return CORRUPTED_PATTERNS.some((pattern) => pattern.test(text));
}
