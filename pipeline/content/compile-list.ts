import { type ArticleBlock, type ChecklistItem, joinSpans } from '@/domain/article';

import { type ArticleContext, createLineContext } from './article-context';
import { compilePlainText, compileSpans, compileText } from './compile-text';
import { ContentError } from './content-error';
import type { MarkdownNode } from './markdown-tree';

const CHECKBOX = '[ ] ';
const CHECKLIST_ID = /\{#([a-z0-9]+(?:-[a-z0-9]+)*)\}$/;

function getInlineNodes(item: MarkdownNode, context: ArticleContext): MarkdownNode[] {
  const [paragraph, extraNode] = item.children;
  if (paragraph?.type !== 'paragraph' || extraNode) {
    const { location } = createLineContext(context, (extraNode ?? item).lineNumber);
    throw new ContentError(location, 'A list item must be exactly one paragraph');
  }
  return paragraph.children;
}

function compileChecklistItem(item: MarkdownNode, listContext: ArticleContext): ChecklistItem {
  const context = createLineContext(listContext, item.lineNumber);
  const [checkbox, title, ...detailNodes] = getInlineNodes(item, context);
  if (checkbox?.token.content !== CHECKBOX || title?.type !== 'strong') {
    throw new ContentError(context.location, 'A checklist item must start with "[ ] **title**"');
  }

  const lastText = detailNodes.pop()?.token.content ?? '';
  const stableId = CHECKLIST_ID.exec(lastText)?.[1];
  if (!stableId) throw new ContentError(context.location, 'Missing checklist id. Append {#kebab-case-id}');
  if (context.checklistIds.has(stableId)) {
    throw new ContentError(context.location, `Duplicate checklist id "${stableId}"`);
  }
  context.checklistIds.add(stableId);

  const detailStart = joinSpans(compileSpans(detailNodes, context));
  const detailEnd = compileText(lastText.replace(CHECKLIST_ID, ''), context);
  return {
    id: `${context.countryCode.toLowerCase()}/${context.articleId}/${stableId}`,
    text: compilePlainText(title.children, context),
    detail: (detailStart + detailEnd).trim() || null,
  };
}

export function compileList(node: MarkdownNode, context: ArticleContext): ArticleBlock {
  const itemNodes = node.children.map((item) => getInlineNodes(item, context));
  const isChecklist = itemNodes.some(([firstNode]) => firstNode?.token.content.startsWith(CHECKBOX));
  if (isChecklist) {
    return { kind: 'checklist', items: node.children.map((item) => compileChecklistItem(item, context)) };
  }

  const startNumber = node.token.attrGet('start');
  if (startNumber !== null) {
    throw new ContentError(context.location, `A numbered list must start at 1, not ${startNumber}`);
  }
  return {
    kind: 'list',
    isOrdered: node.type === 'ordered_list',
    items: itemNodes.map((nodes) => compileSpans(nodes, context)),
  };
}
