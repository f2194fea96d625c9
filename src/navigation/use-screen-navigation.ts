import { router, useNavigation, type Href } from 'expo-router';
import { useMemo } from 'react';

import { ROUTES } from './routes';

type ScreenNavigation = { openRoute: (route: Href) => void; goBack: () => void };

/** Ignores calls once the screen has lost focus, so that a double tap navigates once. */
export function useScreenNavigation(): ScreenNavigation {
  const navigation = useNavigation();

  return useMemo(
    () => ({
      openRoute(route) {
        if (navigation.isFocused()) router.push(route);
      },
      goBack() {
        if (!navigation.isFocused()) return;

        if (router.canGoBack()) router.back();
        else router.replace(ROUTES.home);
      },
    }),
    [navigation],
  );
}
