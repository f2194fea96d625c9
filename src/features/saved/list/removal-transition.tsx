// A layout animation cannot serve here: in a recycled cell, Reanimated's `exiting` also runs on scroll.
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS, SPACING } from '@/ui/tokens';

/** Returns `items`, but keeps removed ones for as long as their RemovalTransition runs. */
export function useDelayedRemoval<T>(items: T[]): T[] {
  const [shownItems, setShownItems] = useState(items);
  const isRemoving = items.length < shownItems.length;
  if (!isRemoving && items !== shownItems) setShownItems(items);

  useEffect(() => {
    if (!isRemoving) return;

    const timer = setTimeout(() => setShownItems(items), ANIMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isRemoving, items]);

  return shownItems;
}

type RemovalTransitionProps = { isRemoved: boolean; children: ReactNode };

/** Fades a row out while the rows below it move up. */
export function RemovalTransition({ isRemoved, children }: RemovalTransitionProps): ReactNode {
  const height = useSharedValue(0);
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(
    () => ({ opacity: 1 - progress.get(), marginBottom: -progress.get() * height.get() }),
    [height, progress],
  );

  useEffect(() => {
    progress.set(withTiming(isRemoved ? 1 : 0, { duration: ANIMATION_DURATION_MS }));
  }, [isRemoved, progress]);

  return (
    <Animated.View
      aria-hidden={isRemoved}
      onLayout={(event) => height.set(event.nativeEvent.layout.height)}
      style={[styles.row, isRemoved && styles.removedRow, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: SPACING.md },
  removedRow: { pointerEvents: 'none' },
});
