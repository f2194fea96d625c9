import * as v from 'valibot';

import { parseDate } from '../../normalizers/date';

export const TextSchema = v.pipe(v.union([v.string(), v.number()]), v.transform(String), v.trim());

/** Parses a reference such as `{ id: "DenVTydnu/pon" }` into its code, `pon`. */
export const CodeSchema = v.pipe(
  v.object({ id: v.string() }),
  v.transform(({ id }) => id.slice(id.indexOf('/') + 1)),
);

export const EndDateSchema = v.nullish(
  v.pipe(v.string(), v.transform(parseDate), v.string('Invalid date: Expected YYYY-MM-DD')),
  null,
);
