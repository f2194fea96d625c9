import { useEffect, useState, type ReactNode } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { DependenciesContext, useDependencies, type Dependencies } from '@/hooks/use-dependencies';
import { UserDataStoreContext, useSettings } from '@/hooks/use-user-data';
import { I18N_INSTANCES } from '@/i18n/i18n';
import { createUserDataStore } from '@/storage/user-data-store';
import { ThemeProvider } from '@/ui/theme';
import { calculateEffectiveScale } from '@/ui/typography';

type AppProvidersProps = { dependencies: Dependencies; children: ReactNode };

/** Wraps the router, so that a render error in a screen unmounts neither the store nor the theme. */
export function AppProviders({ dependencies, children }: AppProvidersProps): ReactNode {
  const [store] = useState(() => createUserDataStore(dependencies));

  useEffect(() => {
    void store.getState().actions.loadUserData();
  }, [store]);

  return (
    <DependenciesContext value={dependencies}>
      <UserDataStoreContext value={store}>
        <AppearanceProvider>
          <GestureHandlerRootView>
            <KeyboardProvider preload={false}>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </AppearanceProvider>
      </UserDataStoreContext>
    </DependenciesContext>
  );
}

function AppearanceProvider({ children }: { children: ReactNode }): ReactNode {
  const { device } = useDependencies();
  const { uiLanguage, textScale } = useSettings();
  // Subscribes to changes of the system font scale.
  useWindowDimensions();

  return (
    <I18nextProvider i18n={I18N_INSTANCES[uiLanguage]}>
      <ThemeProvider textScale={calculateEffectiveScale(device.getSystemFontScale(), textScale)}>
        {children}
      </ThemeProvider>
    </I18nextProvider>
  );
}
