import type { ScreenState, StateContext } from '../screen-state';

const path = '/self-test';
const QUESTION_COUNT = 8;

async function answerQuestions({ app, t }: StateContext, answer: 'yes' | 'no', count: number): Promise<void> {
  for (let index = 0; index < count; index += 1) {
    await app.tapElement('radio', t(`selfTest.answers.${answer}`));
    await app.tapButton(new RegExp(`^(${t('selfTest.next')}|${t('selfTest.showResult')})$`));
  }
}

export const SELF_TEST_STATES: ScreenState[] = [
  { name: 'self-test', path, expectedText: 'selfTest.answers.partly' },
  {
    name: 'self-test-exit-confirmation',
    path: '/guides',
    async performSteps(context) {
      const { app, t } = context;
      await app.tapButton(t('selfTest.title'));
      await answerQuestions(context, 'yes', 1);
      await app.tapButton(t('common.close'));
    },
    expectedText: 'selfTest.exitQuestions.title',
  },
  {
    name: 'self-test-result',
    path,
    performSteps: (context) => answerQuestions(context, 'yes', QUESTION_COUNT),
    expectedText: 'selfTest.result.matched.title',
  },
  {
    name: 'self-test-fallback-result',
    path,
    performSteps: (context) => answerQuestions(context, 'no', QUESTION_COUNT),
    expectedText: 'selfTest.result.fallback.title',
  },
];
