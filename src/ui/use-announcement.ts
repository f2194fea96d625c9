import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

// Long enough for the screen reader to echo a typed character first.
const ANNOUNCEMENT_DELAY_MS = 700;

/** Has the screen reader announce `message` once it stops changing. iOS has no live regions. */
export function useAnnouncement(message: string | null): void {
  useEffect(() => {
    if (message === null) return;

    const timer = setTimeout(
      () => AccessibilityInfo.announceForAccessibility(message),
      ANNOUNCEMENT_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [message]);
}
