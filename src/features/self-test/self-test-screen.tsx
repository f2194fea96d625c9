import { useState, type ReactNode } from 'react';

import { evaluateSelfTest, type QuizAnswers } from '@/domain/self-test';
import { useDependencies } from '@/hooks/use-dependencies';
import { useScreenNavigation } from '@/navigation/use-screen-navigation';

import { QuestionExitGuard } from './exit-guards';
import { QuestionStep } from './question-step';
import { ResultStep } from './result-step';

/** Questions and result share one route, so the answers exist only in its state and end with it. */
export function SelfTestScreen(): ReactNode {
  const questions = useDependencies().dataset.content.quizQuestions;
  const { goBack } = useScreenNavigation();
  const [answers, setAnswers] = useState<QuizAnswers>({});
  const [stepIndex, setStepIndex] = useState(0);
  const question = questions[stepIndex];

  function showPreviousStep(): void {
    setStepIndex(stepIndex - 1);
  }

  if (!question) {
    return <ResultStep result={evaluateSelfTest(questions, answers)} onBack={showPreviousStep} />;
  }

  return (
    <>
      <QuestionStep
        question={question}
        questionNumber={stepIndex + 1}
        questionCount={questions.length}
        answer={answers[question.id]}
        onAnswer={(answer) => setAnswers({ ...answers, [question.id]: answer })}
        onBack={stepIndex > 0 ? showPreviousStep : goBack}
        onNext={() => setStepIndex(stepIndex + 1)}
      />
      <QuestionExitGuard isEnabled={Object.keys(answers).length > 0} />
    </>
  );
}
