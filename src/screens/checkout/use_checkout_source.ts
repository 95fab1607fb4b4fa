import type { GroupOrder, OrderLine, QuoteOrderApiArg } from '@/generated/api';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { cartDetailsChanged, type CartDetails } from '@/store/cart_slice';
import { groupDetailsChanged, selectGroupDetails, type CheckoutPath } from '@/store/checkout_slice';

/** What is being checked out: the user's own cart, or a group's. */
export interface CheckoutSource {
  path: CheckoutPath;
  contents: Pick<QuoteOrderApiArg['body'], 'venueId' | 'items' | 'split' | 'groupOrderId'>;
  details: CartDetails;
  changeDetails: (changes: Partial<CartDetails>) => void;
}

function toCartLine({
  itemId,
  qty,
  optionIds,
  participantIds,
}: OrderLine): CheckoutSource['contents']['items'][number] {
  return { itemId, qty, optionIds, participantIds };
}

export function useGroupSource({ id: groupOrderId, venue, hostId, members }: GroupOrder): CheckoutSource {
  const dispatch = useAppDispatch();
  const details = useAppSelector((state) => selectGroupDetails(state, groupOrderId));
  const friendIds = members
    .filter(({ user, lines }) => user.id !== hostId && lines.length > 0)
    .map(({ user }) => user.id);
  return {
    path: `/group-orders/${groupOrderId}/checkout`,
    contents: {
      groupOrderId,
      venueId: venue.id,
      items: members.flatMap(({ user, lines }) =>
        lines.map((line) => toCartLine({ ...line, participantIds: [user.id] })),
      ),
      split: friendIds.length > 0 && !details.isHostPaying ? { type: 'by_item', friendIds } : undefined,
    },
    details,
    changeDetails: (changes) => dispatch(groupDetailsChanged({ ...changes, groupOrderId })),
  };
}

export function useCartSource(venueId: string): CheckoutSource {
  const dispatch = useAppDispatch();
  const cart = useAppSelector((state) => state.cart);
  const friendIds = cart.splitFriends.map(({ id }) => id);
  return {
    path: '/checkout',
    contents: {
      venueId,
      items: cart.lines.map(toCartLine),
      split: friendIds.length > 0 ? { type: cart.splitType, friendIds } : undefined,
    },
    details: cart,
    changeDetails: (changes) => dispatch(cartDetailsChanged(changes)),
  };
}
