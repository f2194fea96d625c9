import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/ui/card';
import { Text } from '@/ui/text';
import { useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

export function StepList({ steps }: { steps: readonly string[] }): ReactNode {
  const { isNarrow } = useTheme();

  return (
    <Card hasPadding style={styles.list}>
      {steps.map((step, index) => (
        <View key={step} accessible style={!isNarrow && styles.row}>
          <Text variant="bodyStrong" color="primary" style={styles.number}>{`${index + 1}.`}</Text>
          <Text style={styles.text}>{step}</Text>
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
