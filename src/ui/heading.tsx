import type { ReactNode } from 'react';

import { Text } from './text';
import { useTheme } from './theme';
import { SPACING } from './tokens';

/** A second-level heading that shrinks rather than break a word, inside a padded card too. */
export function Heading({ align, children }: { align?: 'center'; children: string }): ReactNode {
  const { contentWidth } = useTheme();

  return (
    <Text
      role="heading"
      aria-level={2}
      variant="heading"
      align={align}
      fitWidth={contentWidth - 2 * SPACING.lg}
    >
      {children}
    </Text>
  );
}
