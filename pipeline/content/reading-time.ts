import { type ArticleBlock, joinSpans } from '@/domain/article';

const WORDS_PER_MINUTE = 150;

function getBlockText(block: ArticleBlock): string {
  switch (block.kind) {
    case 'heading':
    case 'link':
      return block.text;
    case 'para':
    case 'callout':
      return joinSpans(block.spans);
    case 'list':
      return block.items.map(joinSpans).join(' ');
    case 'checklist':
      return block.items.map((item) => `${item.text} ${item.detail ?? ''}`).join(' ');
  }
}

export function calculateReadingMinutes(blocks: ArticleBlock[]): number {
  const wordCount = blocks.map(getBlockText).join(' ').trim().split(/\s+/).length;
  return Math.ceil(wordCount / WORDS_PER_MINUTE);
}
