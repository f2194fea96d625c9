import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { TONES, type Tone } from './colors';
import { Icon, type IconGlyph } from './icon';
import { useTheme } from './theme';
import { RADIUS } from './tokens';

const ICON_SIZES = { regular: 26, large: 32, illustration: 56 };

type IconBadgeProps = { icon: IconGlyph; tone: Tone; size?: keyof typeof ICON_SIZES };

export function IconBadge({ icon, tone, size = 'regular' }: IconBadgeProps): ReactNode {
  const { colors } = useTheme();
  const { foreground, background } = TONES[tone];

  return (
    <View style={[styles.badge, styles[size], { backgroundColor: colors[background] }]}>
      <Icon glyph={icon} color={foreground} size={ICON_SIZES[size]} weight="duotone" />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { alignItems: 'center', justifyContent: 'center' },
  regular: { width: 44, height: 44, borderRadius: RADIUS.badge },
  large: { width: 52, height: 52, borderRadius: RADIUS.control },
  illustration: { width: 104, height: 104, borderRadius: RADIUS.full },
});
