import type { Article } from './article';
import type { CountryCode } from './country';
import type { Helpline } from './helpline';
import type { QuizQuestion } from './quiz-question';
import type { RateTable } from './rate';
import type { ContentIndex, SynonymTable, Vocabulary } from './search-index';

export type CountryContent = {
  articles: Article[];
  helplines: Helpline[];
  rateTable: RateTable;
  searchIndex: ContentIndex;
  vocabulary: Vocabulary;
};

/** The compiled form of the `content/` directory. */
export type Content = {
  countries: Record<CountryCode, CountryContent>;
  quizQuestions: QuizQuestion[];
  synonyms: SynonymTable;
};
