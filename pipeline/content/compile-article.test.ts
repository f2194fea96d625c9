import type { Article } from '@/domain/article';

import type { CountryReferences } from './article-context';
import { compileArticle } from './compile-article';

const COUNTRY: CountryReferences = {
  countryCode: 'CZ',
  articleIds: ['appeal'],
  helplineIds: ['ambulance'],
  rateTable: {
    updatedAt: '2027-01-08',
    rates: {
      'allowance.amount': { value: 5400, unit: 'currency', validFrom: '2026-01-01', source: 'Act' },
      'allowance.share': { value: 60, unit: 'percent', validFrom: '2026-01-01', source: 'Act' },
      'allowance.multiplier': { value: 1.65, unit: 'number', validFrom: '2026-01-01', source: 'Act' },
    },
  },
};

// The body starts at line 11.
const FRONT_MATTER = `---
title: Title
summary: Summary
topic: benefits
order: 1
updatedAt: 2027-01-08
sources:
  - title: Act
    url: https://example.org/act
---
`;

function compileBody(markdown: string, frontMatter = FRONT_MATTER): Article {
  return compileArticle(frontMatter + markdown, 'guide.md', COUNTRY).article;
}

describe('front matter', () => {
  test('becomes the article fields', () => {
    expect(compileBody('Text')).toMatchObject({
      id: 'guide',
      countryCode: 'CZ',
      topic: 'benefits',
      title: 'Title',
      summary: 'Summary',
      updatedAt: '2027-01-08',
      sources: [{ title: 'Act', url: 'https://example.org/act' }],
    });
  });

  test('accepts a file saved on Windows', () => {
    expect(compileBody('Text', `\ufeff${FRONT_MATTER.replaceAll('\n', '\r\n')}`).title).toBe('Title');
  });

  test.each([
    ['topic: benefits', 'topic: money', 'guide.md:4: topic:'],
    ['Summary', 'x'.repeat(45), 'guide.md:3: summary:'],
    ['Summary', 'Až 900 Kč', 'guide.md:3: Literal amount "900 Kč"'],
    ['2027-01-08', '8. 1. 2027', 'guide.md:6: updatedAt:'],
    ['https://example.org/act', 'example.org', 'guide.md:9: sources.0.url:'],
    ['order: 1', 'title: Again', 'guide.md:5: duplicated mapping key'],
    ['---\n', '', 'guide.md:1: Missing YAML front matter'],
  ])('rejects %j changed to %j', (original, replacement, expectedMessage) => {
    expect(() => compileBody('Text', FRONT_MATTER.replace(original, replacement))).toThrow(expectedMessage);
  });
});

describe('blocks', () => {
  const span = { text: 'Text', isStrong: false };

  test.each([
    ['## Text', { kind: 'heading', text: 'Text' }],
    ['Text**Bold**', { kind: 'para', spans: [span, { text: 'Bold', isStrong: true }] }],
    ['One\ntwo', { kind: 'para', spans: [{ text: 'One two', isStrong: false }] }],
    ['- Text\n- Text', { kind: 'list', isOrdered: false, items: [[span], [span]] }],
    ['1. Text', { kind: 'list', isOrdered: true, items: [[span]] }],
    ['> [!TIP]\n> Text', { kind: 'callout', tone: 'tip', spans: [span] }],
    ['> [!WARNING]\n> Text', { kind: 'callout', tone: 'warning', spans: [span] }],
  ])('compiles %j', (markdown, expectedBlock) => {
    expect(compileBody(markdown).body).toEqual([expectedBlock]);
  });

  test.each([
    ['- [ ] **Call** Ask today. {#call}', 'Ask today.'],
    ['- [ ] **Call** Ask **today** only.\n  {#call}', 'Ask today only.'],
    ['- [ ] **Call** {{allowance.share}} {#call}', '60\u00a0%'],
    ['- [ ] **Call** {#call}', null],
  ])('compiles the checklist %j', (markdown, detail) => {
    expect(compileBody(markdown).body).toEqual([
      { kind: 'checklist', items: [{ id: 'cz/guide/call', text: 'Call', detail }] },
    ]);
  });

  test.each([
    ['help-type:respite', { kind: 'help_type', helpType: 'respite' }],
    ['article:appeal', { kind: 'article', articleId: 'appeal' }],
    ['calculator:home-cost', { kind: 'calculator', calculatorId: 'home-cost' }],
    ['helpline:ambulance', { kind: 'helpline', helplineId: 'ambulance' }],
    ['https://example.org/', { kind: 'web', url: 'https://example.org/' }],
  ])('resolves the link %s', (href, target) => {
    expect(compileBody(`[Text](${href})`).body).toEqual([{ kind: 'link', text: 'Text', target }]);
  });

  test.each([
    ['{{allowance.amount}}', '5\u00a0400\u00a0Kč'],
    ['{{allowance.share}}', '60\u00a0%'],
    ['{{allowance.multiplier}}', '1,65'],
    ['112 európska linka', '112 európska linka'],
  ])('prints %s', (markdown, text) => {
    expect(compileBody(markdown).body).toEqual([{ kind: 'para', spans: [{ text, isStrong: false }] }]);
  });

  test('rounds the reading time up', () => {
    expect(compileBody('word '.repeat(151)).readingMinutes).toBe(2);
  });
});

