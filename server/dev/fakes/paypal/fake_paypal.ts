import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import express from 'express';
import { getMinorUnitDigits } from '../../../src/modules/system/currency.ts';
import { createPayPalClient, type PayPalClient } from '../../../src/providers/paypal/paypal_client.ts';
import { createApprovalRouter } from './fake_approval_page.ts';
import { FakePayPalAccount } from './fake_paypal_account.ts';
import { createApiRouter, FAKE_CREDENTIALS, handleRefusal, type FakePayPalState } from './fake_paypal_api.ts';

export interface FakePayPal extends FakePayPalState {
  url: string;
  close: () => Promise<void>;
}

/** Starts an HTTP server that speaks PayPal's protocol, so that the real client runs against it. */
export async function startFakePayPal(host: string, publicHost = host): Promise<FakePayPal> {
  const state: FakePayPalState = {
    account: new FakePayPalAccount(),
    faultQueues: { create: [], capture: [], refund: [] },
    accessTokens: new Set(),
  };
  const app = express().use(createApiRouter(state), createApprovalRouter(state.account)).use(handleRefusal);
  const httpServer = app.listen(0, host);
  await once(httpServer, 'listening');

  return {
    ...state,
    url: `http://${publicHost}:${(httpServer.address() as AddressInfo).port}`,
    async close() {
      httpServer.close().closeAllConnections();
      await once(httpServer, 'close');
    },
  };
}

export function connectToFakePayPal(apiUrl: string, currencyCode: string, timeoutMs?: number): PayPalClient {
  const minorUnitDigits = getMinorUnitDigits(currencyCode);
  return createPayPalClient({ ...FAKE_CREDENTIALS, apiUrl, currencyCode, minorUnitDigits, timeoutMs });
}
