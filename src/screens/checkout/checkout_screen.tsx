import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { CartCheckout } from './cart_checkout';
import { CartGate } from './cart_gate';

export function CheckoutScreen(): ReactElement {
  return (
    <Screen title="Checkout">
      <CartGate>{(cartVenue) => <CartCheckout cartVenue={cartVenue} />}</CartGate>
    </Screen>
  );
}
