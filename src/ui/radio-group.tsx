import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { OptionText, getOptionLabel, type OptionContent } from './option-text';
import { createThemedStyles } from './theme';
import { CARD_SHADOW, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';

type RadioGroupProps<T> = {
  label: string;
  options: (OptionContent & { value: T })[];
  value: T | undefined;
  onChange: (value: T) => void;
};

export function RadioGroup<T>({ label, options, value, onChange }: RadioGroupProps<T>): ReactNode {
  const styles = useStyles();

  return (
    <View role="radiogroup" collapsable={false} aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.title}
            role="radio"
            aria-checked={isSelected}
            label={getOptionLabel(option)}
            onPress={() => onChange(option.value)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            <OptionText title={option.title} subtitle={option.subtitle} />
            {isSelected ? (
              <Icon glyph={CheckCircleIcon} color="primary" size={28} weight="fill" />
            ) : (
              <Icon glyph={CircleIcon} color="inputBorder" size={28} />
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  group: { gap: SPACING.sm },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: 60,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderWidth: 2,
    borderColor: colors.surface,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
  selectedOption: { borderColor: colors.primary, backgroundColor: colors.primaryContainer },
}));
