import * as v from 'valibot';

import { createSortedKeyTable, findRowsByPrefix } from '@/domain/key-table';
import { AGE_GROUPS, TARGET_GROUPS } from '@/domain/provider';
import {
  type ContentIndex,
  createTag,
  MAX_SYNONYM_TARGET_COUNT,
  type SynonymTable,
  TAG_PREFIX,
} from '@/domain/search-index';
import { removeStopWords } from '@/domain/search-term';
import { normalizeSearchText, parseSearchTerms } from '@/domain/text-match';

import { getUniqueValues } from '../collections';
import { readYamlFile } from './parse-yaml';

const PhraseListSchema = v.pipe(
  v.string(),
  v.transform((text) => text.split(',')),
  v.check((phrases) => phrases.every((phrase) => normalizeSearchText(phrase) !== ''), 'Empty phrase'),
);

function createTagListSchema(contentIndexes: ContentIndex[]): v.GenericSchema<unknown, string[]> {
  const knownTags = new Set([
    ...contentIndexes.flatMap((index) => findRowsByPrefix(index.words, TAG_PREFIX)).map((row) => row.key),
    ...[...TARGET_GROUPS, ...AGE_GROUPS].map((group) => createTag('group', group)),
  ]);
  const tagSchema = v.pipe(
    v.string(),
    v.check(
      (target) => knownTags.has(TAG_PREFIX + target),
      (issue) => `Unknown target "${issue.input}"`,
    ),
    v.transform((target) => TAG_PREFIX + target),
  );
  return v.pipe(v.array(tagSchema), v.nonEmpty(), v.maxLength(MAX_SYNONYM_TARGET_COUNT));
}

/** The phrases are spelled as the editor wrote them. */
type CompiledSynonyms = { table: SynonymTable; czechPhrases: string[]; slovakPhrases: string[] };

/** Each target must exist in at least one of `contentIndexes`. */
export function compileSynonyms(filePath: string, contentIndexes: ContentIndex[]): CompiledSynonyms {
  const phraseLists = { cs: PhraseListSchema, sk: PhraseListSchema };
  const fileSchema = v.strictObject({
    stopWords: v.strictObject(phraseLists),
    groups: v.array(v.strictObject({ targets: createTagListSchema(contentIndexes), ...phraseLists })),
  });
  const file = readYamlFile(fileSchema, filePath);

  const stopWords = getUniqueValues([...file.stopWords.cs, ...file.stopWords.sk].flatMap(parseSearchTerms));
  const createPhraseKey = (phrase: string): string =>
    removeStopWords(parseSearchTerms(phrase), stopWords).join(' ');
  const phrases = createSortedKeyTable(
    file.groups.flatMap(({ cs, sk }, groupIndex) =>
      getUniqueValues([...cs, ...sk].map(createPhraseKey)).map((key): [string, string] => [
        key,
        String(groupIndex),
      ]),
    ),
  );

  return {
    table: {
      stopWords,
      phrases,
      tagGroups: file.groups.map(({ targets }) => targets),
    },
    czechPhrases: file.groups.flatMap(({ cs }) => cs),
    slovakPhrases: file.groups.flatMap(({ sk }) => sk),
  };
}
