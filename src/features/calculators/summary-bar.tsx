import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';

import { Button } from '@/ui/button';
import { ContentColumn } from '@/ui/screen/content-column';
import { Text } from '@/ui/text';
import { createThemedStyles, useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { useAnnouncement } from '@/ui/use-announcement';

import type { Summary } from './format-estimate';

// The bars do not scroll, so they must leave room for the form at any text size.
const MAX_LABEL_FONT_SIZE = 20;
const MAX_VALUE_FONT_SIZE = 28;

type SummaryBarProps = { summary: Summary; isOutdated: boolean; onOpenNextStep: () => void };

export function SummaryBar({ summary, isOutdated, onOpenNextStep }: SummaryBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { isStacked } = useTheme();
  const warning = isOutdated && t('calculators.outdatedRates.title');
  const spokenSummary = [summary.label, summary.value, warning].filter(Boolean).join(', ');
  // An announcement before the first change would interrupt the screen's title.
  const [initialSummary] = useState(spokenSummary);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && spokenSummary !== initialSummary) setHasChanged(true);
  useAnnouncement(hasChanged ? spokenSummary : null);

  return (
    <View style={styles.row}>
      <View accessible role="status" aria-label={spokenSummary} style={styles.texts}>
        <Text variant="secondary" color="textMuted" maxFontSize={MAX_LABEL_FONT_SIZE}>
          {summary.label}
        </Text>
        <Text variant="heading" maxFontSize={MAX_VALUE_FONT_SIZE}>
          {summary.value}
        </Text>
        {warning && (
          <Text variant="secondaryStrong" color="warning" maxFontSize={MAX_LABEL_FONT_SIZE}>
            {warning}
          </Text>
        )}
      </View>
      {!isStacked && <Button label={t('calculators.nextStep')} onPress={onOpenNextStep} />}
    </View>
  );
}

/** Repeats the result above the keyboard, which covers the footer. The iOS number pad has no key to close it. */
export function KeyboardSummaryBar({ summary }: { summary: Summary }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  if (!isKeyboardVisible) return null;

  return (
    <KeyboardStickyView style={styles.keyboardBar}>
      <ContentColumn style={styles.row}>
        <Text
          variant="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSize={MAX_VALUE_FONT_SIZE}
          style={styles.texts}
        >
          {summary.value}
        </Text>
        <Button
          variant="text"
          size="small"
          label={t('calculators.closeKeyboard')}
          onPress={() => Keyboard.dismiss()}
        />
      </ContentColumn>
    </KeyboardStickyView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
  keyboardBar: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
}));
