import { createSearchTerm } from '@/domain/search-term';
import { createArticle, createSpans } from '@test/create-article';

import { findArticleExcerpt } from './find-excerpt';

const article = createArticle({
  title: 'Ceny služeb',
  summary: 'Co se platí',
  body: [
    { kind: 'heading', text: 'Doprava' },
    { kind: 'para', spans: createSpans('Oběd stojí 100 Kč.') },
    { kind: 'para', spans: createSpans('Ceny se liší. Obědy vám dovezou.') },
  ],
});

test.each([
  ['returns a matching heading', 'dopravu', 'Doprava'],
  ['skips a passage with an amount', 'obed', 'Obědy vám dovezou.'],
  ['returns nothing where the title matches', 'ceny', undefined],
])('%s', (_, text, expected) => {
  expect(findArticleExcerpt(article, [createSearchTerm(text)])).toBe(expected);
});
