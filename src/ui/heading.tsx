import type { ReactNode } from 'react';

import { Text } from './text';
import { useTheme } from './theme';
import { SPACING } from './tokens';
import { calculateMaxHeadingSize } from './typography';

/** A second-level heading that shrinks rather than break a word, inside a padded card too. */
export function Heading({ align, children }: { align?: 'center'; children: string }): ReactNode {
  const { contentWidth } = useTheme();
  const maxFontSize = calculateMaxHeadingSize(children, contentWidth - 2 * SPACING.lg);

  return (
    <Text role="heading" aria-level={2} variant="heading" align={align} maxFontSize={maxFontSize}>
      {children}
    </Text>
  );
}
