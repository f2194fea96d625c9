import type { ScreenState, StateContext } from '../screen-state';

const ARTICLE_PATH = '/article/hospital-discharge';

/** Replaces the browser's speech engine, whose voices differ between computers. */
async function startReading({ app, t }: StateContext, eventName: 'start' | 'error'): Promise<void> {
  await app.page.evaluate((name) => {
    speechSynthesis.getVoices = () =>
      ['cs-CZ', 'sk-SK'].map((lang) => ({
        lang,
        name: lang,
        voiceURI: lang,
        default: false,
        localService: true,
      }));
    speechSynthesis.speak = (utterance) => utterance.dispatchEvent(new Event(name));
  }, eventName);
  await app.tapButton(t('guides.speech.start'));
}

export const GUIDE_STATES: ScreenState[] = [
  { name: 'helplines', path: '/helplines', expectedText: 'helplines.firstSteps' },
  {
    name: 'helplines-first-run',
    path: '/helplines',
    scenarios: ['first-run'],
    expectedText: 'common.countries.SK',
  },
  { name: 'guides', path: '/guides', expectedText: 'guides.topics.benefits' },
  {
    name: 'article-checklist',
    path: ARTICLE_PATH,
    performSteps: ({ app }) => app.tapElement('checkbox', /./),
    expectedText: 'guides.sources',
  },
  { name: 'article-amounts', path: '/article/care-allowance', expectedText: 'guides.sources' },
  { name: 'article-helplines', path: '/article/when-you-cannot-go-on', expectedText: 'guides.sources' },
  {
    name: 'article-stale',
    path: '/article/home-costs',
    scenarios: ['stale-data'],
    expectedText: 'guides.stale.title',
  },
  {
    name: 'article-read-aloud',
    path: '/article/first-steps',
    performSteps: (context) => startReading(context, 'start'),
    expectedText: 'guides.speech.stop',
  },
  {
    name: 'article-speech-failure',
    path: ARTICLE_PATH,
    performSteps: (context) => startReading(context, 'error'),
    expectedText: 'guides.speech.failure.title',
  },
];
