import type { ArticleBlock } from '@/domain/article';

import { type ArticleContext, createLineContext } from './article-context';
import { compileLink } from './compile-link';
import { compileList } from './compile-list';
import { compilePlainText, compileSpans } from './compile-text';
import { ContentError } from './content-error';
import { type MarkdownNode, parseMarkdown } from './markdown-tree';

const CALLOUT_TONES = new Map<string, 'tip' | 'warning'>([
  ['[!TIP]', 'tip'],
  ['[!WARNING]', 'warning'],
]);

function compileHeading(node: MarkdownNode, context: ArticleContext): ArticleBlock {
  if (node.token.markup !== '##') {
    throw new ContentError(context.location, `Unsupported heading "${node.token.markup}". Use "##"`);
  }
  return { kind: 'heading', text: compilePlainText(node.children, context) };
}

function compileParagraph(node: MarkdownNode, context: ArticleContext): ArticleBlock {
  const [firstNode] = node.children;
  if (firstNode?.type === 'link' && node.children.length === 1) return compileLink(firstNode, context);
  return { kind: 'para', spans: compileSpans(node.children, context) };
}

function compileCallout(node: MarkdownNode, context: ArticleContext): ArticleBlock {
  const [marker, lineBreak, ...textNodes] = node.children[0]?.children ?? [];
  const tone = CALLOUT_TONES.get(marker?.token.content ?? '');
  if (!tone || lineBreak?.type !== 'softbreak' || node.children.length !== 1) {
    throw new ContentError(context.location, 'A callout must be [!TIP] or [!WARNING], then one paragraph');
  }
  return { kind: 'callout', tone, spans: compileSpans(textNodes, context) };
}

function compileBlock(node: MarkdownNode, context: ArticleContext): ArticleBlock {
  switch (node.type) {
    case 'heading':
      return compileHeading(node, context);
    case 'paragraph':
      return compileParagraph(node, context);
    case 'blockquote':
      return compileCallout(node, context);
    case 'bullet_list':
    case 'ordered_list':
      return compileList(node, context);
    default:
      throw new ContentError(context.location, `Unsupported block construct "${node.type}"`);
  }
}

export function compileBlocks(markdown: string, context: ArticleContext): ArticleBlock[] {
  return parseMarkdown(markdown).map((node) =>
    compileBlock(node, createLineContext(context, node.lineNumber)),
  );
}
