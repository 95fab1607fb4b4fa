import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/states/empty_state';
import { useAppSelector } from '@/hooks/use_app_store';
import type { CartVenue } from '@/store/cart_slice';

/** Shows `children` only while the cart has something in it. */
export function CartGate({ children }: { children: (cartVenue: CartVenue) => ReactElement }): ReactElement {
  const cartVenue = useAppSelector((state) => state.cart.venue);
  if (cartVenue) return children(cartVenue);
  return (
    <EmptyState
      illustration="shoppingBags"
      title="Your cart is empty"
      hint="Find something good nearby and it will show up here."
      action={{ label: 'Browse places', onPress: () => router.dismissTo('/') }}
    />
  );
}
