import type { ReactNode } from 'react';

import { HelpTypeBadge } from '@/components/help-type-badge';
import { HELP_TYPES, type HelpType } from '@/domain/help-type';
import type { QuizQuestion } from '@/domain/quiz-question';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';

/** A question is a whole sentence, so it is slightly smaller than a screen title. */
const BASE_FONT_SIZE = 26;

type Weights = QuizQuestion['weights'];

export function QuestionHeading({ text, weights }: { text: string; weights: Weights }): ReactNode {
  const { contentWidth, isNarrow, textScale } = useTheme();

  return (
    <>
      {!isNarrow && <HelpTypeBadge helpType={getTopWeightedHelpType(weights)} size="large" />}
      <Text
        role="heading"
        variant={isNarrow ? 'heading' : 'title'}
        maxFontSize={BASE_FONT_SIZE * textScale}
        fitWidth={contentWidth}
      >
        {text}
      </Text>
    </>
  );
}

function getTopWeightedHelpType(weights: Weights): HelpType {
  return HELP_TYPES.reduce((topType, helpType) =>
    (weights[helpType] ?? 0) > (weights[topType] ?? 0) ? helpType : topType,
  );
}
