import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/ui/colors';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

type BreakdownRowProps = {
  label: string;
  value: string;
  isTotal?: boolean;
  /** The colour of this amount in a chart. */
  legendColor?: ColorName;
};

/** A row for a RowGroup. */
export function BreakdownRow({ label, value, isTotal, legendColor }: BreakdownRowProps): ReactNode {
  const { colors, isStacked } = useTheme();

  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${value}`}
      style={[styles.row, !isStacked && styles.horizontalRow]}
    >
      <View style={styles.labelLine}>
        {legendColor && <View style={[styles.swatch, { backgroundColor: colors[legendColor] }]} />}
        <Text variant={isTotal ? 'bodyStrong' : 'body'} style={styles.label}>
          {label}
        </Text>
      </View>
      <Text variant={isTotal ? 'heading' : 'bodyStrong'}>{value}</Text>
    </View>
  );
}

export function BreakdownNote({ text }: { text: string }): ReactNode {
  return <Text color="textMuted">{text}</Text>;
}

const styles = StyleSheet.create({
  row: { columnGap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  horizontalRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  labelLine: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: SPACING.sm },
  label: { flexShrink: 1 },
  swatch: { width: 14, height: 14, borderRadius: SPACING.xs },
});
