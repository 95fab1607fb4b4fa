import { idParamsSchema } from '../../http/common_schemas.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { idempotencyHeadersSchema, toIdempotentRequest } from '../idempotency/idempotency_service.ts';
import { rewardSchema, walletAdjustmentSchema, walletSchema, walletTransactionSchema } from './wallet_schemas.ts';
import { adjustWallet, getLatestReward, getWallet, listWalletTransactions } from './wallet_service.ts';

export const walletRoutes = [
  defineRoute({
    method: 'get',
    path: '/wallet',
    operationId: 'getWallet',
    summary: "Get the caller's balance and loyalty level",
    access: 'user',
    result: walletSchema,
    handler: ({ context, caller }) => getWallet(context, caller.id),
  }),
  defineRoute({
    method: 'get',
    path: '/wallet/latest-reward',
    operationId: 'getLatestReward',
    summary: "Get the cashback of the caller's last completed order, and their level since",
    access: 'user',
    result: rewardSchema,
    handler: ({ context, caller }) => getLatestReward(context, caller.id),
  }),
  defineRoute({
    method: 'get',
    path: '/wallet/transactions',
    operationId: 'listWalletTransactions',
    summary: "List the caller's wallet transactions, newest first",
    access: 'user',
    query: pageQuerySchema,
    result: createPageSchema(walletTransactionSchema),
    handler: ({ context, caller, query }) => listWalletTransactions(context, caller.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/users/:id/wallet-adjustments',
    operationId: 'adjustWallet',
    summary: "Credit or debit a user's wallet",
    access: ['agent'],
    params: idParamsSchema,
    headers: idempotencyHeadersSchema,
    body: walletAdjustmentSchema,
    result: walletTransactionSchema,
    status: 201,
    handler: (call) => adjustWallet(call.context, toIdempotentRequest(call), call.params.id, call.body),
  }),
];
