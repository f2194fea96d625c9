import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { createThemedStyles, useTheme } from './theme';
import { CARD_SHADOW, RADIUS, SPACING } from './tokens';
import { Touchable } from './touchable';
import type { TextVariant } from './typography';

type SegmentedControlProps<T> = {
  label: string;
  options: { value: T; label: string; textVariant?: TextVariant }[];
  value: T;
  onChange: (value: T) => void;
};

export function SegmentedControl<T>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<T>): ReactNode {
  const styles = useStyles();
  const { isStacked } = useTheme();

  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, !isStacked && styles.horizontalTrack]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            label={option.label}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              !isStacked && styles.horizontalSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <Text
              variant={option.textVariant ?? 'secondaryStrong'}
              color={isSelected ? 'text' : 'textMuted'}
              align="center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const TRACK_PADDING = 3;

const useStyles = createThemedStyles((colors) => ({
  track: { padding: TRACK_PADDING, borderRadius: RADIUS.control, backgroundColor: colors.surfaceMuted },
  horizontalTrack: { flexDirection: 'row' },
  segment: {
    justifyContent: 'center',
    padding: SPACING.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.control - TRACK_PADDING,
  },
  horizontalSegment: { flex: 1 },
  selectedSegment: {
    borderColor: colors.inputBorder,
    backgroundColor: colors.surface,
    boxShadow: CARD_SHADOW,
  },
}));
