import { CheckSquareIcon } from 'phosphor-react-native/src/icons/CheckSquare';
import { SquareIcon } from 'phosphor-react-native/src/icons/Square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from './icon';
import { OptionText, getOptionLabel, type OptionContent } from './option-text';
import { SPACING } from './tokens';
import { Touchable } from './touchable';

type CheckboxRowProps = OptionContent & { isChecked: boolean; isDisabled?: boolean; onPress: () => void };

/** A row for a RowGroup. */
export function CheckboxRow({ isChecked, isDisabled, onPress, ...content }: CheckboxRowProps): ReactNode {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      label={getOptionLabel(content)}
      disabled={isDisabled}
      onPress={onPress}
      style={styles.row}
    >
      {isChecked ? (
        <Icon glyph={CheckSquareIcon} color="primary" size={28} weight="fill" />
      ) : (
        <Icon glyph={SquareIcon} color="inputBorder" size={28} />
      )}
      <OptionText {...content} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});
