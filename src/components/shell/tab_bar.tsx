import { BlurView } from 'expo-blur';
import { router, usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Touchable } from '@/components/controls/touchable';
import { AppText } from '@/components/visuals/app_text';
import { CountBadge } from '@/components/visuals/count_badge';
import { Icon } from '@/components/visuals/icon';
import { RADII, SPACING, TAB_BAR_HEIGHT } from '@/constants/layout';
import { createThemedStyles, useTheme } from '@/hooks/use_theme';
import { playHaptic } from '@/lib/device/haptics';
import { getItemLabel, isItemActive, useNavigationItems, type NavigationItem } from './navigation_items';

function TabButton({ item }: { item: NavigationItem }): ReactElement {
  const styles = useStyles();
  const isActive = isItemActive(item, usePathname());
  const color = isActive ? 'primary' : 'secondaryText';

  function openItem(): void {
    playHaptic('selection');
    router.navigate(item.href);
  }

  return (
    <Touchable
      role="tab"
      label={getItemLabel(item)}
      aria-selected={isActive}
      feedback="dim"
      style={styles.tab}
      onPress={openItem}
    >
      {item.kind === 'action' ? (
        <View style={styles.action}>
          <Icon name="add" size={24} color="onPrimary" />
        </View>
      ) : (
        <>
          <View>
            <Icon name={isActive ? item.activeIcon : item.icon} size={24} color={color} />
            <CountBadge count={item.badgeCount ?? 0} style={styles.badge} />
          </View>
          <AppText variant="tab" color={color} maxFontSizeMultiplier={1.3}>
            {item.label}
          </AppText>
        </>
      )}
    </Touchable>
  );
}

export function TabBar(): ReactElement {
  const styles = useStyles();
  const { isDark } = useTheme();
  const insets = useSafeAreaInsets();
  const items = useNavigationItems().filter(({ kind }) => kind !== 'link');
  return (
    <View role="tablist" style={[styles.bar, Platform.OS !== 'ios' && styles.tinted, { paddingBottom: insets.bottom }]}>
      {Platform.OS === 'ios' && (
        <BlurView
          intensity={100}
          tint={isDark ? 'systemChromeMaterialDark' : 'systemChromeMaterialLight'}
          style={StyleSheet.absoluteFill}
        />
      )}
      {items.map((item) => (
        <TabButton key={item.href} item={item} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bar: { position: 'absolute', left: 0, right: 0, bottom: 0, flexDirection: 'row' },
  tinted: { backgroundColor: colors.tabBar },
  tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center', gap: SPACING.xxs },
  action: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.tile,
    backgroundColor: colors.primary,
  },
  badge: { position: 'absolute', top: -SPACING.xs, left: SPACING.lg },
}));
