import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Svg, Circle, Path } from 'react-native-svg';

import { House, ILLUSTRATION_COLORS, Tree } from '@/components/illustration-parts';

/** The width at the right of the content that text must leave free. */
export const HOUSE_AREA_WIDTH = 128;

/** How far the hill extends past the content column, where a tablet shows it. */
const HILL_OVERHANG = 150;

export function HeaderIllustration(): ReactNode {
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={290 + HILL_OVERHANG} height={156}>
        <Circle cx={251} cy={32} r={23} fill={ILLUSTRATION_COLORS.sun} />
        <Tree x={163} y={62} scale={1.1} color={ILLUSTRATION_COLORS.lightTree} />
        <House x={178} y={17} scale={0.59} />
        <Path d="M0 156Q90 77 220 77t220 79z" fill={ILLUSTRATION_COLORS.hill} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { position: 'absolute', right: -HILL_OVERHANG, bottom: 0, pointerEvents: 'none' },
});
