import type { Article } from '@/domain/article';
import { createSearchTerm } from '@/domain/search-term';

import { findArticleExcerpt } from './find-excerpt';

const article: Article = {
  id: 'example',
  countryCode: 'CZ',
  topic: 'costs',
  title: 'Ceny služeb',
  summary: 'Co se platí',
  readingMinutes: 1,
  body: [
    { kind: 'heading', text: 'Doprava' },
    { kind: 'para', spans: [{ text: 'Oběd stojí 100 Kč.', isStrong: false }] },
    { kind: 'para', spans: [{ text: 'Ceny se liší. Obědy vám dovezou.', isStrong: false }] },
  ],
  sources: [],
  updatedAt: '2027-01-08',
};

test.each([
  ['returns a matching heading', 'dopravu', 'Doprava'],
  ['skips a passage with an amount', 'obed', 'Obědy vám dovezou.'],
  ['returns nothing where the title matches', 'ceny', undefined],
])('%s', (_, text, expected) => {
  expect(findArticleExcerpt(article, [createSearchTerm(text)])).toBe(expected);
});
