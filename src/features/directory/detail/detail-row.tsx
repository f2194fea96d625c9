import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconGlyph } from '@/ui/icon';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { SIZE, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { CopyButton } from './copy-button';

type DetailRowProps = {
  icon: IconGlyph;
  label: string;
  value: string;
  action?: { spokenLabel: string; onPress: () => void };
  clipboardText?: string;
};

export function DetailRow({ icon, label, value, action, clipboardText }: DetailRowProps): ReactNode {
  const { isStacked, contentWidth } = useTheme();
  const contentStyle = [styles.content, clipboardText !== undefined && styles.contentBesideButton];
  const valueWidth =
    contentWidth - 2 * SPACING.md - (clipboardText === undefined ? SPACING.sm : SIZE.touchTarget);

  const content = (
    <>
      {!isStacked && <Icon glyph={icon} />}
      <View style={styles.texts}>
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text
          variant={action ? 'bodyStrong' : 'body'}
          color={action ? 'primary' : 'text'}
          fitWidth={valueWidth}
        >
          {value}
        </Text>
      </View>
    </>
  );

  return (
    <View style={styles.row}>
      {action ? (
        <Touchable label={action.spokenLabel} onPress={action.onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View accessible style={contentStyle}>
          {content}
        </View>
      )}
      {clipboardText !== undefined && <CopyButton text={clipboardText} displayedValue={value} />}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', paddingRight: SPACING.xs },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
  },
  contentBesideButton: { paddingRight: 0 },
  texts: { flex: 1 },
});
