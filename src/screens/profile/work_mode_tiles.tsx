import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { GradientTile, TileGrid, type GradientTileProps } from '@/components/work/gradient_tile';
import type { Role } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';

const WORK_MODES: (Omit<GradientTileProps, 'onPress'> & { role: Role; href: Href })[] = [
  {
    role: 'staff',
    href: '/staff',
    title: 'Staff mode',
    description: 'Orders, menu and tables',
    gradient: 'peach',
    illustration: 'cooking',
  },
  {
    role: 'courier',
    href: '/courier',
    title: 'Courier mode',
    description: 'Take and deliver orders',
    gradient: 'mint',
    illustration: 'motorScooter',
  },
  {
    role: 'agent',
    href: '/agent',
    title: 'Agent mode',
    description: 'Tickets, refunds and reports',
    gradient: 'sky',
    illustration: 'headphone',
  },
  {
    role: 'admin',
    href: '/admin',
    title: 'Admin mode',
    description: 'Venues, roles and promotions',
    gradient: 'lilac',
    illustration: 'convenienceStore',
  },
];

export function WorkModeTiles(): ReactElement | null {
  const { roles } = useAccount();
  const workModes = WORK_MODES.filter(({ role }) => roles.includes(role));
  if (workModes.length === 0) return null;
  return (
    <TileGrid>
      {workModes.map(({ role, href, ...tile }) => (
        <GradientTile key={role} {...tile} onPress={() => router.push(href)} />
      ))}
    </TileGrid>
  );
}
