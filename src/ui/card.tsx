import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { TONES, type Tone } from './colors';
import { useTheme } from './theme';
import { CARD_SHADOW, RADIUS, SPACING } from './tokens';

type CardProps = ViewProps & { tone?: Tone; hasPadding?: boolean };

export function Card({ tone, hasPadding, style, ...viewProps }: CardProps): ReactNode {
  const { colors } = useTheme();
  const backgroundColor = tone ? colors[TONES[tone].background] : colors.surface;

  return (
    <View
      style={[styles.card, { backgroundColor }, !tone && styles.shadow, hasPadding && styles.padding, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  shadow: { boxShadow: CARD_SHADOW },
  padding: { padding: SPACING.lg },
});
