import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { OptionText, type OptionContent } from '@/ui/option-text';
import { SPACING } from '@/ui/tokens';

/** A row for a RowGroup that has no action. Screen readers read it as one element. */
export function TextRow(content: OptionContent): ReactNode {
  return (
    <View accessible style={styles.row}>
      <OptionText {...content} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
