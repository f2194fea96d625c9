const TIME_SUFFIX = /[T ]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?( ?[AP]M|Z|[+-]\d{2}:?\d{2})?$/i;
const YEAR_FIRST = /^(\d{4})[-./](\d{1,2})[-./](\d{1,2})$/;
const DAY_FIRST = /^(\d{1,2})\. ?(\d{1,2})\. ?(\d{4}|\d{2})$/;

/** Parses `2027-01-08` and `8. 1. 2027`. Refuses `1/8/2027`, whose order of day and month is unknown. */
export function parseDate(text: string): string | null {
  const dateText = text
    .replace(TIME_SUFFIX, '')
    .replace(DAY_FIRST, (_match, day: string, month: string, year: string) =>
      [year.padStart(4, '20'), month, day].join('-'),
    );
  const [, year, month, day] = YEAR_FIRST.exec(dateText) ?? [];
  if (!year || !month || !day) return null;

  const isoDate = `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`;
  // Date rolls 31 February over into March, and serialises month 13 as null.
  const isRealDate = String(new Date(isoDate).toJSON()).startsWith(isoDate);
  return isRealDate ? isoDate : null;
}
