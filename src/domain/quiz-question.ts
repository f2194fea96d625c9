import * as v from 'valibot';

import { HELP_TYPES } from './help-type';

const LocalizedTextSchema = v.strictObject({ cs: v.string(), sk: v.string() });

export const QuizQuestionSchema = v.strictObject({
  id: v.string(),
  order: v.number(),
  text: LocalizedTextSchema,
  weights: v.record(v.picklist(HELP_TYPES), v.number()),
});
export type QuizQuestion = v.InferOutput<typeof QuizQuestionSchema>;
