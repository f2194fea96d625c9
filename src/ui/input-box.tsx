import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';

import { createThemedStyles, useTheme } from './theme';
import { RADIUS, SIZE, SPACING } from './tokens';
import { getFontStyle } from './typography';

const MULTILINE_MIN_LINE_COUNT = 4;

export type InputBoxProps = Omit<TextInputProps, 'style' | 'onFocus' | 'onBlur'> & {
  label: string;
  isInvalid?: boolean;
  leading?: ReactNode;
  trailing?: ReactNode;
  /** A line inside the border, below the text. */
  footer?: ReactNode;
  ref?: Ref<TextInput>;
};

/** The bordered input that SearchField and TextField share. `label` is for screen readers only. */
export function InputBox({
  label,
  isInvalid,
  leading,
  trailing,
  footer,
  ...inputProps
}: InputBoxProps): ReactNode {
  const styles = useStyles();
  const { colors, textScale, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  // lineHeight misaligns a single-line input on iOS.
  const { lineHeight, ...font } = getFontStyle('body', textScale);
  const multilineStyle = [
    styles.multilineInput,
    { lineHeight, minHeight: MULTILINE_MIN_LINE_COUNT * lineHeight + SPACING.md },
  ];

  return (
    <View style={[styles.box, isFocused && styles.focusedBox, isInvalid && styles.invalidBox]}>
      <View style={styles.row}>
        {leading}
        <TextInput
          aria-label={label}
          allowFontScaling={false}
          autoComplete="off"
          disableFullscreenUI
          placeholderTextColor={colors.textMuted}
          cursorColor={colors.primary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={[styles.input, font, inputProps.multiline && multilineStyle]}
          {...inputProps}
        />
        {trailing}
      </View>
      {footer && <View style={styles.footer}>{footer}</View>}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    padding: 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  focusedBox: { padding: 0, borderWidth: 2, borderColor: colors.primary },
  invalidBox: { borderColor: colors.danger },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm, paddingLeft: 14 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: 0,
    paddingVertical: SPACING.sm,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: { paddingTop: SPACING.md, paddingRight: 14, paddingBottom: 0, textAlignVertical: 'top' },
  footer: { paddingHorizontal: 14, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
}));
