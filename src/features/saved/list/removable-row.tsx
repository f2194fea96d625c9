import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useUserData, useUserDataActions } from '@/hooks/use-user-data';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { RADIUS, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { RemovalTransition } from './removal-transition';

type RemovableRowProps = {
  providerId: string;
  onSwipeChange: (isSwiped: boolean) => void;
  children: ReactNode;
};

export function RemovableRow({ providerId, onSwipeChange, children }: RemovableRowProps): ReactNode {
  const styles = useStyles();
  const isRemoved = useUserData((state) => !state.savedItems.has(providerId));

  return (
    <RemovalTransition isRemoved={isRemoved}>
      <Swipeable
        containerStyle={styles.container}
        overshootRight={false}
        onSwipeableOpenStartDrag={() => onSwipeChange(true)}
        onSwipeableWillClose={() => onSwipeChange(false)}
        renderRightActions={() => <RemoveAction providerId={providerId} />}
      >
        {children}
      </Swipeable>
    </RemovalTransition>
  );
}

/** Hidden from screen readers and keyboards, which reach the row's star instead. */
function RemoveAction({ providerId }: { providerId: string }): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { removeSavedItem } = useUserDataActions();

  return (
    <Touchable
      aria-hidden
      tabIndex={-1}
      label={t('saved.remove')}
      onPress={() => removeSavedItem(providerId)}
      style={styles.action}
    >
      <Icon glyph={TrashIcon} color="onDanger" />
      <Text variant="captionStrong" color="onDanger">
        {t('saved.remove')}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The default clips the card's shadow.
  container: { overflow: 'visible' },
  action: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    // Fills the area behind the card's rounded corners.
    marginLeft: -RADIUS.card,
    paddingLeft: RADIUS.card + SPACING.xl,
    paddingRight: SPACING.xl,
    borderTopRightRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
    backgroundColor: colors.danger,
  },
}));
