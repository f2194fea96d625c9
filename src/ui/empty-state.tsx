import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Tone } from './colors';
import { Heading } from './heading';
import type { IconGlyph } from './icon';
import { IconBadge } from './icon-badge';
import { Text } from './text';
import { useTheme } from './theme';
import { SPACING } from './tokens';

type EmptyStateProps = {
  icon: IconGlyph;
  tone: Tone;
  title: string;
  /** 1 where the screen has no other title. */
  titleLevel?: 1 | 2;
  message: string;
  /** Buttons for the next step. */
  children?: ReactNode;
};

export function EmptyState({ icon, tone, title, titleLevel, message, children }: EmptyStateProps): ReactNode {
  const { isNarrow } = useTheme();

  return (
    <View style={styles.container}>
      {!isNarrow && <IconBadge icon={icon} tone={tone} size="illustration" />}
      <View style={styles.texts}>
        <Heading level={titleLevel} align="center">
          {title}
        </Heading>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.lg,
    paddingVertical: SPACING.lg,
  },
  texts: { width: '100%', maxWidth: 440, gap: SPACING.sm },
  actions: { minWidth: 200, maxWidth: '100%', gap: SPACING.sm },
});
