import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import * as v from 'valibot';

import { type Article, ARTICLE_TOPICS, REQUIRED_ARTICLE_IDS } from '@/domain/article';
import type { Content, CountryContent } from '@/domain/content';
import type { CountryCode } from '@/domain/country';
import { type Helpline, HelplineSchema } from '@/domain/helpline';
import { type QuizQuestion, QuizQuestionSchema } from '@/domain/quiz-question';
import { RateTableSchema } from '@/domain/rate';

import type { CountryReferences } from './article-context';
import { compileArticle } from './compile-article';
import { compileSynonyms } from './compile-synonyms';
import { ContentError } from './content-error';
import { readYamlFile } from './parse-yaml';
import { buildContentIndex } from '../output/build-content-index';
import { buildVocabulary } from '../output/build-word-index';

const DEFAULT_CONTENT_DIRECTORY = path.resolve(__dirname, '../../content');

function readYamlList<Item extends { id: string }>(
  itemSchema: v.GenericSchema<unknown, Item>,
  filePath: string,
): Item[] {
  const listSchema = v.pipe(
    v.array(itemSchema),
    v.checkItems(
      (item, index, items) => items.findIndex(({ id }) => id === item.id) === index,
      (issue) => `Duplicate id "${issue.input.id}"`,
    ),
  );
  return readYamlFile(listSchema, filePath);
}

function compileHelplines(filePath: string): Helpline[] {
  return readYamlList(HelplineSchema, filePath).sort(
    (first, second) => Number(second.isAlwaysOpen) - Number(first.isAlwaysOpen),
  );
}

function compileArticles(directory: string, country: Omit<CountryReferences, 'articleIds'>): Article[] {
  const articleIds = readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.md'))
    .map((fileName) => path.basename(fileName, '.md'))
    .sort();

  const missingId = REQUIRED_ARTICLE_IDS.find((articleId) => !articleIds.includes(articleId));
  if (missingId) {
    const filePath = path.join(directory, `${missingId}.md`);
    throw new ContentError({ filePath, lineNumber: 1 }, `Missing required article "${missingId}"`);
  }

  const articles = articleIds
    .map((articleId) => path.join(directory, `${articleId}.md`))
    .map((filePath) => compileArticle(readFileSync(filePath, 'utf8'), filePath, { ...country, articleIds }))
    .sort((first, second) => first.order - second.order)
    .map(({ article }) => article);
  return ARTICLE_TOPICS.flatMap((topic) => articles.filter((article) => article.topic === topic));
}

type CompiledCountry = Omit<CountryContent, 'vocabulary'>;

function compileCountry(contentDirectory: string, countryCode: CountryCode): CompiledCountry {
  const directory = path.join(contentDirectory, countryCode.toLowerCase());
  const rateTable = readYamlFile(RateTableSchema, path.join(directory, 'rates.yaml'));
  const helplines = compileHelplines(path.join(directory, 'helplines.yaml'));
  const helplineIds = helplines.map((helpline) => helpline.id);
  const articles = compileArticles(path.join(directory, 'articles'), { countryCode, rateTable, helplineIds });
  return { articles, helplines, rateTable, searchIndex: buildContentIndex(articles, helplines) };
}

function addVocabulary(country: CompiledCountry, synonymPhrases: string[]): CountryContent {
  const titles = country.articles.flatMap(({ title, summary }) => [title, summary]);
  return { ...country, vocabulary: buildVocabulary([...synonymPhrases, ...titles]) };
}

function compileQuizQuestions(filePath: string): QuizQuestion[] {
  return readYamlList(QuizQuestionSchema, filePath).sort((first, second) => first.order - second.order);
}

/** Throws a ContentError with the file and line of the first invalid input. */
export function compileContent(contentDirectory = DEFAULT_CONTENT_DIRECTORY): Content {
  const czechContent = compileCountry(contentDirectory, 'CZ');
  const slovakContent = compileCountry(contentDirectory, 'SK');
  const { table, czechPhrases, slovakPhrases } = compileSynonyms(
    path.join(contentDirectory, 'synonyms.yaml'),
    [czechContent.searchIndex, slovakContent.searchIndex],
  );

  return {
    countries: {
      CZ: addVocabulary(czechContent, [...czechPhrases, ...slovakPhrases]),
      SK: addVocabulary(slovakContent, [...slovakPhrases, ...czechPhrases]),
    },
    synonyms: table,
    quizQuestions: compileQuizQuestions(path.join(contentDirectory, 'self-test.yaml')),
  };
}
