import type { Article, TextSpan } from '@/domain/article';

export function createSpans(text: string): TextSpan[] {
  return [{ text, isStrong: false }];
}

/** Creates an invented Czech article, by default without a body. */
export function createArticle(overrides: Partial<Article> = {}): Article {
  return {
    id: 'invented',
    countryCode: 'CZ',
    topic: 'benefits',
    title: 'Titulek',
    summary: 'Shrnutí',
    readingMinutes: 1,
    body: [],
    sources: [],
    updatedAt: '2027-01-08',
    ...overrides,
  };
}
