import type { ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Tone } from './colors';
import { Heading } from './heading';
import type { IconGlyph } from './icon';
import { IconBadge } from './icon-badge';
import { Text } from './text';
import { createThemedStyles, useTheme } from './theme';
import { SPACING } from './tokens';

type DialogProps = {
  title: string;
  message?: string;
  icon?: IconGlyph;
  tone?: Tone;
  /** Called for the hardware back button and the screen reader's escape gesture. */
  onDismiss: () => void;
  /** Content and buttons, one of which dismisses the dialog. */
  children: ReactNode;
};

/** A modal sheet near the thumb. It is visible while it is mounted. */
export function Dialog({
  title,
  message,
  icon,
  tone = 'primary',
  onDismiss,
  children,
}: DialogProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isNarrow, isTablet } = useTheme();
  const safeAreaPadding = { paddingTop: insets.top + SPACING.sm, paddingBottom: insets.bottom + SPACING.sm };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <View style={[styles.scrim, isTablet && styles.centeredScrim, safeAreaPadding]}>
        <View onAccessibilityEscape={onDismiss} style={styles.sheet}>
          <ScrollView bounces={false} contentContainerStyle={styles.content}>
            {icon && !isNarrow && <IconBadge icon={icon} tone={tone} size="large" />}
            <Heading>{title}</Heading>
            {message !== undefined && <Text color="textMuted">{message}</Text>}
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: SPACING.sm,
    backgroundColor: colors.scrim,
  },
  centeredScrim: { justifyContent: 'center' },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: 28,
    backgroundColor: colors.background,
  },
  content: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.xl },
}));
