import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { RowGroup } from '@/ui/row-group';
import { ContentColumn } from '@/ui/screen/content-column';
import { ScreenFrame } from '@/ui/screen/screen-frame';
import { useScrollBehavior } from '@/ui/screen/use-scroll-behavior';
import { createThemedStyles, useTheme } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';
import { getFontStyle, type TextVariant } from '@/ui/typography';

import type { ResolvedItem } from '../resolved-item';
import { AttributeRow } from './attribute-row';
import { listAttributes, type Attribute } from './attributes';
import { calculateLineLength, hasOverlongWord, isReadableInColumn } from './column-layout';
import { ComparisonHeader } from './comparison-header';

const MIN_LINE_LENGTH = 11;
const STICKY_HEADER_INDICES = [1];
/** In a lower window, such as a phone in landscape, a sticky header would cover half of the rows. */
const MIN_STICKY_WINDOW_HEIGHT = 560;

type ComparisonTableProps = {
  items: ResolvedItem[];
  /** The content above the table. */
  children: ReactNode;
};

/** A screen with its own scroll view, because Screen has no sticky header. */
export function ComparisonTable({ items, children }: ComparisonTableProps): ReactNode {
  const styles = useStyles();
  const { t } = useTranslation();
  const { contentWidth, textScale } = useTheme();
  const { height: windowHeight } = useWindowDimensions();
  const { isScrolled, scrollProps } = useScrollBehavior();

  function getLineLength(variant: TextVariant): number {
    return calculateLineLength(contentWidth, items.length, getFontStyle(variant, textScale).fontSize);
  }

  function isAttributeReadable({ values }: Attribute): boolean {
    return values.every((value) => isReadableInColumn(value ?? '', getLineLength('secondary')));
  }

  const hasColumns =
    getLineLength('secondary') >= MIN_LINE_LENGTH &&
    !items.some(({ provider }) => hasOverlongWord(provider.name, getLineLength('captionStrong')));
  const isHeaderSticky = hasColumns && windowHeight >= MIN_STICKY_WINDOW_HEIGHT;

  return (
    <ScreenFrame topBar={{ title: t('saved.comparison.title') }} isScrolled={isScrolled}>
      <ScrollView stickyHeaderIndices={isHeaderSticky ? STICKY_HEADER_INDICES : undefined} {...scrollProps}>
        <ContentColumn>{children}</ContentColumn>
        <View style={styles.header}>
          <ContentColumn>
            <ComparisonHeader items={items} hasColumns={hasColumns} />
          </ContentColumn>
        </View>
        <ContentColumn style={styles.rows}>
          <RowGroup>
            {listAttributes(t, items).map((attribute) => (
              <AttributeRow
                key={attribute.label}
                attribute={attribute}
                items={items}
                hasColumns={hasColumns && isAttributeReadable(attribute)}
              />
            ))}
          </RowGroup>
        </ContentColumn>
      </ScrollView>
    </ScreenFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { paddingTop: SPACING.md, paddingBottom: SPACING.sm, backgroundColor: colors.background },
  rows: { paddingBottom: SPACING.xl },
}));
