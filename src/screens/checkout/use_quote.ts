import { useQuoteOrderQuery, type Quote, type QuoteOrderApiArg } from '@/generated/api';
import { useSelectedAddress } from '@/hooks/use_addresses';
import { useAppSelector } from '@/hooks/use_app_store';
import { isTransientError, toAppError, type AppError } from '@/lib/errors/app_error';
import type { CheckoutSource } from './use_checkout_source';

export interface Quotation {
  /** The request that was priced. It leaves out a promo code that does not apply. */
  cart: QuoteOrderApiArg['body'];
  /** The latest prices. Unless `isCurrent`, they are those of the cart before its last change. */
  quote: Quote | undefined;
  isCurrent: boolean;
  isQuoting: boolean;
  /** Why the cart cannot be ordered as it is. */
  refusal: AppError | undefined;
  /** Why the chosen promo code does not apply. */
  promoRefusal: AppError | undefined;
  requestQuoteAgain: () => Promise<unknown>;
}

export function findPromoRefusal(failure: unknown): AppError | undefined {
  const error = toAppError(failure);
  return error.errors?.[0]?.field === 'promoCode' ? error : undefined;
}

export function useQuote({ contents, details }: CheckoutSource, walletAmount = 0): Quotation {
  const address = useSelectedAddress();
  const promoCode = useAppSelector((state) => state.checkout.promoCode) ?? undefined;
  const plainCart = {
    ...contents,
    mode: details.mode,
    addressId: address?.id,
    scheduledFor: details.scheduledFor ?? undefined,
    walletAmount,
  };
  const promoCart = { ...plainCart, promoCode };

  const promoQuery = useQuoteOrderQuery({ body: promoCart });
  const promoRefusal = findPromoRefusal(promoQuery.error);
  const plainQuery = useQuoteOrderQuery({ body: plainCart }, { skip: !promoRefusal });
  const { data, currentData, error, isFetching, refetch } = promoRefusal ? plainQuery : promoQuery;

  return {
    cart: promoRefusal ? plainCart : promoCart,
    quote: error ? currentData : data,
    isCurrent: currentData !== undefined,
    isQuoting: isFetching && !currentData,
    refusal: error && !isTransientError(toAppError(error)) ? toAppError(error) : undefined,
    promoRefusal,
    requestQuoteAgain: () => refetch().unwrap(),
  };
}
