import type { QuoteOrderApiArg } from '@/generated/api';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { cartDetailsChanged, type CartDetails } from '@/store/cart_slice';
import type { CheckoutPath } from '@/store/checkout_slice';

/** What is being checked out: the user's own cart, or a group's. */
export interface CheckoutSource {
  path: CheckoutPath;
  contents: Pick<QuoteOrderApiArg['body'], 'venueId' | 'items' | 'split'>;
  details: CartDetails;
  changeDetails: (changes: Partial<CartDetails>) => void;
}

export function useCartSource(venueId: string): CheckoutSource {
  const dispatch = useAppDispatch();
  const cart = useAppSelector((state) => state.cart);
  const friendIds = cart.splitFriends.map(({ id }) => id);
  return {
    path: '/checkout',
    contents: {
      venueId,
      items: cart.lines.map(({ itemId, qty, optionIds, participantIds }) => ({
        itemId,
        qty,
        optionIds,
        participantIds,
      })),
      split: friendIds.length > 0 ? { type: cart.splitType, friendIds } : undefined,
    },
    details: cart,
    changeDetails: (changes) => dispatch(cartDetailsChanged(changes)),
  };
}