describe('errors', () => {
  test.each([
    'help-type:taxi',
    'article:missing',
    'calculator:tax',
    'helpline:fire',
    'http://example.org',
    'tel:155',
  ])('rejects the link %s', (href) => {
    expect(() => compileBody(`Text\n\n[Text](${href})`)).toThrow(`guide.md:13: Broken link "${href}"`);
  });

  test.each(['5 400 Kč', '900,- Kč', '73,81 €', '€740', '740 eur', '5 tisíc korun', '**900** Kč', '900\nKč'])(
    'rejects the literal amount %j',
    (amount) => {
      expect(() => compileBody(`Text ${amount}.`)).toThrow('guide.md:11: Literal amount');
    },
  );

  test.each([
    ['Text\n{{allowance.missing}}', '12: Unknown rate "allowance.missing"'],
    ['{{constructor}}', '11: Unknown rate "constructor"'],
    ['{{allowance.amount}', '11: Unsupported markup "{"'],
    ['**Unclosed', '11: Unsupported markup "**"'],
    ['- [x] **Done** {#done}', '11: Unsupported markup "["'],
    ['### Text', '11: Unsupported heading "###"'],
    ['| A |\n| - |\n| 1 |', '11: Unsupported block construct "table"'],
    ['<div>Text</div>', '11: Unsupported block construct "html_block"'],
    ['![Text](image.png)', '11: Unsupported inline construct "image"'],
    ['_Text_', '11: Unsupported inline construct "em"'],
    ['See [Text](article:appeal)', '11: Unsupported inline construct "link"'],
    ['[](article:appeal)', '11: Link "article:appeal" has no text'],
    ['- Outer\n  - Inner', '12: A list item must be exactly one paragraph'],
    ['31. ledna', '11: A numbered list must start at 1, not 31'],
    ['> Quote', '11: A callout must be'],
    ['> [!TIP]\n> One\n>\n> Two', '11: A callout must be'],
    ['- [ ] **Call** Today.', '11: Missing checklist id'],
    ['- [ ] **Call** {#call}\n- Plain', '12: A checklist item must start with'],
    ['- [ ] **One** {#call}\n\nText\n\n- [ ] **Two** {#call}', '15: Duplicate checklist id "call"'],
    ['', '1: The article has no body'],
  ])('rejects %j', (markdown, expectedMessage) => {
    expect(() => compileBody(markdown)).toThrow(`guide.md:${expectedMessage}`);
  });

  test('rejects a file name that is not kebab-case', () => {
    expect(() => compileArticle(`${FRONT_MATTER}Text`, 'My Guide.md', COUNTRY)).toThrow(
      'Id "My Guide" is not kebab-case',
    );
  });
});
