import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import * as SystemUI from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';

import { useUserData } from '@/hooks/use-user-data';
import { FONT_SOURCES } from '@/ui/fonts';
import { useTheme } from '@/ui/theme';

import { AppStack } from './app-stack';
import { CopyFallbackProvider } from './copy-fallback-provider';
import { StorageUnavailableScreen } from './storage-unavailable-screen';

export function RootLayout(): ReactNode {
  const { colors } = useTheme();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const loadStatus = useUserData((state) => state.loadStatus);
  // After a font error, the system font is used.
  const isReady = (areFontsLoaded || fontError !== null) && loadStatus !== 'loading';

  useEffect(() => {
    void SystemUI.setBackgroundColorAsync(colors.background);
  }, [colors.background]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;

  return (
    <CopyFallbackProvider>
      {loadStatus === 'ready' ? <AppStack /> : <StorageUnavailableScreen cause={loadStatus} />}
    </CopyFallbackProvider>
  );
}
