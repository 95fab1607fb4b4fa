import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { PaymentMethod } from '@/generated/api';
import { signedOut } from './auth_slice';
import { DEFAULT_CART_DETAILS, type CartDetails } from './cart_slice';

/** The screen on which a purchase is made. Each has at most one attempt. */
export type CheckoutPath = '/checkout' | `/orders/${string}` | `/group-orders/${string}/checkout`;

/** A request to pay whose outcome the user has not seen yet. */
export interface CheckoutAttempt {
  path: CheckoutPath;
  idempotencyKey: string;
  /** Set once the server has answered. */
  paymentId?: string;
}

interface GroupDetails extends CartDetails {
  groupOrderId: string | null;
  isHostPaying: boolean;
}

interface CheckoutState {
  paymentMethod: PaymentMethod;
  /** Kept across carts until an order uses it. */
  promoCode: string | null;
  attempts: CheckoutAttempt[];
  /** The host's choices for the group order that they last checked out. */
  groupDetails: GroupDetails;
}

const initialState: CheckoutState = {
  paymentMethod: 'cash',
  promoCode: null,
  attempts: [],
  groupDetails: { ...DEFAULT_CART_DETAILS, groupOrderId: null, isHostPaying: false },
};

function getGroupDetails({ groupDetails }: CheckoutState, groupOrderId: string): GroupDetails {
  return groupDetails.groupOrderId === groupOrderId ? groupDetails : initialState.groupDetails;
}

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
    groupDetailsChanged(state, { payload }: PayloadAction<Partial<GroupDetails> & { groupOrderId: string }>) {
      state.groupDetails = { ...getGroupDetails(state, payload.groupOrderId), ...payload };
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
    selectGroupDetails: getGroupDetails,
    selectPaymentAttempt: ({ attempts }, paymentId: string) =>
      attempts.find((attempt) => attempt.paymentId === paymentId),
  },
});

export const { paymentMethodChosen, promoCodeChosen, groupDetailsChanged, attemptSaved, attemptEnded } =
  checkoutSlice.actions;
export const { selectGroupDetails, selectPaymentAttempt } = checkoutSlice.selectors;
