import { useState } from 'react';
import { Platform, type ScrollViewProps } from 'react-native';

const TITLE_SCROLL_OFFSET = 48;

type ScrollBehavior = {
  isScrolled: boolean;
  scrollProps: Pick<
    ScrollViewProps,
    'onScroll' | 'scrollEventThrottle' | 'keyboardDismissMode' | 'keyboardShouldPersistTaps'
  >;
};

export function useScrollBehavior(): ScrollBehavior {
  const [isScrolled, setIsScrolled] = useState(false);

  return {
    isScrolled,
    scrollProps: {
      onScroll: (event) => setIsScrolled(event.nativeEvent.contentOffset.y > TITLE_SCROLL_OFFSET),
      scrollEventThrottle: 16,
      // In a browser, on-drag would blur the input on programmatic scrolls too.
      keyboardDismissMode: Platform.select({ native: 'on-drag' }),
      keyboardShouldPersistTaps: 'handled',
    },
  };
}
