import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { BookOpenIcon } from 'phosphor-react-native/src/icons/BookOpen';
import { GearSixIcon } from 'phosphor-react-native/src/icons/GearSix';
import { HouseIcon } from 'phosphor-react-native/src/icons/House';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles, useTheme } from '@/ui/theme';
import { RADIUS, SIZE, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export const TABS = [
  { name: 'index', icon: HouseIcon },
  { name: 'guides', icon: BookOpenIcon },
  { name: 'saved', icon: StarIcon },
  { name: 'settings', icon: GearSixIcon },
] as const;

// VoiceOver has no trait for the tab role, and would announce plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';
/** The width of the longest label, in em. */
const LABEL_WIDTH = 5.2;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { contentWidth } = useTheme();
  const selectedName = state.routes[state.index]?.name;

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View role="tablist" collapsable={false} style={styles.tabs}>
        {TABS.map(({ name, icon }) => {
          const isSelected = name === selectedName;
          const color = isSelected ? 'primary' : 'textMuted';
          const label = t(`shell.tabs.${name}`);
          return (
            <Touchable
              key={name}
              role={TAB_ROLE}
              aria-selected={isSelected}
              label={label}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
                <Icon glyph={icon} color={color} weight={isSelected ? 'fill' : 'regular'} />
              </View>
              <Text
                variant="captionStrong"
                color={color}
                maxFontSize={contentWidth / TABS.length / LABEL_WIDTH}
              >
                {label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: SIZE.maxContentWidth },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
  indicator: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 60,
    height: 32,
    borderRadius: RADIUS.full,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
