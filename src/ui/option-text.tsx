import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';

export type OptionContent = { title: string; subtitle?: string };

export function getOptionLabel({ title, subtitle }: OptionContent): string {
  return subtitle === undefined ? title : `${title}, ${subtitle}`;
}

export function OptionText({ title, subtitle }: OptionContent): ReactNode {
  return (
    <View style={styles.texts}>
      <Text variant="bodyStrong">{title}</Text>
      {subtitle !== undefined && (
        <Text variant="secondary" color="textMuted">
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
});
