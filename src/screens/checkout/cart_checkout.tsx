import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CartLines } from '@/components/cart/cart_lines';
import { SettingsRow } from '@/components/rows/settings_row';
import { useAppSelector } from '@/hooks/use_app_store';
import type { CartState, CartVenue } from '@/store/cart_slice';
import { getFirstName } from '@/utils/text';
import { CheckoutForm } from './checkout_form';
import { useCartSource } from './use_checkout_source';

function describeSplit({ splitFriends, splitType }: CartState): string {
  if (splitFriends.length === 0) return 'Share the cost with friends';
  const names = splitFriends.map(({ name }) => getFirstName(name)).join(', ');
  return `${splitType === 'equal' ? 'Equally' : 'By item'} with ${names}`;
}

export function CartCheckout({ cartVenue }: { cartVenue: CartVenue }): ReactElement {
  const splitDescription = useAppSelector((state) => describeSplit(state.cart));
  return (
    <CheckoutForm
      source={useCartSource(cartVenue.id)}
      splitRow={
        <SettingsRow
          icon="people-outline"
          title="Split bill"
          description={splitDescription}
          onPress={() => router.push('/split-bill')}
        />
      }
    >
      <CartLines title={cartVenue.name}>
        <SettingsRow
          icon="add-circle-outline"
          title="Add more items"
          onPress={() => router.dismissTo(`/venues/${cartVenue.id}`)}
        />
      </CartLines>
    </CheckoutForm>
  );
}
