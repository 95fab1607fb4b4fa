import { z } from 'zod';
import { ApiError } from '../../http/api_error.ts';
import { parseResponse, type PayPalResponse } from './paypal_transport.ts';

export interface CreatedPayPalOrder {
  paypalOrderId: string;
  approvalUrl: string;
}

/** `captured` and `declined` are final. */
export type PayPalOrderState =
  { status: 'unapproved' | 'approved' | 'pending' | 'declined' } | { status: 'captured'; captureId: string };

export type PayPalRefundState =
  { status: 'completed' } | { status: 'pending'; paypalRefundId: string } | { status: 'refused'; issue: string };

const captureSchema = z.object({ id: z.string(), status: z.string() });

const orderSchema = z.object({
  id: z.string(),
  status: z.string().optional(),
  links: z.array(z.object({ rel: z.string(), href: z.string() })).default([]),
  purchase_units: z
    .array(z.object({ payments: z.object({ captures: z.array(captureSchema).default([]) }).optional() }))
    .default([]),
});

const refundSchema = z.object({ id: z.string(), status: z.string() });
const errorSchema = z.object({ name: z.string(), details: z.array(z.object({ issue: z.string() })).default([]) });

const PAID_CAPTURE_STATUSES = ['COMPLETED', 'PARTIALLY_REFUNDED'];
const UNPAID_CAPTURE_STATUSES = ['DECLINED', 'FAILED', 'REFUNDED'];
const REFUSAL_HTTP_STATUSES = [400, 403, 404, 422];

/** The reason for which PayPal refused a request. Undefined when it succeeded, or may have. */
export function findRefusalIssue({ status, body }: PayPalResponse): string | undefined {
  const error = REFUSAL_HTTP_STATUSES.includes(status) ? errorSchema.safeParse(body).data : undefined;
  return error?.details[0]?.issue ?? error?.name;
}

export function toCreatedOrder(response: PayPalResponse): CreatedPayPalOrder {
  const issue = findRefusalIssue(response);
  if (issue) throw new ApiError('provider_unavailable', `PayPal refused to create an order: ${issue}`);

  const { id, links } = parseResponse(orderSchema, response);
  const approvalLink = links.find(({ rel }) => rel === 'payer-action' || rel === 'approve');
  if (!approvalLink) throw new ApiError('provider_unavailable', `PayPal order ${id} has no approval link`);
  return { paypalOrderId: id, approvalUrl: approvalLink.href };
}

/** A COMPLETED order can hold a declined capture, so only the capture's own status says that money moved. */
export function toOrderState(response: PayPalResponse): PayPalOrderState {
  const order = parseResponse(orderSchema, response);
  const captures = order.purchase_units.flatMap(({ payments }) => payments?.captures ?? []);
  const paidCapture = captures.find(({ status }) => PAID_CAPTURE_STATUSES.includes(status));
  if (paidCapture) return { status: 'captured', captureId: paidCapture.id };
  if (captures.length > 0) {
    const isDeclined = captures.every(({ status }) => UNPAID_CAPTURE_STATUSES.includes(status));
    return { status: isDeclined ? 'declined' : 'pending' };
  }
  if (order.status === 'VOIDED') return { status: 'declined' };
  if (order.status === 'COMPLETED' || response.status === 202) return { status: 'pending' };
  return { status: order.status === 'APPROVED' ? 'approved' : 'unapproved' };
}

export function toRefundState(response: PayPalResponse): PayPalRefundState {
  const { id, status } = parseResponse(refundSchema, response);
  if (status === 'COMPLETED') return { status: 'completed' };
  if (status === 'FAILED' || status === 'CANCELLED') return { status: 'refused', issue: status };
  return { status: 'pending', paypalRefundId: id };
}
