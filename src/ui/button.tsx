import type { IconWeight } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { TONES, type ColorName } from './colors';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, SIZE, SPACING } from './tokens';
import { Touchable } from './touchable';

const VARIANTS = {
  primary: { foreground: 'onPrimary', background: 'primary' },
  tonal: TONES.primary,
  urgent: TONES.carer,
  danger: { foreground: 'onDanger', background: 'danger' },
  text: { foreground: 'primary', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

type ButtonProps = {
  label: string;
  /** Replaces `label` for screen readers. */
  spokenLabel?: string;
  onPress: () => void;
  variant?: keyof typeof VARIANTS;
  size?: 'regular' | 'small';
  icon?: IconGlyph;
  iconWeight?: IconWeight;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'primary',
  size = 'regular',
  icon,
  iconWeight,
  isDisabled,
  style,
}: ButtonProps): ReactNode {
  const { colors, isNarrow } = useTheme();
  const { foreground, background } = VARIANTS[variant];

  return (
    <Touchable
      label={spokenLabel}
      onPress={onPress}
      disabled={isDisabled}
      style={[styles.button, styles[size], background && { backgroundColor: colors[background] }, style]}
    >
      {icon && !isNarrow && (
        <Icon glyph={icon} color={foreground} size={SIZE.smallIcon} weight={iconWeight} />
      )}
      <Text
        variant={size === 'small' ? 'secondaryStrong' : 'bodyStrong'}
        color={foreground}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  regular: { minHeight: SIZE.mainButton, paddingHorizontal: SPACING.lg },
  small: { paddingHorizontal: SPACING.md },
  label: { flexShrink: 1 },
});
