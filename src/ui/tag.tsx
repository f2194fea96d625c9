import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from './colors';
import { Text } from './text';
import { useTheme } from './theme';
import { RADIUS, SPACING } from './tokens';

export function Tag({ label, tone = 'neutral' }: { label: string; tone?: Tone }): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.tag, { backgroundColor: colors[background] }]}>
      <Text variant="captionStrong" color={foreground}>
        {label}
      </Text>
    </View>
  );
}

export function TagList({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.list}>{children}</View>;
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', paddingHorizontal: SPACING.sm, paddingVertical: 3, borderRadius: RADIUS.tag },
  list: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 6 },
});
