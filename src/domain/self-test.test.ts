import { HELP_TYPES, type HelpType } from './help-type';
import {
  evaluateSelfTest,
  isSelfTestComplete,
  listRelatedArticleIds,
  QUIZ_ANSWERS,
  type QuizAnswers,
  type SelfTestResult,
} from './self-test';
import { compileContent } from '../../pipeline/content/compile-content';

const questions = compileContent().quizQuestions;

function createAnswers(overrides: QuizAnswers = {}): QuizAnswers {
  return { ...Object.fromEntries(questions.map(({ id }) => [id, 'no' as const])), ...overrides };
}

function evaluateAnswers(overrides: QuizAnswers): SelfTestResult {
  return evaluateSelfTest(questions, createAnswers(overrides));
}

function listHelpTypes(overrides: QuizAnswers): HelpType[] {
  return evaluateAnswers(overrides).recommendations.map(({ helpType }) => helpType);
}

describe('recommendations', () => {
  test('falls back to counselling when every answer is no', () => {
    expect(evaluateAnswers({}).recommendations).toEqual([
      { helpType: 'carer_counselling', score: 0, question: null },
    ]);
  });

  test('orders types by score', () => {
    expect(evaluateAnswers({ rest: 'yes', supervision: 'yes' }).recommendations).toMatchObject([
      { helpType: 'respite', score: 5.5 },
      { helpType: 'day_centre', score: 4 },
      { helpType: 'personal_assistance', score: 3 },
    ]);
  });

  test('counts half the weight for partly', () => {
    expect(evaluateAnswers({ rest: 'partly' }).recommendations).toMatchObject([{ score: 2.5 }]);
  });

  test('includes a score of exactly 1', () => {
    expect(listHelpTypes({ 'daily-care': 'yes' })).toEqual(['home_care', 'personal_assistance']);
  });

  test('excludes a score below 1', () => {
    expect(listHelpTypes({ 'daily-care': 'partly' })).toEqual(['home_care']);
  });

  test('breaks a tie by help type order', () => {
    expect(listHelpTypes({ nursing: 'yes', rest: 'yes' })).toEqual(['respite', 'home_health', 'aid_rental']);
  });

  test('names the question that contributed most', () => {
    const { recommendations } = evaluateAnswers({ supervision: 'yes', rest: 'yes', overload: 'yes' });

    expect(recommendations[0]).toMatchObject({ helpType: 'respite', question: { id: 'rest' } });
  });
});

describe('related articles', () => {
  test('follow the recommendations', () => {
    expect(evaluateAnswers({}).relatedArticleIds).toEqual(['first-steps', 'benefits-overview']);
  });

  test('contain a shared article once', () => {
    expect(listRelatedArticleIds(['senior_home', 'special_regime_home'])).toEqual([
      'choosing-a-home',
      'home-costs',
    ]);
  });

  test('never repeat the rest link', () => {
    expect(listRelatedArticleIds(HELP_TYPES)).not.toContain('when-you-cannot-go-on');
  });
});

describe('completion', () => {
  test('is complete with every answer', () => {
    expect(isSelfTestComplete(questions, createAnswers())).toBe(true);
  });

  test('is incomplete with one answer missing', () => {
    expect(isSelfTestComplete(questions, createAnswers({ advice: undefined }))).toBe(false);
  });

  test('evaluation throws with one answer missing', () => {
    expect(() => evaluateAnswers({ advice: undefined })).toThrow('Missing answer to question "advice"');
  });
});

describe('over all answer sets', () => {
  const answerSets = questions.reduce<QuizAnswers[]>(
    (sets, { id }) => sets.flatMap((answers) => QUIZ_ANSWERS.map((answer) => ({ ...answers, [id]: answer }))),
    [{}],
  );
  const sensitiveTypes: [HelpType, string][] = [
    ['senior_home', 'residential-care'],
    ['special_regime_home', 'residential-care'],
    ['home_hospice', 'end-of-life'],
  ];

  test('there are 6,561 sets', () => {
    expect(answerSets).toHaveLength(6561);
  });

  test('every type is reachable', () => {
    expect(new Set(answerSets.flatMap(listHelpTypes))).toEqual(new Set(HELP_TYPES));
  });

  test('a result has one to three recommendations', () => {
    expect(new Set(answerSets.map((answers) => listHelpTypes(answers).length))).toEqual(new Set([1, 2, 3]));
  });

  test('every result has a related article', () => {
    expect(answerSets.filter((answers) => evaluateAnswers(answers).relatedArticleIds.length === 0)).toEqual(
      [],
    );
  });

  test.each(sensitiveTypes)('%s never appears after no to %s', (helpType, questionId) => {
    const matchingSets = answerSets.filter((answers) => answers[questionId] === 'no');

    expect(matchingSets.filter((answers) => !listHelpTypes(answers).includes(helpType))).toHaveLength(2187);
  });

  test.each(sensitiveTypes)('%s always appears after yes to %s', (helpType, questionId) => {
    const matchingSets = answerSets.filter((answers) => answers[questionId] === 'yes');

    expect(matchingSets.filter((answers) => listHelpTypes(answers).includes(helpType))).toHaveLength(2187);
  });

  test('the rest link appears exactly after yes to rest or overload', () => {
    const expectedSets = answerSets.filter(({ rest, overload }) => rest === 'yes' || overload === 'yes');

    expect(answerSets.filter((answers) => evaluateAnswers(answers).hasRestLink)).toEqual(expectedSets);
  });
});
