import type { RequiredArticleId } from './article';
import { HELP_TYPES, type HelpType } from './help-type';
import type { QuizQuestion } from './quiz-question';

export const QUIZ_ANSWERS = ['yes', 'partly', 'no'] as const;
export type QuizAnswer = (typeof QUIZ_ANSWERS)[number];

/** Answers by question id. */
export type QuizAnswers = Partial<Record<string, QuizAnswer>>;

export type Recommendation = {
  helpType: HelpType;
  score: number;
  /** The question that contributed most. Null for the fallback, when no type reaches the minimum score. */
  question: QuizQuestion | null;
};

export type SelfTestResult = {
  /** One to three, highest score first. */
  recommendations: Recommendation[];
  hasRestLink: boolean;
  relatedArticleIds: RequiredArticleId[];
};

/** The target of the rest link. It is never among the related articles, so a result lists it once. */
export const REST_ARTICLE_ID: RequiredArticleId = 'when-you-cannot-go-on';

const ANSWER_FACTORS: Record<QuizAnswer, number> = { yes: 1, partly: 0.5, no: 0 };
const MIN_SCORE = 1;
const MAX_RECOMMENDATION_COUNT = 3;
const FALLBACK_HELP_TYPE: HelpType = 'carer_counselling';

const RELATED_ARTICLE_IDS: Record<HelpType, RequiredArticleId[]> = {
  respite: ['care-allowance'],
  personal_assistance: ['care-allowance'],
  home_care: ['first-steps', 'care-allowance'],
  day_centre: ['care-allowance'],
  carer_counselling: ['first-steps', 'benefits-overview'],
  support_group: ['benefits-overview'],
  home_hospice: ['dying-at-home', 'carers-leave'],
  aid_rental: ['hospital-discharge'],
  home_health: ['hospital-discharge', 'carers-leave'],
  senior_home: ['choosing-a-home', 'home-costs'],
  special_regime_home: ['choosing-a-home', 'home-costs'],
};

function scoreHelpType(helpType: HelpType, questions: QuizQuestion[], answers: QuizAnswers): Recommendation {
  const contributions = questions.map((question) => {
    const answer = answers[question.id];
    if (!answer) throw new Error(`Missing answer to question "${question.id}"`);
    return (question.weights[helpType] ?? 0) * ANSWER_FACTORS[answer];
  });
  const score = contributions.reduce((sum, contribution) => sum + contribution, 0);
  const topQuestionIndex = contributions.indexOf(Math.max(...contributions));
  return { helpType, score, question: questions[topQuestionIndex] ?? null };
}

function listRecommendations(questions: QuizQuestion[], answers: QuizAnswers): Recommendation[] {
  const recommendations = HELP_TYPES.map((helpType) => scoreHelpType(helpType, questions, answers))
    .filter(({ score }) => score >= MIN_SCORE)
    .sort(
      (first, second) =>
        second.score - first.score ||
        HELP_TYPES.indexOf(first.helpType) - HELP_TYPES.indexOf(second.helpType),
    );
  if (recommendations.length > 0) return recommendations.slice(0, MAX_RECOMMENDATION_COUNT);
  return [{ ...scoreHelpType(FALLBACK_HELP_TYPE, questions, answers), question: null }];
}

export function listRelatedArticleIds(helpTypes: readonly HelpType[]): RequiredArticleId[] {
  return [...new Set(helpTypes.flatMap((helpType) => RELATED_ARTICLE_IDS[helpType]))];
}

export function isSelfTestComplete(questions: QuizQuestion[], answers: QuizAnswers): boolean {
  return questions.every((question) => answers[question.id] !== undefined);
}

/** Throws unless every question is answered. */
export function evaluateSelfTest(questions: QuizQuestion[], answers: QuizAnswers): SelfTestResult {
  const recommendations = listRecommendations(questions, answers);
  return {
    recommendations,
    hasRestLink: questions.some((question) => question.hasRestLink && answers[question.id] === 'yes'),
    relatedArticleIds: listRelatedArticleIds(recommendations.map(({ helpType }) => helpType)),
  };
}
