import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import type { Dependencies } from './hooks/use-dependencies';
import { AppProviders } from './shell/app-providers';

// RootLayout hides the splash screen once the fonts and the user data have loaded.
void SplashScreen.preventAutoHideAsync();

const routeContext = require.context('./app');

export function Root({ dependencies }: { dependencies: Dependencies }): ReactNode {
  return (
    <AppProviders dependencies={dependencies}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
