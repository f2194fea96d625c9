import { router, useNavigation, type Href } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import { useMemo } from 'react';

type ScreenNavigation = {
  openRoute: (route: Href) => void;
  goBack: () => void;
  /** Discards the history, and opens Home or, before onboarding, the first-run screen. */
  resetToStart: () => void;
};

/** Ignores `openRoute` and `goBack` once the screen has lost focus, so that a double tap navigates once. */
export function useScreenNavigation(): ScreenNavigation {
  const navigation = useNavigation();

  return useMemo(() => {
    function openRoute(route: Href): void {
      if (navigation.isFocused()) router.push(route);
    }

    function goBack(): void {
      if (!navigation.isFocused()) return;

      if (router.canGoBack()) router.back();
      else resetToStart();
    }

    function resetToStart(): void {
      const firstRouteName = navigation.getState()?.routeNames[0];
      if (firstRouteName) navigation.dispatch(CommonActions.reset({ routes: [{ name: firstRouteName }] }));
    }

    return { openRoute, goBack, resetToStart };
  }, [navigation]);
}
