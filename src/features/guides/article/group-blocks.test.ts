import type { ArticleBlock } from '@/domain/article';

import { groupBlocks } from './group-blocks';

const LINK: ArticleBlock = { kind: 'link', text: 'Link', target: { kind: 'help_type', helpType: 'respite' } };
const HEADING: ArticleBlock = { kind: 'heading', text: 'Today' };
const CHECKLIST: ArticleBlock = { kind: 'checklist', items: [] };

test('joins only consecutive links', () => {
  expect(groupBlocks([LINK, LINK, HEADING, LINK])).toEqual([
    { kind: 'links', links: [LINK, LINK] },
    HEADING,
    { kind: 'links', links: [LINK] },
  ]);
});

test('makes the heading above a checklist its title', () => {
  expect(groupBlocks([HEADING, CHECKLIST])).toEqual([{ kind: 'checklist', title: 'Today', items: [] }]);
});

test('leaves a checklist after another block untitled', () => {
  expect(groupBlocks([HEADING, LINK, CHECKLIST]).at(-1)).toEqual({
    kind: 'checklist',
    title: null,
    items: [],
  });
});
