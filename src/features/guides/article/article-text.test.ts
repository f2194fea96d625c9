import type { Helpline } from '@/domain/helpline';
import { I18N_INSTANCES } from '@/i18n/i18n';
import { createArticle, createSpans } from '@test/create-article';

import { formatSharedArticle, listUtterances } from './article-text';

const HELPLINES: Helpline[] = [
  {
    id: 'ambulance',
    kind: 'emergency',
    name: 'Záchranka',
    description: '',
    phone: '155',
    isFree: true,
    isAlwaysOpen: true,
    hours: null,
  },
];

const ARTICLE = createArticle({
  title: 'Titulek',
  updatedAt: '2027-01-08',
  sources: [{ title: 'Zákon', url: 'https://example.org/act' }],
  body: [
    { kind: 'heading', text: 'Dnes' },
    { kind: 'para', spans: createSpans('Dostanete 5\u00a0400 Kč.') },
    { kind: 'callout', tone: 'warning', spans: createSpans('Nečekejte.') },
    { kind: 'list', isOrdered: true, items: [createSpans('První.'), createSpans('Druhý.')] },
    { kind: 'checklist', items: [{ id: 'cz/invented/call', text: 'Zavolejte', detail: 'Hned.' }] },
    { kind: 'link', text: 'Záchranka', target: { kind: 'helpline', helplineId: 'ambulance' } },
    { kind: 'link', text: 'Web', target: { kind: 'web', url: 'https://example.org' } },
    { kind: 'link', text: 'Odhad', target: { kind: 'calculator', calculatorId: 'allowance' } },
  ],
});

test('shared text has every block that is useful outside the app', () => {
  const text = formatSharedArticle(I18N_INSTANCES.cs.t, ARTICLE, HELPLINES);

  expect(text.replaceAll('\u00a0', ' ').split('\n\n')).toEqual([
    'Titulek',
    'DNES',
    'Dostanete 5 400 Kč.',
    'Pozor: Nečekejte.',
    '1. První.\n2. Druhý.',
    '☐ Zavolejte. Hned.',
    'Záchranka: 155',
    'Web: https://example.org',
    'OFICIÁLNÍ ZDROJE\nZákon: https://example.org/act',
    expect.stringContaining('stav k 8. 1. 2027. Jde o obecné informace.'),
  ]);
});

test('utterances have one speakable text for each block', () => {
  expect(listUtterances(ARTICLE, HELPLINES)).toEqual([
    'Titulek',
    'Dnes',
    'Dostanete 5400 Kč.',
    'Nečekejte.',
    'První.\nDruhý.',
    'Zavolejte. Hned.',
    'Záchranka: 1 5 5',
  ]);
});
