import { useState } from 'react';
import type { PaymentMethod } from '@/generated/api';
import { paymentMethodChosen } from '@/store/checkout_slice';
import { useConfig } from './use_account';
import { useAppDispatch, useAppSelector } from './use_app_store';

export interface PaymentMethodChoice {
  offeredMethods: PaymentMethod[];
  paymentMethod: PaymentMethod;
  chooseMethod: (paymentMethod: PaymentMethod) => void;
}

/** Selects `suggestedMethod`, or else the one last used, until the user chooses. A split takes no cash. */
export function usePaymentMethod(isSplit: boolean, suggestedMethod?: PaymentMethod): PaymentMethodChoice {
  const dispatch = useAppDispatch();
  const lastMethod = useAppSelector((state) => state.checkout.paymentMethod);
  const [hasChosen, setHasChosen] = useState(false);
  const offeredMethods = useConfig().paymentMethods.filter((method) => !isSplit || method !== 'cash');
  const preferredMethod = hasChosen ? lastMethod : (suggestedMethod ?? lastMethod);
  return {
    offeredMethods,
    paymentMethod: offeredMethods.includes(preferredMethod) ? preferredMethod : (offeredMethods[0] ?? 'wallet'),
    chooseMethod(paymentMethod) {
      setHasChosen(true);
      dispatch(paymentMethodChosen(paymentMethod));
    },
  };
}
