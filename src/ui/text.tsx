import { Children, isValidElement, type PropsWithChildren, type ReactNode } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { insertNoBreakSpaces } from '@/i18n/no-break-spaces';

import type { ColorName } from './colors';
import { calculateFittingFontSize } from './text-fit';
import { useTheme } from './theme';
import { getFontStyle, type TextVariant } from './typography';

/** A card's padding, and a row's caret. */
const CARD_INSET = 40;

type TextProps = NativeTextProps & {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'center' | 'right';
  /** For text in a box that cannot grow, such as a tab label. */
  maxFontSize?: number;
  /** Shrinks the text until its longest word fits. The narrow layout defaults to the width inside a card. */
  fitWidth?: number;
};

export function Text({
  variant = 'body',
  color = 'text',
  align,
  maxFontSize = Infinity,
  fitWidth,
  style,
  children,
  ...textProps
}: TextProps): ReactNode {
  const { colors, textScale, contentWidth, isNarrow } = useTheme();
  const width = fitWidth ?? (isNarrow ? contentWidth - CARD_INSET : null);
  const fittingSize =
    width === null ? Infinity : calculateFittingFontSize(extractText(children), variant, width);

  return (
    <NativeText
      // textScale already includes the system font scale.
      allowFontScaling={false}
      style={[
        getFontStyle(variant, textScale, Math.min(maxFontSize, fittingSize)),
        { color: colors[color], textAlign: align },
        style,
      ]}
      {...textProps}
    >
      {typeof children === 'string' ? insertNoBreakSpaces(children) : children}
    </NativeText>
  );
}

function extractText(children: ReactNode): string {
  return Children.toArray(children)
    .map((child) => (isValidElement<PropsWithChildren>(child) ? extractText(child.props.children) : child))
    .join('');
}
