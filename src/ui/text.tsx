import type { ReactNode, Ref } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { insertNoBreakSpaces } from '@/i18n/no-break-spaces';

import type { ColorName } from './colors';
import { useTheme } from './theme';
import { getFontStyle, type TextVariant } from './typography';

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** For text in a box that cannot grow, such as a tab label. */
  maxFontSize?: number;
  ref?: Ref<NativeText>;
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  maxFontSize,
  style,
  children,
  ...textProps
}: TextProps): ReactNode {
  const { colors, textScale } = useTheme();

  return (
    <NativeText
      // textScale already includes the system font scale.
      allowFontScaling={false}
      style={[
        getFontStyle(variant, textScale, maxFontSize),
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    >
      {typeof children === 'string' ? insertNoBreakSpaces(children) : children}
    </NativeText>
  );
}
