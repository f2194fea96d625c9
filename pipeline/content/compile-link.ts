import * as v from 'valibot';

import { type ArticleBlock, CALCULATOR_IDS, type LinkTarget } from '@/domain/article';
import { HELP_TYPES } from '@/domain/help-type';
import { WebUrlSchema } from '@/domain/provider';

import type { ArticleContext } from './article-context';
import { compilePlainText } from './compile-text';
import { ContentError } from './content-error';
import type { MarkdownNode } from './markdown-tree';

function resolveLinkTarget(href: string, context: ArticleContext): LinkTarget | null {
  const [, scheme, id = ''] = /^([a-z-]+):(.*)$/.exec(href) ?? [];
  switch (scheme) {
    case 'help-type':
      return v.is(v.picklist(HELP_TYPES), id) ? { kind: 'help_type', helpType: id } : null;
    case 'calculator':
      return v.is(v.picklist(CALCULATOR_IDS), id) ? { kind: 'calculator', calculatorId: id } : null;
    case 'article':
      return context.articleIds.includes(id) ? { kind: 'article', articleId: id } : null;
    case 'helpline':
      return context.helplineIds.includes(id) ? { kind: 'helpline', helplineId: id } : null;
    case 'https':
      return v.is(WebUrlSchema, href) ? { kind: 'web', url: href } : null;
    default:
      return null;
  }
}

export function compileLink(node: MarkdownNode, context: ArticleContext): ArticleBlock {
  const href = node.token.attrGet('href') ?? '';
  const target = resolveLinkTarget(href, context);
  if (!target) throw new ContentError(context.location, `Broken link "${href}"`);

  const text = compilePlainText(node.children, context);
  if (text === '') throw new ContentError(context.location, `Link "${href}" has no text`);
  return { kind: 'link', text, target };
}
