import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PaymentMethod } from '@/generated/api';
import { signedOut } from './auth_slice';

interface CheckoutState {
  paymentMethod: PaymentMethod;
  /** The key of an order request whose outcome is not known yet. */
  idempotencyKey: string | null;
}

const initialState: CheckoutState = { paymentMethod: 'cash', idempotencyKey: null };

export const checkoutSlice = createSlice({
  name: 'checkout',
  initialState,
  reducers: {
    paymentMethodChosen(state, { payload: paymentMethod }: PayloadAction<PaymentMethod>) {
      state.paymentMethod = paymentMethod;
    },
    orderAttemptStarted(state, { payload: idempotencyKey }: PayloadAction<string>) {
      state.idempotencyKey = idempotencyKey;
    },
    orderAttemptEnded(state) {
      state.idempotencyKey = null;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
});

export const { paymentMethodChosen, orderAttemptStarted, orderAttemptEnded } = checkoutSlice.actions;
