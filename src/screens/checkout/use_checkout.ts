import { router } from 'expo-router';
import { useState } from 'react';
import { useQuoteOrderQuery, type PaymentMethod, type Quote, type QuoteOrderApiArg } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useSelectedAddress } from '@/hooks/use_addresses';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { useFeedback } from '@/hooks/use_feedback';
import { playHaptic } from '@/lib/device/haptics';
import { isTransientError, toAppError, type AppError } from '@/lib/errors/app_error';
import { placeOrder } from '@/services/checkout_service';

export interface Checkout {
  paymentMethod: PaymentMethod;
  walletAmount: number;
  setWalletAmount: (walletAmount: number) => void;
  /** The latest prices. While `isQuoting`, they are those of the cart before its last change. */
  quote: Quote | undefined;
  isQuoting: boolean;
  /** Why the cart cannot be ordered as it is. */
  refusal: AppError | undefined;
  isPlacing: boolean;
  submitOrder: () => Promise<void>;
}

const SHORT_WALLET_REFUSAL: AppError = { code: 'insufficient_balance', detail: 'walletBalance is below the total' };

function findRefusal(
  quoteError: unknown,
  quote: Quote | undefined,
  paymentMethod: PaymentMethod,
): AppError | undefined {
  if (quoteError && !isTransientError(toAppError(quoteError))) return toAppError(quoteError);
  return quote && paymentMethod === 'wallet' && quote.walletUsed < quote.total ? SHORT_WALLET_REFUSAL : undefined;
}

export function useCheckout(venueId: string): Checkout {
  const dispatch = useAppDispatch();
  const { showError } = useFeedback();
  const { walletBalance } = useAccount();
  const address = useSelectedAddress();
  const { lines, mode, scheduledFor, kitchenNote, courierNote } = useAppSelector((state) => state.cart);
  const paymentMethod = useAppSelector((state) => state.checkout.paymentMethod);
  const [walletAmount, setWalletAmount] = useState(0);
  const [isPlacing, setIsPlacing] = useState(false);

  const cart: QuoteOrderApiArg['body'] = {
    venueId,
    mode,
    items: lines.map(({ itemId, qty, optionIds }) => ({ itemId, qty, optionIds })),
    addressId: address?.id,
    scheduledFor: scheduledFor ?? undefined,
    walletAmount: paymentMethod === 'wallet' ? walletBalance : Math.min(walletAmount, walletBalance),
  };
  const quoteQuery = useQuoteOrderQuery({ body: cart });
  const { currentData: currentQuote, error: quoteError } = quoteQuery;

  async function submitOrder(): Promise<void> {
    // Nothing is ordered at a total that the user has not seen.
    if (!currentQuote) {
      await quoteQuery.refetch().unwrap().catch(showError);
      return;
    }
    setIsPlacing(true);
    try {
      const order = await dispatch(
        placeOrder({ ...cart, kitchenNote, courierNote, paymentMethod, expectedTotal: currentQuote.total }),
      );
      playHaptic('success');
      router.replace(`/orders/${order.id}`);
    } catch (error) {
      showError(error);
      setIsPlacing(false);
    }
  }

  return {
    paymentMethod,
    walletAmount,
    setWalletAmount,
    quote: quoteError ? currentQuote : quoteQuery.data,
    isQuoting: quoteQuery.isFetching && !currentQuote,
    refusal: findRefusal(quoteError, currentQuote, paymentMethod),
    isPlacing,
    submitOrder,
  };
}
