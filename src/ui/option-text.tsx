import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useTheme } from './theme';

/** The row's padding, and its checkbox or radio mark. */
const CONTROL_INSET = 72;

export type OptionContent = { title: string; subtitle?: string };

export function getOptionLabel({ title, subtitle }: OptionContent): string {
  return subtitle === undefined ? title : `${title}, ${subtitle}`;
}

export function OptionText({ title, subtitle }: OptionContent): ReactNode {
  const fitWidth = useTheme().contentWidth - CONTROL_INSET;

  return (
    <View style={styles.texts}>
      <Text variant="bodyStrong" fitWidth={fitWidth}>
        {title}
      </Text>
      {subtitle !== undefined && (
        <Text variant="secondary" color="textMuted" fitWidth={fitWidth}>
          {subtitle}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1, justifyContent: 'center', gap: 2 },
});
