import { router } from 'expo-router';
import { useMemo } from 'react';
import type { Order, OrderLine } from '@/generated/api';
import { playHaptic } from '@/lib/device/haptics';
import {
  cartCleared,
  cartDetailsChanged,
  getLineKey,
  linesAdded,
  MAX_LINE_COUNT,
  splitRestored,
  type CartVenue,
} from '@/store/cart_slice';
import { promoCodeChosen } from '@/store/checkout_slice';
import { useAppStore } from './use_app_store';
import { useFeedback } from './use_feedback';

interface CartActions {
  /** Resolves with false when the user keeps another venue's cart, or the cart is full. */
  addLines: (venue: CartVenue, lines: OrderLine[]) => Promise<boolean>;
  /** Makes a past order the cart, and opens Checkout. */
  repeatOrder: (order: Order) => Promise<void>;
  /** Makes a failed split the cart as it was, and opens Checkout. */
  restoreSplit: (order: Order) => Promise<void>;
}

export function useCartActions(): CartActions {
  const store = useAppStore();
  const { requestConfirmation, showMessage } = useFeedback();

  return useMemo(() => {
    async function clearCartWithConsent(): Promise<boolean> {
      const { venue } = store.getState().cart;
      const mayClear =
        !venue ||
        (await requestConfirmation({
          title: 'Start a new cart?',
          message: `This replaces the cart you have from ${venue.name}.`,
          confirmLabel: 'Start new cart',
          cancelLabel: 'Keep my cart',
        }));
      if (mayClear) store.dispatch(cartCleared());
      return mayClear;
    }

    async function addLines(venue: CartVenue, lines: OrderLine[]): Promise<boolean> {
      if (store.getState().cart.venue?.id !== venue.id && !(await clearCartWithConsent())) return false;
      if (new Set([...store.getState().cart.lines, ...lines].map(getLineKey)).size > MAX_LINE_COUNT) {
        showMessage(`A cart holds up to ${MAX_LINE_COUNT} different items.`);
        return false;
      }
      store.dispatch(linesAdded({ venue, lines }));
      playHaptic('impact');
      return true;
    }

    async function repeatOrder({ venue, items, mode }: Order): Promise<void> {
      if (!(await clearCartWithConsent())) return;
      await addLines(venue, items);
      store.dispatch(cartDetailsChanged({ mode }));
      router.push('/checkout');
    }

    async function restoreSplit(order: Order): Promise<void> {
      if (!(await clearCartWithConsent())) return;
      store.dispatch(splitRestored(order));
      if (order.promoCode) store.dispatch(promoCodeChosen(order.promoCode));
      router.push('/checkout');
    }

    return { addLines, repeatOrder, restoreSplit };
  }, [store, requestConfirmation, showMessage]);
}
