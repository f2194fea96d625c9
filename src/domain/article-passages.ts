import { type Article, type ArticleBlock, joinSpans } from './article';

function listBlockPassages(block: ArticleBlock): string[] {
  switch (block.kind) {
    case 'heading':
      return [block.text];
    case 'para':
    case 'callout':
      return [joinSpans(block.spans)];
    case 'list':
      return block.items.map(joinSpans);
    case 'checklist':
      return block.items.flatMap(({ text, detail }) => (detail === null ? [text] : [text, detail]));
    case 'link':
      // Its text describes another screen.
      return [];
  }
}

/** Returns the searchable text of each heading, paragraph and list item. */
export function listArticlePassages(article: Article): string[] {
  return article.body.flatMap(listBlockPassages);
}
