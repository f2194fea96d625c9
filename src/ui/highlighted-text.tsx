import { createContext, use, type ComponentProps, type ReactNode } from 'react';
import { Text as NativeText } from 'react-native';

import { splitAtMatches, type SearchTerm } from '@/domain/search-term';
import { insertNoBreakSpaces } from '@/i18n/no-break-spaces';

import { Text } from './text';
import { createThemedStyles } from './theme';
import { FONT_FAMILY } from './typography';

/** The terms of the current search. There are none on other screens. */
export const SearchTermsContext = createContext<SearchTerm[]>([]);

type HighlightedTextProps = Omit<ComponentProps<typeof Text>, 'children'> & { children: string };

/** Text that marks the words which match the current search. */
export function HighlightedText({ children, ...textProps }: HighlightedTextProps): ReactNode {
  const terms = use(SearchTermsContext);
  if (terms.length === 0) return <Text {...textProps}>{children}</Text>;

  return (
    <Text {...textProps}>
      {splitAtMatches(insertNoBreakSpaces(children), terms).map(({ text, isMatch }, index) =>
        isMatch ? <Match key={index}>{text}</Match> : text,
      )}
    </Text>
  );
}

function Match({ children }: { children: string }): ReactNode {
  return <NativeText style={useStyles().match}>{children}</NativeText>;
}

const useStyles = createThemedStyles((colors) => ({
  match: {
    fontFamily: FONT_FAMILY.semiBold,
    color: colors.warning,
    backgroundColor: colors.warningContainer,
  },
}));
