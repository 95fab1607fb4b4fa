import { z } from 'zod';
import { idParamsSchema, queryBooleanSchema } from '../../http/common_schemas.ts';
import { defineRoute } from '../../http/route.ts';
import { getResourceId, idempotencyKeySchema } from '../idempotency/idempotency_service.ts';
import { abandonPayment, getOwnPayment, getPaymentRow } from '../payments/payment_service.ts';
import { checkoutResultSchema, returnTargetSchema } from './checkout_schemas.ts';
import { getCheckoutResult } from './checkout_service.ts';
import { confirmPayment } from './payment_confirmation.ts';
import { RETURN_PAGE_HTML } from './return_page.ts';

export const paymentRoutes = [
  defineRoute({
    method: 'post',
    path: '/payments/:id/confirm',
    operationId: 'confirmPayment',
    summary: 'Capture a payment if PayPal has its approval, and report its state. Safe to repeat',
    access: 'user',
    params: idParamsSchema,
    result: checkoutResultSchema,
    async handler({ context, caller, params }) {
      await confirmPayment(context, await getOwnPayment(context, caller.id, params.id));
      return getCheckoutResult(context, caller, params.id);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/payments/:id/cancel',
    operationId: 'cancelPayment',
    summary: 'End a payment if it still awaits approval, and report its state. Safe to repeat',
    access: 'user',
    params: idParamsSchema,
    result: checkoutResultSchema,
    async handler({ context, caller, params }) {
      await abandonPayment(context, await getOwnPayment(context, caller.id, params.id), 'cancelled');
      return getCheckoutResult(context, caller, params.id);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/checkout-attempts/:idempotencyKey',
    operationId: 'getCheckoutAttempt',
    summary: 'Get the result of a checkout whose answer was lost, without sending it again',
    access: 'user',
    params: z.object({ idempotencyKey: idempotencyKeySchema }),
    result: checkoutResultSchema,
    async handler({ context, caller, params }) {
      return getCheckoutResult(context, caller, await getResourceId(context, caller.id, params.idempotencyKey));
    },
  }),
  defineRoute({
    method: 'get',
    path: '/payments/:id/return',
    operationId: 'returnFromApproval',
    summary: "Receive the payer's browser back from PayPal. The answer reveals nothing about the payment",
    access: 'public',
    params: idParamsSchema,
    query: z.object({ returnTo: returnTargetSchema.optional(), isCancelled: queryBooleanSchema.default(false) }),
    openApi: {
      responses: {
        200: { description: 'A page that says to close the window' },
        302: { description: 'A deep link into the phone app' },
      },
    },
    async handler({ context, params, query, response }) {
      const payment = await getPaymentRow(context, params.id);
      await (query.isCancelled ? abandonPayment(context, payment, 'cancelled') : confirmPayment(context, payment));
      if (query.returnTo === 'app') response.redirect(`tuckin://payments/${payment.id}`);
      else response.status(200).send(RETURN_PAGE_HTML);
    },
  }),
];
