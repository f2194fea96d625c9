import { FlashList } from '@shopify/flash-list';
import { useCallback, type ReactNode } from 'react';
import { Dimensions, StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { SPACING } from '../tokens';
import { ContentColumn } from './content-column';
import { ScreenFrame, type ScreenOptions } from './screen-frame';
import { useScrollBehavior } from './use-scroll-behavior';

/** Cells are recycled among the items of one `kind`, so a row resets its own state when its item changes. */
type ListItem = { key: string; kind: string };

type ListScreenProps<T> = ScreenOptions & {
  /** Never derive it from a deferred value: FlashList mutates its layout during render, even a discarded one. */
  items: readonly T[];
  /** Keep its identity stable, or every visible row renders again with the screen. */
  renderItem: (item: T) => ReactNode;
  listHeader: ReactNode;
  listFooter?: ReactNode;
};

// Anchoring to a visible row would scroll the header away while a filter changes the rows.
const SCROLL_ANCHORING = { disabled: true };

/** The counterpart of Screen for a virtualised list. */
export function ListScreen<T extends ListItem>({
  items,
  renderItem,
  listHeader,
  listFooter,
  ...options
}: ListScreenProps<T>): ReactNode {
  const { isScrolled, scrollProps } = useScrollBehavior();
  const renderCell = useCallback(
    ({ item }: { item: T }) => <ContentColumn>{renderItem(item)}</ContentColumn>,
    [renderItem],
  );

  return (
    <ScreenFrame {...options} isScrolled={isScrolled}>
      <FlashList
        data={items}
        renderItem={renderCell}
        keyExtractor={getItemKey}
        getItemType={getItemKind}
        ListHeaderComponent={
          <ContentColumn style={!options.topBar && styles.headerWithoutTopBar}>{listHeader}</ContentColumn>
        }
        ListFooterComponent={<ContentColumn style={styles.footer}>{listFooter}</ContentColumn>}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        renderScrollComponent={renderScrollView}
        {...scrollProps}
      />
    </ScreenFrame>
  );
}

function renderScrollView(props: ScrollViewProps): ReactNode {
  // Leaves room for the first results between a filter field and the keyboard.
  const bottomOffset = Dimensions.get('window').height / 4;
  return <KeyboardAwareScrollView disableScrollOnKeyboardHide bottomOffset={bottomOffset} {...props} />;
}

function getItemKey(item: ListItem): string {
  return item.key;
}

function getItemKind(item: ListItem): string {
  return item.kind;
}

const styles = StyleSheet.create({
  headerWithoutTopBar: { paddingTop: SPACING.lg },
  footer: { paddingTop: SPACING.md, paddingBottom: SPACING.xl },
});
