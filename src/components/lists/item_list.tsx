import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { READING_WIDTH_STYLE } from '@/components/layout/reading_width';
import { QueryView, type QueryResult } from '@/components/states/query_view';
import { RowsSkeleton } from '@/components/states/skeleton';
import { SPACING } from '@/constants/layout';
import { useLayout } from '@/hooks/use_layout';
import { usePullToRefresh } from '@/hooks/use_pull_to_refresh';

export interface ItemListProps<Item> extends Pick<FlashListProps<Item>, 'onEndReached' | 'getItemType'> {
  /** Supplies the loading and error states, and pull to refresh. */
  query: QueryResult<unknown>;
  items: Item[] | undefined;
  renderItem: (item: Item, index: number, items: Item[]) => ReactElement;
  emptyState: ReactElement;
  skeleton?: ReactElement;
  header?: ReactNode;
  footer?: ReactElement | null;
  /** Cards in as many columns as the window takes, instead of rows at the reading width. */
  isMasonry?: boolean;
  /** The height of whatever covers the bottom of the list, such as the tab bar. */
  bottomInset?: number;
}

/** A virtualised list with every state of its query. */
export function ItemList<Item extends { id: string }>(props: ItemListProps<Item>): ReactElement {
  const {
    query,
    items = [],
    renderItem,
    emptyState,
    skeleton = <RowsSkeleton />,
    header,
    footer,
    isMasonry,
    bottomInset,
    ...listProps
  } = props;
  const { masonry } = useLayout();
  const insets = useSafeAreaInsets();
  const pullToRefresh = usePullToRefresh(query.refetch);
  const columnCount = isMasonry ? masonry.columnCount : 1;
  const gutterStyle = { paddingHorizontal: isMasonry ? masonry.gap / 2 : 0 };

  return (
    <View style={[{ flex: 1 }, !isMasonry && READING_WIDTH_STYLE]}>
      <FlashList
        data={items}
        masonry={isMasonry}
        numColumns={columnCount}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <View style={[gutterStyle, { paddingBottom: isMasonry ? SPACING.lg : SPACING.sm }]}>
            {renderItem(item, index, items)}
          </View>
        )}
        ListHeaderComponent={header ? <View style={[gutterStyle, { paddingBottom: SPACING.md }]}>{header}</View> : null}
        ListEmptyComponent={
          <View style={[gutterStyle, styles.state]}>
            <QueryView query={query} skeleton={<View style={styles.skeleton}>{skeleton}</View>}>
              {() => emptyState}
            </QueryView>
          </View>
        }
        ListFooterComponent={footer}
        contentContainerStyle={{
          flexGrow: 1,
          paddingTop: SPACING.sm,
          paddingHorizontal: SPACING.lg - gutterStyle.paddingHorizontal,
          paddingBottom: (bottomInset ?? insets.bottom) + SPACING.lg,
        }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        // On the web, any scroll would take the focus from a field that is being typed in.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        onEndReachedThreshold={1}
        {...pullToRefresh}
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1 },
  // Cropped to the free space, so that a list with nothing to read does not scroll.
  skeleton: { height: 160, flexGrow: 1, overflow: 'hidden' },
});
