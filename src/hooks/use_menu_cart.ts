import { createContext, use } from 'react';
import type { OrderLine } from '@/generated/api';
import { getLineKey, lineQuantityChanged, type CartVenue } from '@/store/cart_slice';
import { useAppDispatch, useAppSelector } from './use_app_store';
import { useCartActions } from './use_cart_actions';

export interface GroupCart {
  ownLines: OrderLine[];
  /** Resolves with whether the server took the change. */
  changeQuantity: (line: Pick<OrderLine, 'itemId' | 'optionIds'>, qtyChange: number) => Promise<boolean>;
}

/** Below this provider, a menu fills a group's cart instead of the user's own. */
export const GroupCartContext = createContext<GroupCart | null>(null);

interface MenuCart {
  quantity: number;
  addLine: (line: OrderLine) => Promise<boolean>;
  /** For an item without options. */
  setQuantity: (qty: number) => void;
}

/** One item's quantity in the cart that its menu fills. */
export function useMenuCart(venue: CartVenue, itemId: string): MenuCart {
  const dispatch = useAppDispatch();
  const { addLines } = useCartActions();
  const groupCart = use(GroupCartContext);
  const quantity = useAppSelector(({ cart }) =>
    (groupCart?.ownLines ?? cart.lines).reduce((sum, line) => sum + (line.itemId === itemId ? line.qty : 0), 0),
  );
  const plainLine = { itemId, optionIds: [] };

  if (groupCart) {
    return {
      quantity,
      addLine: (line) => groupCart.changeQuantity(line, line.qty),
      setQuantity: (qty) => groupCart.changeQuantity(plainLine, qty - quantity),
    };
  }
  return {
    quantity,
    addLine: (line) => addLines(venue, [line]),
    setQuantity: (qty) => dispatch(lineQuantityChanged({ lineKey: getLineKey(plainLine), qty })),
  };
}
