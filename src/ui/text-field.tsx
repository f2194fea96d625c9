import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { InputBox, type InputBoxProps } from './input-box';
import { Text } from './text';
import { SPACING } from './tokens';
import { useAnnouncement } from './use-announcement';

type TextFieldProps = Omit<InputBoxProps, 'isInvalid' | 'trailing'> & {
  hint?: string;
  error?: string;
  unit?: string;
};

export function TextField({ hint, error, unit, ...inputProps }: TextFieldProps): ReactNode {
  const message = error ?? hint;
  useAnnouncement(error ?? null);

  return (
    <View style={styles.field}>
      <Text variant="bodyStrong">{inputProps.label}</Text>
      <InputBox
        isInvalid={error !== undefined}
        trailing={
          unit !== undefined && (
            <Text color="textMuted" style={styles.unit}>
              {unit}
            </Text>
          )
        }
        {...inputProps}
      />
      {message !== undefined && (
        <Text variant="secondary" color={error === undefined ? 'textMuted' : 'danger'}>
          {message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  unit: { paddingRight: SPACING.lg },
});
