import type { IconWeight } from 'phosphor-react-native';
import type { ReactNode } from 'react';

import type { ColorName } from './colors';
import { Icon, type IconGlyph } from './icon';
import { createThemedStyles } from './theme';
import { RADIUS, SIZE } from './tokens';
import { Touchable } from './touchable';

type IconButtonProps = {
  icon: IconGlyph;
  label: string;
  onPress: () => void;
  color?: ColorName;
  weight?: IconWeight;
  isTonal?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  color = 'primary',
  weight,
  isTonal,
}: IconButtonProps): ReactNode {
  const styles = useStyles();

  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, isTonal && styles.tonal]}>
      <Icon glyph={icon} color={color} weight={weight} />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: SIZE.touchTarget,
    height: SIZE.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
  },
  tonal: { backgroundColor: colors.primaryContainer },
}));
