import type { Article } from './article';
import type { CountryCode } from './country';
import type { Helpline } from './helpline';
import type { QuizQuestion } from './quiz-question';
import type { RateTable } from './rate';

export type CountryContent = {
  articles: Article[];
  helplines: Helpline[];
  rateTable: RateTable;
};

/** The compiled form of the `content/` directory. */
export type Content = {
  countries: Record<CountryCode, CountryContent>;
  quizQuestions: QuizQuestion[];
};
