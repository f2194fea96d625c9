import type { TFunction } from 'i18next';

import {
  joinSpans,
  type Article,
  type ArticleBlock,
  type ChecklistItem,
  type LinkTarget,
} from '@/domain/article';
import type { Helpline } from '@/domain/helpline';
import { formatDate } from '@/i18n/format-date';
import { formatPhone, formatSpokenPhone } from '@/i18n/format-phone';

/** A speech engine may read the groups of `5 400` as two numbers. */
const THOUSANDS_SEPARATOR = /(?<=\d)\u00a0(?=\d{3})/g;

/** Leaves out the user's ticks, and the links that work only inside the app. */
export function formatSharedArticle(t: TFunction, article: Article, helplines: Helpline[]): string {
  const sourceLines = article.sources.map(({ title, url }) => `${title}: ${url}`);
  const paragraphs = [
    article.title,
    ...article.body.map((block) => formatSharedBlock(t, block, helplines)),
    [t('guides.sources').toUpperCase(), ...sourceLines].join('\n'),
    `${t('guides.shareCredit', { date: formatDate(article.updatedAt) })} ${t('guides.disclaimer')}`,
  ];
  return paragraphs.filter((paragraph) => paragraph !== null).join('\n\n');
}

function formatSharedBlock(t: TFunction, block: ArticleBlock, helplines: Helpline[]): string | null {
  switch (block.kind) {
    case 'heading':
      return block.text.toUpperCase();
    case 'para':
      return joinSpans(block.spans);
    case 'callout':
      return `${t(`guides.callouts.${block.tone}`)}: ${joinSpans(block.spans)}`;
    case 'list':
      return block.items
        .map((spans, index) => `${formatListMarker(block.isOrdered, index)} ${joinSpans(spans)}`)
        .join('\n');
    case 'checklist':
      return block.items.map((item) => `☐ ${formatChecklistItem(item)}`).join('\n');
    case 'link': {
      if (block.target.kind === 'web') return `${block.text}: ${block.target.url}`;
      const helpline = findLinkedHelpline(block.target, helplines);
      return helpline ? `${block.text}: ${formatPhone(helpline.phone)}` : null;
    }
  }
}

/** Returns the title and one text for each block. Of the links, only helplines are spoken. */
export function listUtterances(article: Article, helplines: Helpline[]): string[] {
  return [article.title, ...article.body.map((block) => formatSpokenBlock(block, helplines))]
    .filter((text) => text !== null)
    .map((text) => text.replace(THOUSANDS_SEPARATOR, ''));
}

function formatSpokenBlock(block: ArticleBlock, helplines: Helpline[]): string | null {
  switch (block.kind) {
    case 'heading':
      return block.text;
    case 'para':
    case 'callout':
      return joinSpans(block.spans);
    case 'list':
      return block.items.map(joinSpans).join('\n');
    case 'checklist':
      return block.items.map(formatChecklistItem).join('\n');
    case 'link': {
      const helpline = findLinkedHelpline(block.target, helplines);
      return helpline ? `${block.text}: ${formatSpokenPhone(helpline.phone)}` : null;
    }
  }
}

export function formatListMarker(isOrdered: boolean, index: number): string {
  return isOrdered ? `${index + 1}.` : '•';
}

export function findLinkedHelpline(target: LinkTarget, helplines: Helpline[]): Helpline | undefined {
  return target.kind === 'helpline' ? helplines.find(({ id }) => id === target.helplineId) : undefined;
}

function formatChecklistItem({ text, detail }: ChecklistItem): string {
  if (detail === null) return text;
  return /[.?!:]$/.test(text) ? `${text} ${detail}` : `${text}. ${detail}`;
}
