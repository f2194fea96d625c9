import type { ReactNode } from 'react';

import { Text } from './text';
import { useTheme } from './theme';
import { SPACING } from './tokens';

type HeadingProps = { level?: 1 | 2; align?: 'center'; children: string };

/** A heading that shrinks rather than break a word, inside a padded card too. */
export function Heading({ level = 2, align, children }: HeadingProps): ReactNode {
  const { contentWidth } = useTheme();

  return (
    <Text
      role="heading"
      aria-level={level}
      variant="heading"
      align={align}
      fitWidth={contentWidth - 2 * SPACING.lg}
    >
      {children}
    </Text>
  );
}
