import { isAnyOf } from '@reduxjs/toolkit';
import { randomUUID } from 'expo-crypto';
import { api, type CheckoutResult, type CreateOrderApiArg, type Payment, type PayShareApiArg } from '@/generated/api';
import { isTransientError, toAppError } from '@/lib/errors/app_error';
import { APPROVAL_RETURN_TARGET, closeApprovalPage, openApprovalPage } from '@/lib/payments/approval_browser';
import type { AppDispatch, AppThunk, StartListening } from '@/store/app_store';
import { cartOrdered } from '@/store/cart_slice';
import {
  attemptEnded,
  attemptSaved,
  promoCodeChosen,
  selectPaymentAttempt,
  type CheckoutAttempt,
  type CheckoutPath,
} from '@/store/checkout_slice';
import { serverEventReceived } from '@/store/connection_slice';

const { cancelPayment, confirmPayment, createOrder, getCheckoutAttempt, payShare } = api.endpoints;
const UNCACHED = { subscribe: false, forceRefetch: true };

export function isPaymentOpen({ status }: Payment): boolean {
  return status === 'awaiting_approval' || status === 'capturing';
}

function recordResult(dispatch: AppDispatch, attempt: CheckoutAttempt, { payment, order }: CheckoutResult): void {
  if (isPaymentOpen(payment)) {
    if (!attempt.paymentId) dispatch(attemptSaved({ ...attempt, paymentId: payment.id }));
    return;
  }
  if (order) {
    dispatch(api.util.upsertQueryEntries([{ endpointName: 'getOrder', arg: { id: order.id }, value: order }]));
    dispatch(api.util.invalidateTags(['orders', 'users', 'wallet']));
    if (attempt.path === '/checkout') dispatch(cartOrdered(order.items));
    if (order.userId === payment.userId && order.promoCode !== null) dispatch(promoCodeChosen(null));
  }
  dispatch(attemptEnded(attempt));
  closeApprovalPage();
}

/** Undefined when the attempt never reached the server. */
async function findResult(
  dispatch: AppDispatch,
  { idempotencyKey }: CheckoutAttempt,
): Promise<CheckoutResult | undefined> {
  const { data, error } = await dispatch(getCheckoutAttempt.initiate({ idempotencyKey }, UNCACHED));
  if (error && toAppError(error).code !== 'not_found') throw error;
  return data;
}

/**
 * The idempotency key is stored before the request and kept until its outcome is final. An earlier attempt that was
 * paid, or may yet be, is returned instead, so a retry after a timeout or a restart cannot pay twice.
 */
function submitPayment(
  path: CheckoutPath,
  sendRequest: (dispatch: AppDispatch, idempotencyKey: string) => Promise<CheckoutResult>,
): AppThunk<CheckoutResult> {
  return async (dispatch, getState, { flushStorage }) => {
    const earlierAttempt = getState().checkout.attempts.find((attempt) => attempt.path === path);
    const earlierResult = earlierAttempt && (await findResult(dispatch, earlierAttempt));
    if (earlierAttempt && earlierResult && (earlierResult.order || earlierResult.payment.status === 'capturing')) {
      recordResult(dispatch, earlierAttempt, earlierResult);
      return earlierResult;
    }

    // A request that the server has not seen may still be on its way, so its key is used again.
    const attempt = earlierAttempt && !earlierResult ? earlierAttempt : { path, idempotencyKey: randomUUID() };
    dispatch(attemptSaved(attempt));
    await flushStorage();
    try {
      const result = await sendRequest(dispatch, attempt.idempotencyKey);
      recordResult(dispatch, attempt, result);
      return result;
    } catch (error) {
      if (!isTransientError(toAppError(error))) dispatch(attemptEnded(attempt));
      throw error;
    }
  };
}

export function placeOrder(path: CheckoutPath, request: CreateOrderApiArg['body']): AppThunk<CheckoutResult> {
  const body = { ...request, returnTo: APPROVAL_RETURN_TARGET };
  return submitPayment(path, (dispatch, key) =>
    dispatch(createOrder.initiate({ 'idempotency-key': key, body })).unwrap(),
  );
}

export function payOwnShare(orderId: string, choice: PayShareApiArg['body']): AppThunk<CheckoutResult> {
  const body = { ...choice, returnTo: APPROVAL_RETURN_TARGET };
  return submitPayment(`/orders/${orderId}`, (dispatch, key) =>
    dispatch(payShare.initiate({ id: orderId, 'idempotency-key': key, body })).unwrap(),
  );
}

/** Opens PayPal's page, and afterwards asks the server, which alone decides the outcome. */
export function requestApproval({ id, status, approvalUrl }: Payment): AppThunk {
  return async (dispatch) => {
    if (status !== 'awaiting_approval' || approvalUrl === null) return;
    await openApprovalPage(approvalUrl);
    await dispatch(confirmPayment.initiate({ id }, UNCACHED));
  };
}

/** Resolves with the id of the newest payment that an earlier run of the app left unfinished. */
export function findInterruptedPayment(): AppThunk<string | undefined> {
  return async (dispatch, getState) => {
    for (const attempt of getState().checkout.attempts) {
      // Without a connection the attempt stays, and the next checkout resolves it.
      const result = await findResult(dispatch, attempt).catch(() => undefined);
      if (result && getState().checkout.attempts.includes(attempt)) {
        dispatch(attemptSaved({ ...attempt, paymentId: result.payment.id }));
        return result.payment.id;
      }
    }
    return undefined;
  };
}

export function addPaymentListeners(startListening: StartListening): void {
  const hasPaymentResult = isAnyOf(confirmPayment.matchFulfilled, cancelPayment.matchFulfilled);
  startListening({
    predicate: (action) => hasPaymentResult(action),
    effect({ payload: result }, { dispatch, getState }) {
      const attempt = selectPaymentAttempt(getState(), result.payment.id);
      if (attempt) recordResult(dispatch, attempt, result);
    },
  });
  // A payment can finish after the user has left its screen.
  startListening({
    actionCreator: serverEventReceived,
    async effect({ payload: event }, { dispatch, getState }) {
      if (event.type !== 'payment.status' || !selectPaymentAttempt(getState(), event.data.paymentId)) return;
      await dispatch(confirmPayment.initiate({ id: event.data.paymentId }, UNCACHED));
    },
  });
}
