import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useDeferredValue, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { UNDERLINE_TABS_HEIGHT, UnderlineTabs } from '@/components/controls/underline_tabs';
import { useDockCardInset } from '@/components/layout/floating_dock';
import { EmptyState } from '@/components/states/empty_state';
import { NoMatchState } from '@/components/states/no_match_state';
import { QueryView, type QueryResult } from '@/components/states/query_view';
import { HEADER_HEIGHT, SPACING } from '@/constants/layout';
import type { MenuItem, Venue } from '@/generated/api';
import { useLargeText } from '@/hooks/use_large_text';
import { usePullToRefresh } from '@/hooks/use_pull_to_refresh';
import { buildMenuRows, createMenuSearch, type MenuRow } from '@/utils/menu_rows';
import { ItemSheet } from './item_sheet';
import { getMenuColumnCount, MenuRowView } from './menu_row_view';
import { useMenuScroll } from './use_menu_scroll';
import { VenueOverview } from './venue_overview';
import { VenueTopBar } from './venue_top_bar';

const MAX_COVER_HEIGHT = 260;

interface VenueMenuProps {
  venue: Venue;
  menuQuery: QueryResult<{ items: MenuItem[] }>;
  /** The item whose sheet opens first, when a link names one. */
  initialItemId?: string;
  width: number;
}

export function VenueMenu({ venue, menuQuery, initialItemId, width }: VenueMenuProps): ReactElement {
  const insets = useSafeAreaInsets();
  const dockCardInset = useDockCardInset();
  const pullToRefresh = usePullToRefresh(menuQuery.refetch);
  const listRef = useRef<FlashListRef<MenuRow>>(null);
  const [openItemId, setOpenItemId] = useState(initialItemId);
  const [searchText, setSearchText] = useState<string | null>(null);
  const query = useDeferredValue(searchText ?? '');

  const items = menuQuery.currentData?.items;
  const columnCount = getMenuColumnCount(venue, width, useLargeText());
  const searchMenu = useMemo(() => createMenuSearch(items ?? []), [items]);
  const rows = useMemo(() => buildMenuRows(searchMenu(query), columnCount), [searchMenu, query, columnCount]);
  const openItem = items?.find(({ id }) => id === openItemId);

  const coverHeight = Math.min(width * 0.75, MAX_COVER_HEIGHT);
  const topBarHeight = insets.top + HEADER_HEIGHT;
  const scroll = useMenuScroll({ listRef, rows, coverHeight, topBarHeight });
  const tabs = rows.length > 0 && (
    <UnderlineTabs
      label="Menu categories"
      choices={scroll.categories.map((value) => ({ value, label: value }))}
      value={scroll.activeCategory}
      onChange={scroll.scrollToCategory}
    />
  );

  function changeSearchText(text: string | null): void {
    setSearchText(text);
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <>
      <VenueTopBar
        venue={venue}
        isSolid={scroll.isCoverHidden}
        searchText={searchText}
        onSearchTextChange={changeSearchText}
      >
        {scroll.areTabsPinned && tabs}
      </VenueTopBar>
      <FlashList
        ref={listRef}
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.kind}
        renderItem={({ item: row }) => (
          <MenuRowView row={row} venue={venue} columnCount={columnCount} onOpenItem={setOpenItemId} />
        )}
        ListHeaderComponent={
          <>
            {searchText === null ? (
              <VenueOverview venue={venue} coverHeight={coverHeight} />
            ) : (
              <View style={{ height: topBarHeight }} />
            )}
            <View style={styles.tabSlot}>{!scroll.areTabsPinned && tabs}</View>
          </>
        }
        ListEmptyComponent={
          <QueryView query={menuQuery}>
            {() =>
              query ? (
                <NoMatchState query={query} subject="items" />
              ) : (
                <EmptyState
                  illustration="cooking"
                  title="The menu is on its way"
                  hint={`${venue.name} hasn't added anything yet. Check back soon.`}
                />
              )
            }
          </QueryView>
        }
        contentContainerStyle={{ paddingBottom: insets.bottom + dockCardInset + SPACING.lg }}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        progressViewOffset={topBarHeight}
        onScroll={scroll.handleScroll}
        {...pullToRefresh}
      />
      {openItem && <ItemSheet venue={venue} item={openItem} onClose={() => setOpenItemId(undefined)} />}
    </>
  );
}

const styles = StyleSheet.create({ tabSlot: { height: UNDERLINE_TABS_HEIGHT } });
