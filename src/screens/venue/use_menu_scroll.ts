import type { FlashListRef } from '@shopify/flash-list';
import { useMemo, useState, type RefObject } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';
import { UNDERLINE_TABS_HEIGHT } from '@/components/controls/underline_tabs';
import { SPACING } from '@/constants/layout';
import type { MenuRow } from '@/utils/menu_rows';

interface MenuScrollOptions {
  listRef: RefObject<FlashListRef<MenuRow> | null>;
  rows: MenuRow[];
  coverHeight: number;
  topBarHeight: number;
}

interface MenuScroll {
  categories: string[];
  activeCategory: string | null;
  isCoverHidden: boolean;
  areTabsPinned: boolean;
  handleScroll: (event: NativeSyntheticEvent<NativeScrollEvent>) => void;
  scrollToCategory: (category: string) => void;
}

/** Keeps the top bar and the category tabs in step with the menu's scroll position. */
export function useMenuScroll({ listRef, rows, coverHeight, topBarHeight }: MenuScrollOptions): MenuScroll {
  const [isCoverHidden, setIsCoverHidden] = useState(false);
  const [areTabsPinned, setAreTabsPinned] = useState(false);
  const [scrolledCategory, setScrolledCategory] = useState<string | undefined>();
  const headings = useMemo(
    () => rows.flatMap((row, index) => (row.kind === 'category' ? [{ category: row.category, index }] : [])),
    [rows],
  );
  const categories = headings.map(({ category }) => category);
  const pinnedHeight = topBarHeight + UNDERLINE_TABS_HEIGHT;

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const list = listRef.current;
    if (!list) return;
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const menuOffset = contentOffset.y + pinnedHeight - list.getFirstItemOffset();
    setIsCoverHidden(contentOffset.y > coverHeight - topBarHeight);
    setAreTabsPinned(menuOffset > 0);

    const headingsBelow = headings.filter(
      ({ index }) => (list.getLayout(index)?.y ?? Infinity) > menuOffset + SPACING.xl,
    );
    // The last categories cannot reach the top, so at the end of the list a chosen one stays active.
    const isAtEnd = contentOffset.y + layoutMeasurement.height >= contentSize.height - 1;
    if (isAtEnd && headingsBelow.some(({ category }) => category === scrolledCategory)) return;
    setScrolledCategory(categories[headings.length - headingsBelow.length - 1]);
  }

  function scrollToCategory(category: string): void {
    const index = rows.findIndex(({ id }) => id === category);
    setScrolledCategory(category);
    void listRef.current?.scrollToIndex({ index, viewOffset: -pinnedHeight, animated: false });
  }

  const activeCategory = categories.find((category) => category === scrolledCategory) ?? categories[0] ?? null;
  return { categories, activeCategory, isCoverHidden, areTabsPinned, handleScroll, scrollToCategory };
}
