import { joinSpans, type TextSpan } from '@/domain/article';
import { formatRate } from '@/domain/rate';

import { type ArticleContext, createLineContext } from './article-context';
import { ContentError, type SourceLocation } from './content-error';
import type { MarkdownNode } from './markdown-tree';

const RATE_PLACEHOLDER = /\{\{(.*?)\}\}/g;
const LITERAL_AMOUNT =
  /\d[\d\s.,–-]*(?:tis(?:\.|íc\p{L}*)\s)?(?:Kč|CZK|kor[uú]n|€|eur[oaá]?(?!\p{L}))|€\s?\d+/iu;
const UNPARSED_MARKUP = /\*\*|[{}[\]|]/;

function rejectLiteralAmount(source: string, location: SourceLocation): void {
  const literalAmount = LITERAL_AMOUNT.exec(source);
  if (literalAmount) {
    throw new ContentError(location, `Literal amount "${literalAmount[0]}". Use a {{key}} from rates.yaml`);
  }
}

function getSourceText(node: MarkdownNode): string {
  if (node.type === 'softbreak') return ' ';
  return node.token.content + node.children.map(getSourceText).join('');
}

/** Replaces rate placeholders with their values. */
export function compileText(source: string, context: ArticleContext): string {
  const { location, rateTable, countryCode } = context;
  rejectLiteralAmount(source, location);

  const text = source.replace(RATE_PLACEHOLDER, (_, key: string) => {
    const rate = Object.hasOwn(rateTable.rates, key) ? rateTable.rates[key] : undefined;
    if (!rate) throw new ContentError(location, `Unknown rate "${key}"`);
    return formatRate(rate, countryCode);
  });

  const markup = UNPARSED_MARKUP.exec(text);
  if (markup) throw new ContentError(location, `Unsupported markup "${markup[0]}" in "${source}"`);
  return text;
}

function compileInlineNode(node: MarkdownNode, context: ArticleContext): TextSpan[] {
  const lineContext = createLineContext(context, node.lineNumber);
  switch (node.type) {
    case 'text':
      return [{ text: compileText(node.token.content, lineContext), isStrong: false }];
    case 'softbreak':
      return [{ text: ' ', isStrong: false }];
    case 'strong':
      return compileSpans(node.children, context).map((span) => ({ ...span, isStrong: true }));
    default:
      throw new ContentError(lineContext.location, `Unsupported inline construct "${node.type}"`);
  }
}

export function compileSpans(nodes: MarkdownNode[], context: ArticleContext): TextSpan[] {
  const mergedSpans: TextSpan[] = [];
  for (const span of nodes.flatMap((node) => compileInlineNode(node, context))) {
    const previousSpan = mergedSpans.at(-1);
    if (previousSpan?.isStrong === span.isStrong) {
      previousSpan.text += span.text;
    } else {
      mergedSpans.push(span);
    }
  }
  // An amount can cross a node boundary, as in `**900** Kč`.
  const { location } = createLineContext(context, nodes[0]?.lineNumber ?? context.location.lineNumber);
  rejectLiteralAmount(nodes.map(getSourceText).join(''), location);
  return mergedSpans;
}

/** For headings, link labels and checklist items, which the app renders in one font weight. */
export function compilePlainText(nodes: MarkdownNode[], context: ArticleContext): string {
  return joinSpans(compileSpans(nodes, context)).trim();
}
