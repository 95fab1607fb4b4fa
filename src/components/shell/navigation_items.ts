import type { Href } from 'expo-router';
import type { IconName } from '@/components/visuals/icon';
import { useCountUnreadMessagesQuery } from '@/generated/api';
import { useFriendRequestCount } from '@/hooks/use_friend_request_count';
import { useLayout } from '@/hooks/use_layout';

export interface NavigationItem {
  label: string;
  href: Href & string;
  icon: IconName;
  activeIcon: IconName;
  /** A `tab` and the centre `action` are in the tab bar and the sidebar; a `link` only in the sidebar. */
  kind: 'tab' | 'action' | 'link';
  badgeCount?: number;
}

export function useNavigationItems(): NavigationItem[] {
  const unreadMessageCount = useCountUnreadMessagesQuery().data?.unreadCount ?? 0;
  const requestCount = useFriendRequestCount();
  const { isTablet } = useLayout();
  return [
    { kind: 'tab', label: 'Home', href: '/', icon: 'home-outline', activeIcon: 'home' },
    {
      kind: 'tab',
      label: 'Social',
      href: '/social',
      icon: 'people-outline',
      activeIcon: 'people',
      // Without the sidebar, Chats is reached through Social.
      badgeCount: requestCount + (isTablet ? 0 : unreadMessageCount),
    },
    { kind: 'action', label: 'New post', href: '/new-post', icon: 'add-circle-outline', activeIcon: 'add-circle' },
    { kind: 'tab', label: 'Map', href: '/map', icon: 'map-outline', activeIcon: 'map' },
    { kind: 'tab', label: 'Wallet', href: '/wallet', icon: 'wallet-outline', activeIcon: 'wallet' },
    {
      kind: 'link',
      label: 'Chats',
      href: '/chats',
      icon: 'chatbubbles-outline',
      activeIcon: 'chatbubbles',
      badgeCount: unreadMessageCount,
    },
    { kind: 'link', label: 'Orders', href: '/orders', icon: 'receipt-outline', activeIcon: 'receipt' },
    { kind: 'link', label: 'Bookings', href: '/bookings', icon: 'calendar-outline', activeIcon: 'calendar' },
    { kind: 'link', label: 'Profile', href: '/profile', icon: 'person-outline', activeIcon: 'person' },
  ];
}

export function isItemActive({ href }: NavigationItem, pathname: string): boolean {
  return pathname === href || pathname.startsWith(`${href}/`);
}

export function getItemLabel({ label, badgeCount }: NavigationItem): string {
  return badgeCount ? `${label}, ${badgeCount}` : label;
}
