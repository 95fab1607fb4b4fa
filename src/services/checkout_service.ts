import { randomUUID } from 'expo-crypto';
import { api, type CreateOrderApiArg, type OrderDetail } from '@/generated/api';
import { isTransientError, toAppError } from '@/lib/errors/app_error';
import type { AppThunk } from '@/store/app_store';
import { cartCleared } from '@/store/cart_slice';
import { orderAttemptEnded, orderAttemptStarted } from '@/store/checkout_slice';

/**
 * Places the order and clears the cart. The idempotency key is stored before the request and kept until the server
 * gives a verdict, so a retry after a timeout or a restart cannot order twice.
 */
export function placeOrder(body: CreateOrderApiArg['body']): AppThunk<OrderDetail> {
  return async (dispatch, getState, { flushStorage }) => {
    const idempotencyKey = getState().checkout.idempotencyKey ?? randomUUID();
    dispatch(orderAttemptStarted(idempotencyKey));
    await flushStorage();
    try {
      const { order } = await dispatch(
        api.endpoints.createOrder.initiate({ 'idempotency-key': idempotencyKey, body }),
      ).unwrap();
      if (!order) throw new Error(`paymentMethod ${body.paymentMethod} needs an approval`);
      dispatch(api.util.upsertQueryEntries([{ endpointName: 'getOrder', arg: { id: order.id }, value: order }]));
      dispatch(api.util.invalidateTags(['orders', 'users', 'wallet']));
      dispatch(cartCleared());
      dispatch(orderAttemptEnded());
      return order;
    } catch (error) {
      if (!isTransientError(toAppError(error))) dispatch(orderAttemptEnded());
      throw error;
    }
  };
}
