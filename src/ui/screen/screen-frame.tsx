import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { createContext, use, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, useTheme } from '../theme';
import { SPACING } from '../tokens';
import { ContentColumn } from './content-column';
import { TopBar, type TopBarOptions } from './top-bar';

/** App-wide notices. The focused screen shows them below its content, so that they cover nothing. */
export const ScreenNoticesContext = createContext<ReactNode>(null);

/** True for the screens above the tab bar, which takes the bottom safe area itself. */
export const HasTabBarContext = createContext(false);

export type ScreenOptions = {
  topBar?: TopBarOptions;
  /** The main action, fixed near the thumb. */
  footer?: ReactNode;
  statusBarColor?: 'background' | 'primaryContainer' | 'header';
};

type ScreenFrameProps = ScreenOptions & { isScrolled: boolean; children: ReactNode };

export function ScreenFrame({
  topBar,
  footer,
  statusBarColor = 'background',
  isScrolled,
  children,
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const notices = use(ScreenNoticesContext);
  const bottomInset = use(HasTabBarContext) ? 0 : insets.bottom;

  return (
    <View style={[styles.frame, { paddingLeft: insets.left, paddingRight: insets.right }]}>
      {isFocused && <StatusBar style={isDark || statusBarColor === 'header' ? 'light' : 'dark'} />}
      <View style={{ height: insets.top, backgroundColor: colors[statusBarColor] }} />
      {topBar && <TopBar {...topBar} isScrolled={isScrolled} />}
      {children}
      {isFocused && <ContentColumn style={styles.notices}>{notices}</ContentColumn>}
      <View style={[{ paddingBottom: bottomInset }, Boolean(footer) && styles.footerBar]}>
        {footer && <ContentColumn style={styles.footer}>{footer}</ContentColumn>}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.background },
  notices: { gap: 0 },
  footerBar: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  footer: { paddingVertical: SPACING.md },
}));
