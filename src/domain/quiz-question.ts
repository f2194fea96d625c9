import * as v from 'valibot';

import { HELP_TYPES } from './help-type';

const LocalizedTextSchema = v.strictObject({ cs: v.string(), sk: v.string() });

export const QuizQuestionSchema = v.strictObject({
  id: v.string(),
  order: v.number(),
  text: LocalizedTextSchema,
  /** Shown under a recommendation to which this question contributed most. */
  reason: LocalizedTextSchema,
  weights: v.record(v.picklist(HELP_TYPES), v.number()),
  /** Whether "yes" adds the link to rest and helplines to the result. */
  hasRestLink: v.boolean(),
});
export type QuizQuestion = v.InferOutput<typeof QuizQuestionSchema>;
