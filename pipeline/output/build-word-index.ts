import { createKeyTable, createSortedKeyTable } from '@/domain/key-table';
import { FIELD_WEIGHTS, type Vocabulary, WEIGHT_BIT_COUNT, type WordIndex } from '@/domain/search-index';
import { splitWords } from '@/domain/search-term';
import { normalizeSearchText, parseSearchTerms } from '@/domain/text-match';

import { getUniqueItems, groupItems } from '../collections';

const CORRECTABLE_WORD = /^[a-z]{4,}$/;

export type IndexEntry = { tags: string[]; fields: { text: string; weight: number }[] };

export function buildWordIndex(entries: IndexEntry[]): WordIndex {
  const postingsByWord = new Map<string, number[]>();
  entries.forEach((entry, entryIndex) => {
    for (const [word, weight] of getWordWeights(entry)) {
      const postings = postingsByWord.get(word) ?? [];
      postings.push((entryIndex << WEIGHT_BIT_COUNT) | weight);
      postingsByWord.set(word, postings);
    }
  });

  return {
    entryCount: entries.length,
    words: createSortedKeyTable(
      [...postingsByWord].map(([word, postings]) => [word, JSON.stringify(postings)]),
    ),
  };
}

function getWordWeights({ tags, fields }: IndexEntry): Map<string, number> {
  const weights = new Map<string, number>(tags.map((tag) => [tag, FIELD_WEIGHTS.tag]));
  for (const { text, weight } of fields) {
    for (const word of parseSearchTerms(text)) weights.set(word, Math.max(weight, weights.get(word) ?? 0));
  }
  return weights;
}

export function buildVocabulary(texts: string[]): Vocabulary {
  const words = [...groupItems(texts.flatMap(splitWords), (spelling) => [spelling]).values()]
    .sort((left, right) => right.length - left.length)
    .map(([spelling]) => ({ spelling, searchKey: normalizeSearchText(spelling) }))
    .filter(({ searchKey }) => CORRECTABLE_WORD.test(searchKey));
  const uniqueWords = getUniqueItems(words, ({ searchKey }) => searchKey);
  return createKeyTable(uniqueWords.map(({ searchKey, spelling }) => [searchKey, spelling]));
}
