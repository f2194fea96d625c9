import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Svg, Circle, G, Path, Rect } from 'react-native-svg';

import { House, ILLUSTRATION_COLORS, Tree } from '@/components/illustration-parts';
import { useTheme } from '@/ui/theme';

const SCENE_WIDTH = 390;
const SCENE_HEIGHT = 290;

export function WelcomeIllustration(): ReactNode {
  const { colors, isDark, isStacked } = useTheme();
  const window = useWindowDimensions();
  // The picture gives way, so that both countries stay on the first screen.
  const maxHeight = window.height * (isStacked ? 0.2 : 0.34);
  const scale = Math.min(window.width / SCENE_WIDTH, maxHeight / SCENE_HEIGHT);
  const viewBoxWidth = window.width / scale;
  const centeringTransform = `translate(${(viewBoxWidth - SCENE_WIDTH) / 2} 0)`;
  const fullWidthTransform = `scale(${viewBoxWidth / SCENE_WIDTH} 1)`;

  return (
    <View aria-hidden style={styles.illustration}>
      <Svg
        width={window.width}
        height={Math.floor(SCENE_HEIGHT * scale)}
        viewBox={`0 0 ${viewBoxWidth} ${SCENE_HEIGHT}`}
        preserveAspectRatio="none"
      >
        <Rect width={viewBoxWidth} height={230} fill={colors.primaryContainer} />
        <Circle transform={centeringTransform} cx={292} cy={96} r={50} fill={ILLUSTRATION_COLORS.sun} />
        <Path
          transform={fullWidthTransform}
          d="M0 170c70-62 150-52 215-16s120 4 175-22v108H0z"
          fill={isDark ? '#24564E' : '#B5D9CF'}
        />
        <G transform={centeringTransform}>
          <Tree x={66} y={177} scale={2.2} color={ILLUSTRATION_COLORS.lightTree} />
          <Tree x={104} y={184} scale={1.4} color={ILLUSTRATION_COLORS.darkTree} />
          <Tree x={312} y={190} scale={1.9} color={ILLUSTRATION_COLORS.darkTree} />
          <House x={132} y={86} scale={1.15} />
        </G>
        <G transform={fullWidthTransform}>
          <Path d="M0 222c110-34 250-26 390 8v40H0z" fill={ILLUSTRATION_COLORS.hill} />
          <Path d="M0 262c130-30 250 16 390-12v42H0z" fill={colors.background} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  illustration: { alignItems: 'center' },
});
