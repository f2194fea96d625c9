import type { Article } from '@/domain/article';
import { listArticlePassages } from '@/domain/article-passages';
import { listMatchingTerms, type SearchTerm } from '@/domain/search-term';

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

/** Returns the first heading or sentence that matches a term which the title and the summary do not. */
export function findArticleExcerpt(article: Article, terms: SearchTerm[]): string | undefined {
  const visibleText = `${article.title} ${article.summary}`;
  const passage = findHiddenMatch(visibleText, listArticlePassages(article), terms);
  return passage && findHiddenMatch(visibleText, passage.split(SENTENCE_BOUNDARY), terms);
}
