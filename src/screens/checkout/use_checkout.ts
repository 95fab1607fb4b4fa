import { router } from 'expo-router';
import { useState } from 'react';
import type { Quote } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useAppDispatch } from '@/hooks/use_app_store';
import { useFeedback } from '@/hooks/use_feedback';
import { usePaymentMethod, type PaymentMethodChoice } from '@/hooks/use_payment_method';
import { playHaptic } from '@/lib/device/haptics';
import type { AppError } from '@/lib/errors/app_error';
import { placeOrder, requestApproval } from '@/services/checkout_service';
import type { CheckoutSource } from './use_checkout_source';
import { useQuote, type Quotation } from './use_quote';

export interface Checkout extends Quotation, PaymentMethodChoice {
  isPlacing: boolean;
  submitOrder: () => Promise<void>;
}

const SHORT_WALLET_REFUSAL: AppError = {
  code: 'insufficient_balance',
  detail: 'walletBalance is below the amount due',
};

/** What the user pays: the total, or their share of it. */
export function getAmountDue({ shares, total }: Quote): number {
  return shares?.[0]?.amount ?? total;
}

export function useCheckout(source: CheckoutSource): Checkout {
  const dispatch = useAppDispatch();
  const { showError } = useFeedback();
  const { walletBalance } = useAccount();
  const choice = usePaymentMethod(source.contents.split !== undefined);
  const [isPlacing, setIsPlacing] = useState(false);

  const { paymentMethod } = choice;
  const { walletAmount, kitchenNote, courierNote } = source.details;
  const quotation = useQuote(
    source,
    paymentMethod === 'wallet' ? walletBalance : Math.min(walletAmount, walletBalance),
  );
  const { cart, quote, isCurrent } = quotation;
  const isWalletShort = quote && isCurrent && paymentMethod === 'wallet' && quote.walletUsed < getAmountDue(quote);

  async function submitOrder(): Promise<void> {
    // Nothing is ordered at a total that the user has not seen.
    if (!quote || !isCurrent) {
      await quotation.requestQuoteAgain().catch(showError);
      return;
    }
    setIsPlacing(true);
    try {
      const { order, payment } = await dispatch(
        placeOrder(source.path, { ...cart, kitchenNote, courierNote, paymentMethod, expectedTotal: quote.total }),
      );
      if (order) playHaptic('success');
      router.replace(order ? `/orders/${order.id}` : `/payments/${payment.id}`);
      await dispatch(requestApproval(payment));
    } catch (error) {
      showError(error);
      setIsPlacing(false);
    }
  }

  return {
    ...quotation,
    ...choice,
    // Placing the order spends the wallet and the promotion, so a quote at that moment can be refused.
    refusal: isPlacing ? undefined : (quotation.refusal ?? (isWalletShort ? SHORT_WALLET_REFUSAL : undefined)),
    isPlacing,
    submitOrder,
  };
}
