import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { QuizQuestion } from '@/domain/quiz-question';
import { QUIZ_ANSWERS, type QuizAnswer } from '@/domain/self-test';
import { useSettings } from '@/hooks/use-user-data';
import { useHardwareBack } from '@/navigation/use-hardware-back';
import { Button } from '@/ui/button';
import { ProgressBar } from '@/ui/progress-bar';
import { RadioGroup } from '@/ui/radio-group';
import { ContentColumn } from '@/ui/screen/content-column';
import { ScreenFrame } from '@/ui/screen/screen-frame';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { MAX_FIXED_BAR_FONT_SIZE } from '@/ui/typography';
import { useAnnouncement } from '@/ui/use-announcement';

import { QuestionHeading } from './question-heading';

type QuestionStepProps = {
  question: QuizQuestion;
  questionNumber: number;
  questionCount: number;
  answer: QuizAnswer | undefined;
  onAnswer: (answer: QuizAnswer) => void;
  onBack: () => void;
  onNext: () => void;
};

export function QuestionStep({
  question,
  questionNumber,
  questionCount,
  answer,
  onAnswer,
  onBack,
  onNext,
}: QuestionStepProps): ReactNode {
  const { t } = useTranslation();
  const { isStacked, isNarrow, isTablet } = useTheme();
  const questionText = question.text[useSettings().uiLanguage];
  const progressText = t('selfTest.progress', { number: questionNumber, total: questionCount });
  const hasResultLabel = questionNumber === questionCount && !isStacked;
  useAnnouncement(`${progressText}. ${questionText}`);
  useHardwareBack(onBack);

  const progressLabel = (
    <Text
      aria-hidden
      variant="secondaryStrong"
      color="textMuted"
      maxFontSize={MAX_FIXED_BAR_FONT_SIZE}
      style={styles.progressLabel}
    >
      {progressText}
    </Text>
  );

  // The footer stays one row with large text too, which leaves more height for the question.
  const footer = (
    <View style={styles.buttons}>
      <Button variant="tonal" label={t('common.back')} onPress={onBack} style={styles.backButton} />
      <Button
        label={t(hasResultLabel ? 'selfTest.showResult' : 'selfTest.next')}
        isDisabled={answer === undefined}
        onPress={onNext}
        style={styles.nextButton}
      />
    </View>
  );

  return (
    <ScreenFrame
      topBar={{ title: t('selfTest.title'), exitKind: 'close', actions: progressLabel }}
      footer={footer}
      isScrolled={false}
    >
      <ContentColumn style={styles.progress}>
        <ProgressBar label={progressText} completedCount={questionNumber} totalCount={questionCount} />
      </ContentColumn>
      {/* The key resets the scroll offset for each question. */}
      <ScrollView key={question.id} persistentScrollbar contentContainerStyle={styles.scrollContent}>
        <ContentColumn style={styles.content}>
          <QuestionHeading text={questionText} weights={question.weights} />
          {questionNumber === 1 && !isNarrow && <Text color="textMuted">{t('selfTest.introduction')}</Text>}
          <View style={[styles.answers, !isTablet && styles.bottomAlignedAnswers]}>
            <RadioGroup
              label={questionText}
              options={QUIZ_ANSWERS.map((value) => ({ value, title: t(`selfTest.answers.${value}`) }))}
              value={answer}
              onChange={onAnswer}
            />
          </View>
        </ContentColumn>
      </ScrollView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  progressLabel: { paddingRight: SPACING.md },
  progress: { paddingBottom: SPACING.sm },
  scrollContent: { flexGrow: 1 },
  content: { flexGrow: 1, paddingVertical: SPACING.lg },
  answers: { paddingTop: SPACING.sm },
  bottomAlignedAnswers: { flexGrow: 1, justifyContent: 'flex-end' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  backButton: { flexGrow: 1 },
  nextButton: { flexGrow: 3 },
});
