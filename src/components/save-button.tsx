import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import type { Provider } from '@/domain/provider';
import { useUserData, useUserDataActions } from '@/hooks/use-user-data';
import { IconButton } from '@/ui/icon-button';
import { ANIMATION_DURATION_MS } from '@/ui/tokens';

const PEAK_SCALE = 1.3;
const HALF_DURATION = { duration: ANIMATION_DURATION_MS / 2 };

/** Subscribes to the saved state itself, so that saving does not render the row around it again. */
export function SaveButton({ provider }: { provider: Provider }): ReactNode {
  const { t } = useTranslation();
  const { saveProvider, removeSavedItem } = useUserDataActions();
  const isSaved = useUserData((state) => state.savedItems.has(provider.id));
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }), [scale]);

  function handlePress(): void {
    if (isSaved) return removeSavedItem(provider.id);

    saveProvider(provider);
    scale.set(withSequence(withTiming(PEAK_SCALE, HALF_DURATION), withTiming(1, HALF_DURATION)));
  }

  return (
    <Animated.View style={animatedStyle}>
      <IconButton
        icon={StarIcon}
        weight={isSaved ? 'fill' : 'regular'}
        color={isSaved ? 'saved' : 'textMuted'}
        label={t(isSaved ? 'provider.unsave' : 'provider.save', { name: provider.name })}
        onPress={handlePress}
      />
    </Animated.View>
  );
}
