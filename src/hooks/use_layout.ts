import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BREAKPOINTS, RAIL_WIDTH, SIDEBAR_WIDTH, TAB_BAR_HEIGHT } from '@/constants/layout';
import { useLargeText } from './use_large_text';

interface Masonry {
  columnCount: number;
  gap: number;
}

interface Layout {
  /** From 768: side navigation, and dialogs in place of sheets. */
  isTablet: boolean;
  /** From 1024: the full sidebar, and two panes. */
  isDesktop: boolean;
  /** The window's width without the side navigation. */
  contentWidth: number;
  masonry: Masonry;
  /** How much of the bottom of a tab screen the tab bar and the home indicator cover. */
  tabBarInset: number;
}

function getMasonry(windowWidth: number): Masonry {
  if (windowWidth >= BREAKPOINTS.wideDesktop) return { columnCount: 4, gap: 16 };
  if (windowWidth >= BREAKPOINTS.desktop) return { columnCount: 3, gap: 14 };
  if (windowWidth >= BREAKPOINTS.tablet) return { columnCount: 3, gap: 12 };
  return { columnCount: 2, gap: windowWidth >= BREAKPOINTS.largePhone ? 10 : 8 };
}

export function useLayout(): Layout {
  const { width } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const { columnCount, gap } = getMasonry(width);
  const hasLargeText = useLargeText();
  const isTablet = width >= BREAKPOINTS.tablet;
  const isDesktop = width >= BREAKPOINTS.desktop;
  const sideNavigationWidth = isDesktop ? SIDEBAR_WIDTH : RAIL_WIDTH;
  return {
    isTablet,
    isDesktop,
    contentWidth: width - insets.left - insets.right - (isTablet ? sideNavigationWidth : 0),
    masonry: { columnCount: hasLargeText ? columnCount - 1 : columnCount, gap },
    tabBarInset: insets.bottom + (isTablet ? 0 : TAB_BAR_HEIGHT),
  };
}
