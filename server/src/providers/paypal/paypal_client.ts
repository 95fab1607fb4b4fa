import {
  findRefusalIssue,
  toCreatedOrder,
  toOrderState,
  toRefundState,
  type CreatedPayPalOrder,
  type PayPalOrderState,
  type PayPalRefundState,
} from './paypal_responses.ts';
import { createPayPalTransport, type PayPalConnection } from './paypal_transport.ts';

export const PAYPAL_API_URLS = { live: 'https://api-m.paypal.com', sandbox: 'https://api-m.sandbox.paypal.com' };

export interface PayPalSettings extends PayPalConnection {
  currencyCode: string;
  minorUnitDigits: number;
}

interface PayPalOrderRequest {
  paymentId: string;
  amount: number;
  /** Opens PayPal's hosted card form instead of its login. */
  isGuestCheckout: boolean;
  returnUrl: string;
  cancelUrl: string;
}

/** Each method throws `provider_unavailable` when the outcome is unknown, and is then safe to call again. */
export interface PayPalClient {
  createOrder(request: PayPalOrderRequest): Promise<CreatedPayPalOrder>;
  getOrder(paypalOrderId: string): Promise<PayPalOrderState>;
  captureOrder(paypalOrderId: string): Promise<PayPalOrderState>;
  refundCapture(captureId: string, amount: number, requestId: string): Promise<PayPalRefundState>;
  getRefund(paypalRefundId: string): Promise<PayPalRefundState>;
}

export function createPayPalClient({ currencyCode, minorUnitDigits, ...connection }: PayPalSettings): PayPalClient {
  const sendRequest = createPayPalTransport(connection);

  function toMoney(amount: number): { currency_code: string; value: string } {
    return { currency_code: currencyCode, value: (amount / 10 ** minorUnitDigits).toFixed(minorUnitDigits) };
  }

  async function createOrder(request: PayPalOrderRequest): Promise<CreatedPayPalOrder> {
    const experienceContext = {
      brand_name: 'Tuckin',
      landing_page: request.isGuestCheckout ? 'GUEST_CHECKOUT' : 'LOGIN',
      user_action: 'PAY_NOW',
      shipping_preference: 'NO_SHIPPING',
      payment_method_preference: 'IMMEDIATE_PAYMENT_REQUIRED',
      return_url: request.returnUrl,
      cancel_url: request.cancelUrl,
    };
    const body = {
      intent: 'CAPTURE',
      purchase_units: [{ custom_id: request.paymentId, amount: toMoney(request.amount) }],
      payment_source: { paypal: { experience_context: experienceContext } },
    };
    const requestId = `create-${request.paymentId}`;
    return toCreatedOrder(await sendRequest({ method: 'POST', path: '/v2/checkout/orders', requestId, body }));
  }

  async function getOrder(paypalOrderId: string): Promise<PayPalOrderState> {
    const response = await sendRequest({ method: 'GET', path: `/v2/checkout/orders/${paypalOrderId}` });
    // PayPal deletes an order that expires without a capture.
    return response.status === 404 ? { status: 'declined' } : toOrderState(response);
  }

  async function captureOrder(paypalOrderId: string): Promise<PayPalOrderState> {
    const path = `/v2/checkout/orders/${paypalOrderId}/capture`;
    const response = await sendRequest({ method: 'POST', path, requestId: `capture-${paypalOrderId}`, body: {} });
    const issue = findRefusalIssue(response);
    if (issue === 'ORDER_ALREADY_CAPTURED') return getOrder(paypalOrderId);
    if (issue === 'ORDER_COMPLETION_IN_PROGRESS') return { status: 'pending' };
    return issue && response.status === 422 ? { status: 'declined' } : toOrderState(response);
  }

  async function refundCapture(captureId: string, amount: number, requestId: string): Promise<PayPalRefundState> {
    const path = `/v2/payments/captures/${captureId}/refund`;
    const response = await sendRequest({ method: 'POST', path, requestId, body: { amount: toMoney(amount) } });
    const issue = findRefusalIssue(response);
    // The merchant refunded it on PayPal's own site, so the payer has the money.
    if (issue === 'CAPTURE_FULLY_REFUNDED') return { status: 'completed' };
    return issue ? { status: 'refused', issue } : toRefundState(response);
  }

  async function getRefund(paypalRefundId: string): Promise<PayPalRefundState> {
    return toRefundState(await sendRequest({ method: 'GET', path: `/v2/payments/refunds/${paypalRefundId}` }));
  }

  return { createOrder, getOrder, captureOrder, refundCapture, getRefund };
}
