import path from 'node:path';
import * as v from 'valibot';

import { type Article, ARTICLE_TOPICS } from '@/domain/article';
import { WebUrlSchema } from '@/domain/provider';

import { type ArticleContext, type CountryReferences, createLineContext } from './article-context';
import { compileBlocks } from './compile-blocks';
import { compileText } from './compile-text';
import { ContentError } from './content-error';
import { parseYaml } from './parse-yaml';
import { calculateReadingMinutes } from './reading-time';

const FRONT_MATTER = /^(---\n[\s\S]*?\n)---\n/;
const ARTICLE_ID = /^[a-z0-9]+(-[a-z0-9]+)*$/;
const MAX_SUMMARY_LENGTH = 44;

const TextSchema = v.pipe(v.string(), v.nonEmpty());

const FrontMatterSchema = v.strictObject({
  title: TextSchema,
  summary: v.pipe(TextSchema, v.maxLength(MAX_SUMMARY_LENGTH)),
  topic: v.picklist(ARTICLE_TOPICS),
  order: v.number(),
  updatedAt: v.pipe(v.string(), v.isoDate()),
  sources: v.pipe(v.array(v.strictObject({ title: TextSchema, url: WebUrlSchema })), v.nonEmpty()),
});

/** `order` is the position within the article's topic. */
type CompiledArticle = { article: Article; order: number };

export function compileArticle(
  fileText: string,
  filePath: string,
  country: CountryReferences,
): CompiledArticle {
  const source = fileText
    .replace(/^\ufeff/, '')
    .replaceAll('\r\n', '\n')
    .normalize();
  const articleId = path.basename(filePath, '.md');
  const location = { filePath, lineNumber: 1 };
  if (!ARTICLE_ID.test(articleId)) throw new ContentError(location, `Id "${articleId}" is not kebab-case`);

  const frontMatterSource = FRONT_MATTER.exec(source)?.[1];
  if (!frontMatterSource) throw new ContentError(location, 'Missing YAML front matter');
  const frontMatter = parseYaml(FrontMatterSchema, frontMatterSource, filePath);
  const context: ArticleContext = { ...country, articleId, location, checklistIds: new Set() };

  function compileField(key: 'title' | 'summary'): string {
    const lineIndex = source.split('\n').findIndex((line) => line.startsWith(`${key}:`));
    return compileText(frontMatter[key], createLineContext(context, lineIndex + 1));
  }

  // Blank lines replace the front matter, so that the parser's line numbers are those of the file.
  const markdown = source.replace(FRONT_MATTER, (match) => match.replace(/.+/g, ''));
  const body = compileBlocks(markdown, context);
  if (body.length === 0) throw new ContentError(location, 'The article has no body');

  const article = {
    id: articleId,
    countryCode: country.countryCode,
    topic: frontMatter.topic,
    title: compileField('title'),
    summary: compileField('summary'),
    readingMinutes: calculateReadingMinutes(body),
    body,
    sources: frontMatter.sources,
    updatedAt: frontMatter.updatedAt,
  };
  return { article, order: frontMatter.order };
}
