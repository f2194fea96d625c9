import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from './theme';
import { SPACING } from './tokens';

/** Lays its children out in equal columns, or stacks them for large text and small phones. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  const { isStacked } = useTheme();

  return (
    <View style={[styles.container, !isStacked && styles.row]}>
      {Children.map(children, (child) => child && <View style={!isStacked && styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: SPACING.md },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
});
