import type { Icon as PhosphorIcon, IconWeight } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from './colors';
import { useTheme } from './theme';
import { SIZE } from './tokens';

export type IconGlyph = PhosphorIcon;

type IconProps = { glyph: IconGlyph; color?: ColorName; size?: number; weight?: IconWeight };

export function Icon({ glyph: Glyph, color = 'textMuted', size = SIZE.icon, weight }: IconProps): ReactNode {
  const { colors } = useTheme();

  return (
    <View aria-hidden>
      <Glyph color={colors[color]} size={size} weight={weight} />
    </View>
  );
}
