import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { EmptyState } from '@/components/states/empty_state';
import { useAppSelector } from '@/hooks/use_app_store';
import { CheckoutForm } from './checkout_form';

export function CheckoutScreen(): ReactElement {
  const cartVenue = useAppSelector((state) => state.cart.venue);
  return (
    <Screen title="Checkout">
      {cartVenue ? (
        <CheckoutForm cartVenue={cartVenue} />
      ) : (
        <EmptyState
          illustration="shoppingBags"
          title="Your cart is empty"
          hint="Find something good nearby and it will show up here."
          action={{ label: 'Browse places', onPress: () => router.dismissTo('/') }}
        />
      )}
    </Screen>
  );
}
