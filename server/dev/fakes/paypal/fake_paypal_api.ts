import { randomUUID } from 'node:crypto';
import express, { Router, type NextFunction, type Request, type Response } from 'express';
import { z } from 'zod';
import { PayPalIssue, type FakeOrder, type FakePayPalAccount, type FakeTransaction } from './fake_paypal_account.ts';

export const FAKE_CREDENTIALS = { clientId: 'fake-client-id', clientSecret: 'fake-client-secret' };

/** `hang` and `error` move no money; their `_after` forms move it and then lose the answer. */
export const PAYPAL_FAULTS = ['decline', 'pending', 'hang', 'hang_after', 'error', 'error_after'] as const;
export type PayPalFault = (typeof PAYPAL_FAULTS)[number];

export interface FakePayPalState {
  account: FakePayPalAccount;
  /** Each request of an operation takes the next fault of its queue, if there is one. */
  faultQueues: Record<'create' | 'capture' | 'refund', PayPalFault[]>;
  accessTokens: Set<string>;
}

const TOKEN_LIFETIME_SECONDS = 32_400;

const moneySchema = z
  .object({ currency_code: z.string().length(3), value: z.string().regex(/^\d+(\.\d\d)?$/) })
  .refine(({ value }) => Number(value) > 0, 'CANNOT_BE_ZERO_OR_NEGATIVE')
  .refine(
    (money) => !(['HUF', 'JPY', 'TWD'].includes(money.currency_code) && money.value.includes('.')),
    'DECIMALS_NOT_SUPPORTED',
  );

const experienceSchema = z.object({ landing_page: z.string(), return_url: z.url(), cancel_url: z.url() });

const orderRequestSchema = z.object({
  intent: z.literal('CAPTURE'),
  purchase_units: z.tuple([z.object({ amount: moneySchema })]),
  payment_source: z.object({ paypal: z.object({ experience_context: experienceSchema }) }),
});

function toTransactionBody({ id, status, amount }: FakeTransaction): object {
  return { id, status, amount };
}

function toOrderBody({ id, status, amount, capture }: FakeOrder, request: Request): object {
  return {
    id,
    status,
    intent: 'CAPTURE',
    purchase_units: [{ amount, payments: capture && { captures: [toTransactionBody(capture)] } }],
    links: [{ rel: 'payer-action', method: 'GET', href: `http://${request.host}/checkoutnow/${id}` }],
  };
}

function sendError(response: Response, status: number, name: string, issue?: string): void {
  response.status(status).json({ name, message: name, debug_id: randomUUID(), details: issue && [{ issue }] });
}

export function handleRefusal(error: unknown, _request: Request, response: Response, next: NextFunction): void {
  if (error instanceof z.ZodError) sendError(response, 400, 'INVALID_REQUEST', 'INVALID_PARAMETER_SYNTAX');
  else if (!(error instanceof PayPalIssue)) next(error);
  else if (error.httpStatus === 404) sendError(response, 404, 'RESOURCE_NOT_FOUND', error.message);
  else sendError(response, 422, 'UNPROCESSABLE_ENTITY', error.message);
}

function getTransactionStatus(fault: PayPalFault | undefined): FakeTransaction['status'] {
  if (fault === 'decline') return 'FAILED';
  return fault === 'pending' ? 'PENDING' : 'COMPLETED';
}

/** The part of PayPal's Orders and Payments APIs that Tuckin calls. */
export function createApiRouter({ account, faultQueues, accessTokens }: FakePayPalState): Router {
  const bodyByRequestId = new Map<string, object>();

  function performWrite(
    response: Response,
    fault: PayPalFault | undefined,
    write: (status: FakeTransaction['status']) => object,
  ): void {
    const requestId = response.req.get('PayPal-Request-Id') ?? randomUUID();
    const isReplay = bodyByRequestId.has(requestId);
    if (!isReplay && fault !== 'hang' && fault !== 'error') {
      bodyByRequestId.set(requestId, write(getTransactionStatus(fault)));
    }
    if (fault === 'hang' || fault === 'hang_after') return;
    if (fault === 'error' || fault === 'error_after') sendError(response, 500, 'INTERNAL_SERVER_ERROR');
    else response.status(isReplay ? 200 : 201).json(bodyByRequestId.get(requestId));
  }

  return Router()
    .post('/v1/oauth2/token', (request, response) => {
      const { clientId, clientSecret } = FAKE_CREDENTIALS;
      if (request.get('Authorization') !== `Basic ${btoa(`${clientId}:${clientSecret}`)}`) {
        response.status(401).json({ error: 'invalid_client' });
        return;
      }
      const token = randomUUID();
      accessTokens.add(token);
      response.json({ access_token: token, token_type: 'Bearer', expires_in: TOKEN_LIFETIME_SECONDS });
    })
    .use('/v2', express.json(), (request, response, next) => {
      if (accessTokens.has(String(request.get('Authorization')).replace('Bearer ', ''))) next();
      else sendError(response, 401, 'AUTHENTICATION_FAILURE');
    })
    .post('/v2/checkout/orders', (request, response) => {
      const body = orderRequestSchema.parse(request.body);
      const experience = body.payment_source.paypal.experience_context;
      const fields = {
        amount: body.purchase_units[0].amount,
        isGuestCheckout: experience.landing_page === 'GUEST_CHECKOUT',
        returnUrl: experience.return_url,
        cancelUrl: experience.cancel_url,
      };
      performWrite(response, faultQueues.create.shift(), () => toOrderBody(account.createOrder(fields), request));
    })
    .get('/v2/checkout/orders/:id', (request, response) => {
      response.json(toOrderBody(account.getOrder(request.params.id), request));
    })
    .post('/v2/checkout/orders/:id/capture', (request, response) => {
      performWrite(response, faultQueues.capture.shift(), (status) =>
        toOrderBody(account.captureOrder(request.params.id, status), request),
      );
    })
    .post('/v2/payments/captures/:id/refund', (request, response) => {
      const { amount } = z.object({ amount: moneySchema }).parse(request.body);
      performWrite(response, faultQueues.refund.shift(), (status) =>
        toTransactionBody(account.refundCapture(request.params.id, amount, status)),
      );
    })
    .get('/v2/payments/refunds/:id', (request, response) => {
      response.json(toTransactionBody(account.getTransaction(request.params.id)));
    });
}
