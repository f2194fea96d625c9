import type { CountryCode } from './country';
import type { HelpType } from './help-type';

export const ARTICLE_TOPICS = ['benefits', 'first_steps', 'choose_home', 'apply', 'costs'] as const;
export type ArticleTopic = (typeof ARTICLE_TOPICS)[number];

/** The articles that screens link to. Every country must have them. */
export const REQUIRED_ARTICLE_IDS = [
  'first-steps',
  'hospital-discharge',
  'preparing-the-home',
  'when-you-cannot-go-on',
  'dying-at-home',
  'benefits-overview',
  'care-allowance',
  'carers-leave',
  'choosing-a-home',
  'home-costs',
] as const;
export type RequiredArticleId = (typeof REQUIRED_ARTICLE_IDS)[number];

export const CALCULATOR_IDS = ['allowance', 'leave-income', 'home-cost'] as const;
export type CalculatorId = (typeof CALCULATOR_IDS)[number];

export type LinkTarget =
  | { kind: 'help_type'; helpType: HelpType }
  | { kind: 'article'; articleId: string }
  | { kind: 'calculator'; calculatorId: CalculatorId }
  | { kind: 'helpline'; helplineId: string }
  | { kind: 'web'; url: string };

export type TextSpan = { text: string; isStrong: boolean };

/** `id` is stored when the item is checked, so it must be stable across releases and unique across countries. */
export type ChecklistItem = { id: string; text: string; detail: string | null };

export type ArticleBlock =
  | { kind: 'heading'; text: string }
  | { kind: 'para'; spans: TextSpan[] }
  | { kind: 'list'; isOrdered: boolean; items: TextSpan[][] }
  | { kind: 'link'; text: string; target: LinkTarget }
  | { kind: 'callout'; tone: 'tip' | 'warning'; spans: TextSpan[] }
  | { kind: 'checklist'; items: ChecklistItem[] };

export type Article = {
  id: string;
  countryCode: CountryCode;
  topic: ArticleTopic;
  title: string;
  summary: string;
  readingMinutes: number;
  body: ArticleBlock[];
  sources: { title: string; url: string }[];
  updatedAt: string;
};

export function joinSpans(spans: TextSpan[]): string {
  return spans.map((span) => span.text).join('');
}
