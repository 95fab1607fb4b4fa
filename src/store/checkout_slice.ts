import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PaymentMethod } from '@/generated/api';
import { signedOut } from './auth_slice';

/** The screen on which a purchase is made. Each has at most one attempt. */
export type CheckoutPath = '/checkout' | `/orders/${string}`;

/** A request to pay whose outcome the user has not seen yet. */
export interface CheckoutAttempt {
  path: CheckoutPath;
  idempotencyKey: string;
  /** Set once the server has answered. */
  paymentId?: string;
}

interface CheckoutState {
  paymentMethod: PaymentMethod;
  /** Kept across carts until an order uses it. */
  promoCode: string | null;
  attempts: CheckoutAttempt[];
}

const initialState: CheckoutState = { paymentMethod: 'cash', promoCode: null, attempts: [] };

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    paymentMethodChosen(state, { payload: paymentMethod }: PayloadAction<PaymentMethod>) {
      state.paymentMethod = paymentMethod;
    },
    promoCodeChosen(state, { payload: promoCode }: PayloadAction<string | null>) {
      state.promoCode = promoCode;
    },
    attemptSaved(state, { payload: attempt }: PayloadAction<CheckoutAttempt>) {
      state.attempts = [attempt, ...state.attempts.filter(({ path }) => path !== attempt.path)];
    },
    attemptEnded(state, { payload: attempt }: PayloadAction<CheckoutAttempt>) {
      state.attempts = state.attempts.filter(({ idempotencyKey }) => idempotencyKey !== attempt.idempotencyKey);
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: {
    selectPaymentAttempt: ({ attempts }, paymentId: string) =>
      attempts.find((attempt) => attempt.paymentId === paymentId),
  },
});

export const { paymentMethodChosen, promoCodeChosen, attemptSaved, attemptEnded } = checkoutSlice.actions;
export const { selectPaymentAttempt } = checkoutSlice.selectors;
