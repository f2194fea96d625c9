import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';
import { MAX_FIXED_BAR_FONT_SIZE } from './typography';
import { useAnnouncement } from './use-announcement';

const VARIANTS = {
  info: { background: 'inverseSurface', text: 'onInverseSurface', action: 'inversePrimary' },
  error: { background: 'danger', text: 'onDanger', action: 'onDanger' },
} as const;

type SnackbarProps = {
  variant?: keyof typeof VARIANTS;
  message: string;
  /** A second line, cut to fit. */
  detail?: string;
  action: { label: string; onPress: () => void };
  onDismiss?: () => void;
};

/** A message at the bottom of the screen. It has no timeout. */
export function Snackbar({ variant = 'info', message, detail, action, onDismiss }: SnackbarProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const colorNames = VARIANTS[variant];
  useAnnouncement(message);

  return (
    <View role="alert" style={[styles.bar, { backgroundColor: colors[colorNames.background] }]}>
      <View style={styles.message}>
        <Text color={colorNames.text} maxFontSize={MAX_FIXED_BAR_FONT_SIZE}>
          {message}
        </Text>
        {detail !== undefined && (
          <Text
            variant="caption"
            color={colorNames.text}
            maxFontSize={MAX_FIXED_BAR_FONT_SIZE}
            numberOfLines={1}
          >
            {detail}
          </Text>
        )}
      </View>
      <View style={styles.actions}>
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="bodyStrong" color={colorNames.action} maxFontSize={MAX_FIXED_BAR_FONT_SIZE}>
            {action.label}
          </Text>
        </Touchable>
        {onDismiss && (
          <IconButton icon={XIcon} color={colorNames.text} label={t('common.close')} onPress={onDismiss} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginVertical: SPACING.sm,
    padding: SPACING.xs,
    paddingLeft: SPACING.lg,
    borderRadius: RADIUS.control,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 170,
    paddingRight: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  actions: { flexDirection: 'row' },
  action: { justifyContent: 'center', paddingHorizontal: SPACING.md },
});
