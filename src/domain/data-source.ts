import * as v from 'valibot';

import { HELP_TYPES } from './help-type';
import { WebUrlSchema } from './provider';

/** The credit and coverage of one source of providers. */
export const DataSourceSchema = v.object({
  id: v.string(),
  title: v.string(),
  publisher: v.string(),
  url: v.nullable(WebUrlSchema),
  licence: v.nullable(v.string()),
  dataDate: v.pipe(v.string(), v.isoDate()),
  /** The help types that the source covers nationwide. */
  completeHelpTypes: v.array(v.picklist(HELP_TYPES)),
});
export type DataSource = v.InferOutput<typeof DataSourceSchema>;
