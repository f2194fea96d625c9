import { CheckIcon } from 'phosphor-react-native/src/icons/Check';
import type { ReactNode } from 'react';

import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** Leave undefined for a chip that performs an action and has no state. */
  isSelected?: boolean;
};

export function Chip({ label, onPress, isSelected }: ChipProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-checked={isSelected}
      label={label}
      onPress={onPress}
      style={[styles.chip, isSelected && styles.selectedChip]}
    >
      {isSelected && <Icon glyph={CheckIcon} color="onPrimary" size={16} weight="bold" />}
      <Text variant="secondaryStrong" color={isSelected ? 'onPrimary' : 'text'} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    maxWidth: '100%',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.primary },
  label: { flexShrink: 1 },
}));
