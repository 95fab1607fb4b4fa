import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '@/components/controls/touchable';
import { Row } from '@/components/layout/stacks';
import { AppText } from '@/components/visuals/app_text';
import { CountBadge } from '@/components/visuals/count_badge';
import { Icon } from '@/components/visuals/icon';
import { Logo } from '@/components/visuals/logo';
import { RADII, RAIL_WIDTH, SIDEBAR_WIDTH, SPACING } from '@/constants/layout';
import { useLayout } from '@/hooks/use_layout';
import { createThemedStyles } from '@/hooks/use_theme';
import { getItemLabel, isItemActive, useNavigationItems, type NavigationItem } from './navigation_items';

/** Appended to a hex colour, makes it 10% opaque. */
const TINT_ALPHA = '1A';

function SidebarRow({ item }: { item: NavigationItem }): ReactElement {
  const styles = useStyles();
  const { isDesktop } = useLayout();
  const isActive = isItemActive(item, usePathname());
  const color = isActive ? 'onPrimaryContainer' : 'secondaryText';

  function openItem(): void {
    if (item.kind === 'tab' && router.canDismiss()) router.dismissTo(item.href);
    else router.navigate(item.href);
  }

  return (
    <Touchable
      label={getItemLabel(item)}
      aria-current={isActive ? 'page' : undefined}
      feedback="dim"
      style={[styles.item, isDesktop && styles.wideItem, isActive && styles.activeItem]}
      onPress={openItem}
    >
      <Icon name={isActive ? item.activeIcon : item.icon} size={24} color={isActive ? 'primary' : color} />
      <AppText variant={isDesktop ? 'rowTitle' : 'tab'} color={color} numberOfLines={1} isFlexible={isDesktop}>
        {item.label}
      </AppText>
      <CountBadge count={item.badgeCount ?? 0} style={!isDesktop && styles.railBadge} />
    </Touchable>
  );
}

/** The navigation of wide windows: an icon rail on a tablet, and a full sidebar on a desktop. */
export function Sidebar(): ReactElement {
  const styles = useStyles();
  const { isDesktop } = useLayout();
  const insets = useSafeAreaInsets();
  const items = useNavigationItems();
  return (
    <ScrollView
      role="navigation"
      style={[styles.sidebar, { width: isDesktop ? SIDEBAR_WIDTH : RAIL_WIDTH }]}
      contentContainerStyle={[
        styles.content,
        {
          paddingTop: insets.top,
          paddingBottom: insets.bottom,
          paddingHorizontal: isDesktop ? SPACING.lg : SPACING.sm,
        },
      ]}
    >
      <Row gap="md" style={styles.brand}>
        <Logo size={40} />
        {isDesktop && <AppText variant="name">Tuckin</AppText>}
      </Row>
      {items.map((item) => (
        <SidebarRow key={item.href} item={item} />
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  sidebar: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.sidebar,
    borderRightWidth: StyleSheet.hairlineWidth,
    borderRightColor: colors.skeleton,
  },
  content: { gap: SPACING.xs },
  brand: { paddingHorizontal: SPACING.md, paddingVertical: SPACING.lg },
  item: {
    minHeight: 52,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xxs,
    borderRadius: RADII.tile,
    backgroundColor: colors.sidebar,
  },
  wideItem: { minHeight: 48, flexDirection: 'row', gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  activeItem: { backgroundColor: colors.brand + TINT_ALPHA },
  railBadge: { position: 'absolute', top: SPACING.xxs, right: SPACING.sm },
}));
