import * as v from 'valibot';

import { PhoneSchema } from './provider';

export const HelplineSchema = v.strictObject({
  id: v.string(),
  kind: v.picklist(['emergency', 'support', 'advice']),
  name: v.string(),
  description: v.string(),
  phone: PhoneSchema,
  isFree: v.boolean(),
  isAlwaysOpen: v.boolean(),
  /** Null where the line is always open, or where its hours are not confirmed. */
  hours: v.nullable(v.string()),
});
export type Helpline = v.InferOutput<typeof HelplineSchema>;
