import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Svg, Path, Rect } from 'react-native-svg';

import type { CountryCode } from '@/domain/country';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';

const FLAG_SHAPES: Record<CountryCode, ReactNode> = {
  CZ: (
    <>
      <Rect y={22} width={44} height={22} fill="#D7141A" />
      <Path d="M0 0l25 22L0 44z" fill="#11457E" />
    </>
  ),
  SK: (
    <>
      <Rect y={14.7} width={44} height={14.7} fill="#0B4EA2" />
      <Rect y={29.3} width={44} height={14.7} fill="#EE1C25" />
      <Path d="M9 11h18v11c0 6-4 10-9 12-5-2-9-6-9-12z" fill="#EE1C25" stroke="#FFFFFF" strokeWidth={1.4} />
      <Path d="M18 13.5v14M14.5 17h7M13 21h10" stroke="#FFFFFF" strokeWidth={1.8} />
      <Path d="M12 28.5q1.5-2.5 3.5-1.2 2.5-3.6 5 0 2-1.3 3.5 1.2-2 3-6 4.7-4-1.7-6-4.7z" fill="#0B4EA2" />
    </>
  ),
};

export function CountryFlag({ countryCode }: { countryCode: CountryCode }): ReactNode {
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.flag}>
      <Svg width={44} height={44} viewBox="0 0 44 44">
        <Rect width={44} height={44} fill="#FFFFFF" />
        {FLAG_SHAPES[countryCode]}
      </Svg>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  flag: { overflow: 'hidden', borderWidth: 1, borderColor: colors.divider, borderRadius: RADIUS.full },
}));
