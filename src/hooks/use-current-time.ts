import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDependencies } from './use-dependencies';

/** Reads the clock on mount and on each return to the foreground, since a screen can stay mounted for days. */
export function useCurrentTime(): Date {
  const { device } = useDependencies();
  const [currentTime, setCurrentTime] = useState(device.getCurrentTime);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setCurrentTime(device.getCurrentTime());
    });
    return () => subscription.remove();
  }, [device]);

  return currentTime;
}
