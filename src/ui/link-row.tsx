import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from './colors';
import { HighlightedText } from './highlighted-text';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { SIZE, SPACING } from './tokens';
import { Touchable } from './touchable';
import type { TextVariant } from './typography';

type LinkRowProps = {
  title: string;
  titleVariant?: TextVariant;
  titleColor?: ColorName;
  subtitle?: string;
  /** An emphasised last line, such as a count. */
  footnote?: string;
  /** The current value of a setting. */
  value?: string;
  /** Decoration, left out in the narrow layout. */
  leading?: ReactNode;
  trailingIcon?: IconGlyph | null;
  onPress: () => void;
};

export function LinkRow({
  title,
  titleVariant = 'bodyStrong',
  titleColor,
  subtitle,
  footnote,
  value,
  leading,
  trailingIcon = CaretRightIcon,
  onPress,
}: LinkRowProps): ReactNode {
  const { isStacked, isNarrow } = useTheme();
  const label = [title, subtitle, footnote, value].filter(Boolean).join(', ');
  const valueText = value !== undefined && <Text color="textMuted">{value}</Text>;

  return (
    <Touchable label={label} onPress={onPress} style={[styles.row, isNarrow && styles.narrowRow]}>
      {!isNarrow && leading}
      <View style={styles.texts}>
        <View style={!isStacked && styles.titleLine}>
          <HighlightedText variant={titleVariant} color={titleColor} style={styles.title}>
            {title}
          </HighlightedText>
          {valueText}
        </View>
        {subtitle !== undefined && (
          <HighlightedText variant="secondary" color="textMuted">
            {subtitle}
          </HighlightedText>
        )}
        {footnote !== undefined && (
          <Text variant="secondaryStrong" color="primary">
            {footnote}
          </Text>
        )}
      </View>
      {trailingIcon && <Icon glyph={trailingIcon} size={SIZE.smallIcon} />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.mainButton,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  narrowRow: { gap: 0, paddingRight: SPACING.xs },
  texts: { flex: 1, gap: 2 },
  titleLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
  title: { flexShrink: 1 },
});
