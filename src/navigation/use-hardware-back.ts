import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { BackHandler } from 'react-native';

/** While the screen is focused, Android's back button calls `onPress` and does not navigate. */
export function useHardwareBack(onPress: () => void): void {
  const isFocused = useIsFocused();

  useEffect(() => {
    if (!isFocused) return;

    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => subscription.remove();
  }, [isFocused, onPress]);
}
