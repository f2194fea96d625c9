import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While `isEnabled` and the screen is focused, Android's back button calls `onPress` and does not navigate. */
export function useHardwareBack(isEnabled: boolean, onPress: () => void): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isEnabled || !isFocused) return;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused, onPress]);
}
