import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from './card';
import { Text } from './text';
import { useTheme } from './theme';
import { SPACING } from './tokens';

export function NumberedList({ items }: { items: readonly string[] }): ReactNode {
  const { isNarrow } = useTheme();

  return (
    <Card hasPadding style={styles.list}>
      {items.map((item, index) => (
        <View key={item} accessible style={!isNarrow && styles.row}>
          <Text variant="bodyStrong" color="primary" style={styles.number}>{`${index + 1}.`}</Text>
          <Text style={styles.text}>{item}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  row: { flexDirection: 'row', gap: SPACING.sm },
  number: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  text: { flexShrink: 1 },
});
