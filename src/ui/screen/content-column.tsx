import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SIZE, SPACING } from '../tokens';

/** Applies the screen gutters and the gap between cards, and centres the content on a tablet. */
export function ContentColumn({ style, ...viewProps }: ViewProps): ReactNode {
  return <View style={[styles.column, style]} {...viewProps} />;
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    paddingHorizontal: SPACING.lg,
  },
});
