import { z } from 'zod';
import { runTransaction } from '../../context/transaction.ts';
import { idParamsSchema } from '../../http/common_schemas.ts';
import { createPageSchema, pageQuerySchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { listAuditRecords } from './audit_service.ts';
import {
  accountDetailSchema,
  accountSearchSchema,
  accountSummarySchema,
  auditQuerySchema,
  auditRecordSchema,
  openReportSchema,
  orderMatchSchema,
  orderSearchSchema,
  queueCountsSchema,
  reasonSchema,
  reportDecisionSchema,
} from './moderation_schemas.ts';
import { countQueues, decideReport, listOpenReports } from './report_queue_service.ts';
import { getAccountDetail, searchAccounts, searchOrders } from './search_service.ts';
import { reinstateUser, suspendUser } from './suspension_service.ts';

const SUSPENSION_ACTIONS = [
  { action: 'suspend', summary: 'Sign a user out, keep them out and hide them', changeSuspension: suspendUser },
  { action: 'reinstate', summary: "Lift a user's suspension", changeSuspension: reinstateUser },
];

export const moderationRoutes = [
  defineRoute({
    method: 'get',
    path: '/accounts',
    operationId: 'searchAccounts',
    summary: 'Search all accounts, suspended ones included, newest first',
    access: ['agent', 'admin'],
    query: accountSearchSchema,
    result: createPageSchema(accountSummarySchema),
    handler: ({ context, caller, query }) => searchAccounts(context, caller, query),
  }),
  defineRoute({
    method: 'get',
    path: '/accounts/:id',
    operationId: 'getAccountDetail',
    summary: "Get a user's phone number, level and balance",
    access: ['agent'],
    params: idParamsSchema,
    result: accountDetailSchema,
    handler: ({ context, caller, params }) => getAccountDetail(context, caller.id, params.id),
  }),
  ...SUSPENSION_ACTIONS.map(({ action, summary, changeSuspension }) =>
    defineRoute({
      method: 'post',
      path: `/accounts/:id/${action}`,
      operationId: `${action}Account`,
      summary,
      access: ['agent'],
      params: idParamsSchema,
      body: reasonSchema,
      handler: ({ context, caller, params, body }) =>
        runTransaction(context, (transaction) =>
          changeSuspension(transaction, { ...body, agentId: caller.id, userId: params.id }),
        ),
    }),
  ),
  defineRoute({
    method: 'get',
    path: '/orders/search',
    operationId: 'searchOrders',
    summary: 'Search all orders, newest first',
    access: ['agent'],
    query: orderSearchSchema,
    result: createPageSchema(orderMatchSchema),
    handler: ({ context, query }) => searchOrders(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/audit-records',
    operationId: 'listAuditRecords',
    summary: 'List what agents have done, newest first',
    access: ['agent', 'admin'],
    query: auditQuerySchema,
    result: createPageSchema(auditRecordSchema),
    handler: ({ context, query }) => listAuditRecords(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/agent/queues',
    operationId: 'countAgentQueues',
    summary: 'Count the reports, student claims and refunds that wait for an agent',
    access: ['agent'],
    result: queueCountsSchema,
    handler: ({ context, caller }) => countQueues(context, caller.id),
  }),
  defineRoute({
    method: 'get',
    path: '/reports',
    operationId: 'listOpenReports',
    summary: 'List the open reports, oldest first',
    access: ['agent'],
    query: pageQuerySchema,
    result: createPageSchema(openReportSchema),
    handler: ({ context, caller, query }) => listOpenReports(context, caller.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/reports/:id/status',
    operationId: 'decideReport',
    summary: 'Dismiss a report, remove its content, or also suspend its author',
    access: ['agent'],
    params: idParamsSchema,
    body: z.object({ status: reportDecisionSchema }),
    handler: ({ context, caller, params, body }) => decideReport(context, caller.id, params.id, body.status),
  }),
];
