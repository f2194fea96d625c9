import { type Article, CALCULATOR_IDS } from '@/domain/article';
import { listArticlePassages } from '@/domain/article-passages';
import { HELP_TYPES } from '@/domain/help-type';
import type { Helpline } from '@/domain/helpline';
import { type ContentIndex, createTag, FIELD_WEIGHTS, type SearchTarget } from '@/domain/search-index';
import { parseSearchTerms } from '@/domain/text-match';
import { getWordStem } from '@/domain/word-stem';

import { groupItems } from '../collections';
import { buildWordIndex, type IndexEntry } from './build-word-index';

const MIN_REPETITION_COUNT = 3;

type ContentEntry = IndexEntry & { target: SearchTarget };

/** Help types and calculators have no text here: their names in both languages are synonyms. */
export function buildContentIndex(articles: Article[], helplines: Helpline[]): ContentIndex {
  const entries = [
    ...HELP_TYPES.map((helpType) => createEntry({ kind: 'help_type', helpType }, helpType)),
    ...articles.map(createArticleEntry),
    ...CALCULATOR_IDS.map((calculatorId) => createEntry({ kind: 'calculator', calculatorId }, calculatorId)),
    ...helplines.map(createHelplineEntry),
  ];
  return { ...buildWordIndex(entries), targets: entries.map(({ target }) => target) };
}

function createEntry(target: SearchTarget, id: string, fields: IndexEntry['fields'] = []): ContentEntry {
  return { target, tags: [createTag(target.kind, id)], fields };
}

function createArticleEntry(article: Article): ContentEntry {
  const headings = article.body.flatMap((block) => (block.kind === 'heading' ? block.text : []));
  const bodyText = listArticlePassages(article).join(' ');
  const repeatedWords = [...groupItems(parseSearchTerms(bodyText), (word) => [getWordStem(word)]).values()]
    .filter((forms) => forms.length >= MIN_REPETITION_COUNT)
    .flat();

  return createEntry({ kind: 'article', articleId: article.id }, article.id, [
    { text: article.title, weight: FIELD_WEIGHTS.title },
    { text: article.summary, weight: FIELD_WEIGHTS.summary },
    { text: headings.join(' '), weight: FIELD_WEIGHTS.heading },
    { text: repeatedWords.join(' '), weight: FIELD_WEIGHTS.repeatedBody },
    { text: bodyText, weight: FIELD_WEIGHTS.body },
  ]);
}

function createHelplineEntry({ id, name, description, phone }: Helpline): ContentEntry {
  const nationalNumber = phone.replace('+420', '').replace('+421', '0');
  const groupedNumber = nationalNumber.replace(/0?\d{3}/g, '$& ');

  return createEntry({ kind: 'helpline', helplineId: id }, id, [
    { text: [name, nationalNumber, groupedNumber].join(' '), weight: FIELD_WEIGHTS.title },
    { text: description, weight: FIELD_WEIGHTS.heading },
  ]);
}
