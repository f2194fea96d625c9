import type { CountryCode } from '@/domain/country';
import type { RateTable } from '@/domain/rate';

import type { SourceLocation } from './content-error';

/** Everything that a country's articles can refer to. */
export type CountryReferences = {
  countryCode: CountryCode;
  rateTable: RateTable;
  articleIds: string[];
  helplineIds: string[];
};

/** `location` is the block being compiled. `checklistIds` collects the ids that the article has used. */
export type ArticleContext = CountryReferences & {
  articleId: string;
  location: SourceLocation;
  checklistIds: Set<string>;
};

export function createLineContext(context: ArticleContext, lineNumber: number): ArticleContext {
  return { ...context, location: { ...context.location, lineNumber } };
}
