import type { Href } from 'expo-router';
import type { IconName } from '@/components/visuals/icon';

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
  return [
    { kind: 'tab', label: 'Home', href: '/', icon: 'home-outline', activeIcon: 'home' },
    { kind: 'tab', label: 'Wallet', href: '/wallet', icon: 'wallet-outline', activeIcon: 'wallet' },
    { kind: 'link', label: 'Orders', href: '/orders', icon: 'receipt-outline', activeIcon: 'receipt' },
    { kind: 'link', label: 'Profile', href: '/profile', icon: 'person-outline', activeIcon: 'person' },
  ];
}

export function isItemActive({ href }: NavigationItem, pathname: string): boolean {
  return pathname === href || pathname.startsWith(`${href}/`);
}

export function getItemLabel({ label, badgeCount }: NavigationItem): string {
  return badgeCount ? `${label}, ${badgeCount}` : label;
}
