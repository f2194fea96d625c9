import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, useColorScheme, useWindowDimensions } from 'react-native';

import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';
import { SIZE, SPACING } from './tokens';

const STACKED_MIN_TEXT_SCALE = 1.25;
const SMALL_PHONE_WIDTH = 360;
const NARROW_SCALED_WIDTH = 240;
const TABLET_WIDTH = 700;

type Theme = {
  colors: Colors;
  isDark: boolean;
  textScale: number;
  /** Width between the screen gutters. */
  contentWidth: number;
  /** Large text or a small phone: grids have one column, and side-by-side controls stack. */
  isStacked: boolean;
  /** A long word needs the whole line: decorative icons are left out too. */
  isNarrow: boolean;
  isTablet: boolean;
};

const ThemeContext = createContext<Theme | null>(null);

export function ThemeProvider({
  textScale,
  children,
}: {
  textScale: number;
  children: ReactNode;
}): ReactNode {
  const isDark = useColorScheme() === 'dark';
  const { width } = useWindowDimensions();
  const theme = useMemo(
    () => ({
      colors: isDark ? DARK_COLORS : LIGHT_COLORS,
      isDark,
      textScale,
      contentWidth: Math.min(width, SIZE.maxContentWidth) - 2 * SPACING.lg,
      isStacked: textScale >= STACKED_MIN_TEXT_SCALE || width < SMALL_PHONE_WIDTH,
      isNarrow: width / textScale <= NARROW_SCALED_WIDTH,
      isTablet: width >= TABLET_WIDTH,
    }),
    [isDark, textScale, width],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  const theme = use(ThemeContext);
  if (!theme) throw new Error('useTheme requires a ThemeProvider ancestor');
  return theme;
}

/** Builds a light and a dark style sheet once, and returns a hook that selects the current one. */
export function createThemedStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (colors: Colors) => T,
): () => T {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_COLORS));
  const darkStyles = StyleSheet.create(buildStyles(DARK_COLORS));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
