import { InfoIcon } from 'phosphor-react-native/src/icons/Info';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { TONES, type Tone } from './colors';
import { Icon, type IconGlyph } from './icon';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, SIZE, SPACING } from './tokens';
import { Touchable } from './touchable';

type NoticeProps = {
  tone: Tone;
  icon?: IconGlyph;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
};

export function Notice({ tone, icon = InfoIcon, title, message, action }: NoticeProps): ReactNode {
  const { isNarrow, textScale } = useTheme();
  const { foreground } = TONES[tone];

  return (
    <Card tone={tone} style={[styles.notice, action && styles.noticeWithAction]}>
      {!isNarrow && <Icon glyph={icon} color={foreground} size={SIZE.smallIcon * textScale} />}
      <View style={styles.texts}>
        {title !== undefined && <Text variant="secondaryStrong">{title}</Text>}
        <Text variant="secondary">{message}</Text>
        {action && (
          <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
            <Text variant="secondaryStrong" color={foreground} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
  },
  noticeWithAction: { paddingBottom: 0 },
  texts: { flex: 1, gap: 2 },
  action: { justifyContent: 'center', paddingBottom: SPACING.sm },
  actionLabel: { textDecorationLine: 'underline' },
});
