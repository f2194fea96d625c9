import { ArrowLeftIcon } from 'phosphor-react-native/src/icons/ArrowLeft';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useScreenNavigation } from '@/navigation/use-screen-navigation';

import { IconButton } from '../icon-button';
import { Text } from '../text';
import { createThemedStyles } from '../theme';
import { SIZE, SPACING } from '../tokens';
import { MAX_FIXED_BAR_FONT_SIZE } from '../typography';

export type TopBarOptions = {
  /** Shown once the screen's own title has scrolled away. */
  title: string;
  exitKind?: 'back' | 'close';
  actions?: ReactNode;
};

export function TopBar({
  title,
  exitKind = 'back',
  actions,
  isScrolled,
}: TopBarOptions & { isScrolled: boolean }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { goBack } = useScreenNavigation();

  return (
    <View style={[styles.bar, isScrolled && styles.scrolledBar]}>
      <View style={styles.content}>
        <IconButton
          icon={exitKind === 'back' ? ArrowLeftIcon : XIcon}
          weight="bold"
          label={t(`common.${exitKind}`)}
          onPress={goBack}
        />
        <View aria-hidden style={styles.title}>
          {isScrolled && (
            <Text variant="bodyStrong" numberOfLines={1} maxFontSize={MAX_FIXED_BAR_FONT_SIZE}>
              {title}
            </Text>
          )}
        </View>
        {actions}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: { alignItems: 'center', borderBottomWidth: 1, borderBottomColor: 'transparent' },
  scrolledBar: { borderBottomColor: colors.divider },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
  },
  title: { flex: 1, paddingHorizontal: SPACING.sm },
}));
