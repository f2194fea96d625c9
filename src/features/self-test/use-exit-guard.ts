import { useIsFocused, useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState } from 'react';

type ExitGuard = { isExitPending: boolean; confirmExit: () => void; cancelExit: () => void };

/** While `isEnabled`, defers any navigation that removes the screen, the iOS back gesture included. */
export function useExitGuard(isEnabled: boolean): ExitGuard {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);

  // An unfocused screen cannot ask for confirmation, and would block a return to Home from a screen above it.
  usePreventRemove(isEnabled && isFocused, ({ data }) => setPendingAction(data.action));

  return {
    isExitPending: pendingAction !== null,
    confirmExit() {
      setPendingAction(null);
      if (pendingAction) navigation.dispatch(pendingAction);
    },
    cancelExit: () => setPendingAction(null),
  };
}
