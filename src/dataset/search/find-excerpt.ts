import type { Article } from '@/domain/article';
import { listArticlePassages } from '@/domain/article-passages';
import { listMatchingTerms, type SearchTerm } from '@/domain/search-term';

const AMOUNT_UNIT = /Kč|€|%/;
const SENTENCE_BOUNDARY = /(?<=[.?!]“?)\s(?=[A-ZÁČĎÉÍĽŇÓŘŠŤÚÝŽ„])/;

/** Returns the first of `texts` that matches a term which `visibleText` does not. It explains a result. */
export function findHiddenMatch(
  visibleText: string,
  texts: string[],
  terms: SearchTerm[],
): string | undefined {
  const visibleTerms = listMatchingTerms(visibleText, terms);
  const hiddenTerms = terms.filter((term) => !visibleTerms.includes(term));
  if (hiddenTerms.length === 0) return undefined;

  return texts.find((text) => listMatchingTerms(text, hiddenTerms).length > 0);
}

/** Returns the first heading or sentence that matches, unless the title or the summary shows a match. */
export function findArticleExcerpt(article: Article, terms: SearchTerm[]): string | undefined {
  const hasMatch = (text: string): boolean => listMatchingTerms(text, terms).length > 0;
  if (hasMatch(`${article.title} ${article.summary}`)) return undefined;

  // An amount without the conditions around it would mislead.
  const passage = listArticlePassages(article).find((text) => hasMatch(text) && !AMOUNT_UNIT.test(text));
  return passage?.split(SENTENCE_BOUNDARY).find(hasMatch);
}
