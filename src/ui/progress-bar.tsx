import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { createThemedStyles } from './theme';
import { ANIMATION_DURATION_MS, RADIUS, SPACING } from './tokens';

type ProgressBarProps = { label: string; completedCount: number; totalCount: number };

export function ProgressBar({ label, completedCount, totalCount }: ProgressBarProps): ReactNode {
  const styles = useStyles();

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={completedCount}
      style={styles.bar}
    >
      {Array.from({ length: totalCount }, (_, index) => (
        <Segment key={index} isCompleted={index < completedCount} />
      ))}
    </View>
  );
}

function Segment({ isCompleted }: { isCompleted: boolean }): ReactNode {
  const styles = useStyles();
  // withTiming follows the system's reduced motion setting.
  const animatedStyle = useAnimatedStyle(
    () => ({ opacity: withTiming(isCompleted ? 1 : 0, { duration: ANIMATION_DURATION_MS }) }),
    [isCompleted],
  );

  return (
    <View style={styles.segment}>
      <Animated.View style={[StyleSheet.absoluteFill, styles.fill, animatedStyle]} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { flexDirection: 'row', gap: SPACING.xs },
  segment: { flex: 1, height: 6, borderRadius: RADIUS.full, backgroundColor: colors.divider },
  fill: { borderRadius: RADIUS.full, backgroundColor: colors.primary },
}));
