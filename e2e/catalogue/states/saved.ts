import { getProviderPaths, type ScreenState } from '../screen-state';

const TRACKING_PATHS = getProviderPaths('home-1', '/tracking');
const COMPARISON_PATH = '/compare?helpType=senior_home';

const EMPTY_STATES: ScreenState[] = [
  { name: 'saved-empty', path: '/saved', expectedText: 'saved.empty.title' },
  { name: 'tracking-empty', path: TRACKING_PATHS, expectedText: 'saved.status.hint' },
  { name: 'comparison-empty', path: COMPARISON_PATH, expectedText: 'saved.comparison.empty.title' },
  {
    name: 'note-limit',
    path: getProviderPaths('complete'),
    performSteps: ({ app, t }) =>
      app.fillField(t('saved.note.label'), `${t('callQuestions.intro')} `.repeat(8)),
    expectedText: 'saved.note.limitReached',
  },
];

const SHORTLIST_STATES: ScreenState[] = [
  { name: 'saved', path: '/saved', expectedText: 'helpTypes.respite.name' },
  {
    name: 'saved-undo',
    path: '/saved',
    async performSteps({ app, t }) {
      await app.tapButton(t('provider.unsave', { name: '' }));
      await app.getHeading(t('helpTypes.respite.name')).waitFor({ state: 'hidden' });
    },
    expectedText: 'shell.removed',
  },
  {
    name: 'saved-share',
    path: '/saved',
    performSteps: ({ app, t }) => app.tapButton(t('saved.share.list')),
    expectedText: 'saved.share.includeNotes.title',
  },
  { name: 'provider-saved', path: getProviderPaths('home-1'), expectedText: 'saved.callLog.lastCall' },
  { name: 'tracking', path: TRACKING_PATHS, expectedText: 'saved.followUp.dueHint' },
  {
    name: 'tracking-status-confirmation',
    path: TRACKING_PATHS,
    performSteps: ({ app, t }) => app.tapElement('checkbox', t('saved.status.names.accepted')),
    expectedText: 'saved.status.confirmation.change.title',
  },
  {
    name: 'tracking-call-entry',
    path: TRACKING_PATHS,
    performSteps: ({ app, t }) => app.tapButton(t('saved.callLog.add')),
    expectedText: 'saved.callLog.finish',
  },
  {
    name: 'tracking-next-follow-up',
    path: TRACKING_PATHS,
    async performSteps({ app, t }) {
      await app.tapButton(t('saved.callLog.add'));
      await app.tapButton(t('saved.callLog.finish'));
    },
    expectedText: 'saved.followUp.next.title',
  },
  { name: 'comparison', path: COMPARISON_PATH, expectedText: 'provider.fields.capacity' },
  {
    name: 'comparison-selection',
    path: COMPARISON_PATH,
    performSteps: ({ app }) => app.tapButton(/\(\d\/3\)$/),
    expectedText: 'saved.comparison.selection.title',
  },
];

export const SAVED_STATES: ScreenState[] = [
  ...EMPTY_STATES,
  ...SHORTLIST_STATES.map((state): ScreenState => ({ ...state, scenarios: ['shortlist'] })),
];
