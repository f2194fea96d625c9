import type { ScreenState } from '../screen-state';

const path = '/search';

export const SEARCH_STATES: ScreenState[] = [
  { name: 'search', path, expectedText: 'search.examplesTitle' },
  {
    name: 'search-results',
    path,
    performSteps: ({ app, t }) => app.typeQuery(t('search.examples.dementia')),
    expectedText: 'search.groups.help_type',
  },
  {
    name: 'search-provider',
    path,
    performSteps: ({ app }) => app.typeQuery('kalina'),
    expectedText: 'search.groups.district',
  },
  {
    name: 'search-crisis',
    path,
    performSteps: ({ app, t }) => app.typeQuery(t('search.examples.crisis')),
    expectedText: 'search.groups.helpline',
  },
  {
    name: 'search-suggestion',
    path,
    performSteps: ({ app }) => app.typeQuery('hospyc'),
    expectedText: ({ t }) => t('search.suggestion.title', { query: 'hospic' }),
  },
  {
    name: 'search-no-match',
    path,
    performSteps: ({ app }) => app.typeQuery('xyzxyz'),
    expectedText: 'search.noMatch.title',
  },
];
