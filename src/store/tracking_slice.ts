import { createSlice } from '@reduxjs/toolkit';
import { api, type Order } from '@/generated/api';
import { signedOut } from './auth_slice';
import { serverEventReceived } from './connection_slice';

/** By order id, what has arrived since the order was fetched. */
type TrackingState = Record<string, Pick<Order, 'courierLat' | 'courierLng' | 'etaAt'> | undefined>;

const initialState: TrackingState = {};

/** Positions arrive every few seconds. They stay out of the cached order, which the whole screen renders from. */
export const trackingSlice = createSlice({
  name: 'tracking',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(serverEventReceived, (state, { payload: event }) => {
        if (event.type !== 'courier.pos') return;
        const { orderId, lat, lng, etaAt } = event.data;
        state[orderId] = { courierLat: lat, courierLng: lng, etaAt };
      })
      .addCase(signedOut, () => initialState)
      .addMatcher(api.endpoints.getOrder.matchFulfilled, (state, { payload: order }) => {
        state[order.id] = undefined;
      }),
});
