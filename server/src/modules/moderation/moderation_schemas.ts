import { z } from 'zod';
import { createTextSchema, idSchema, instantSchema } from '../../http/common_schemas.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { mediaSchema } from '../media/media_schemas.ts';
import { orderSchema } from '../orders/order_schemas.ts';
import { reportTargetTypeSchema } from '../reports/report_schemas.ts';
import { REPORT_STATUSES } from '../reports/report_tables.ts';
import { roleSchema, userSchema } from '../users/user_schemas.ts';
import { userSummarySchema } from '../users/user_summary.ts';
import { AUDIT_ACTIONS } from './audit_tables.ts';

export const accountSummarySchema = z
  .object({ ...userSummarySchema.shape, roles: z.array(roleSchema), isSuspended: z.boolean() })
  .meta({ id: 'AccountSummary' });
export type AccountSummary = z.infer<typeof accountSummarySchema>;

export const accountDetailSchema = z
  .object({
    ...accountSummarySchema.shape,
    ...userSchema.pick({ phone: true, level: true, completedOrders: true, walletBalance: true }).shape,
  })
  .meta({ id: 'AccountDetail' });
export type AccountDetail = z.infer<typeof accountDetailSchema>;

export const accountSearchSchema = pageQuerySchema.extend({
  query: createTextSchema(100).default('').describe('A name or username; for an agent also a phone number'),
});
export type AccountSearch = z.infer<typeof accountSearchSchema>;

export const orderSearchSchema = pageQuerySchema.extend({
  query: createTextSchema(100)
    .default('')
    .describe("An order's short code or id, or its customer's name, username or phone number"),
  userId: idSchema.optional(),
});
export type OrderSearch = z.infer<typeof orderSearchSchema>;

export const orderMatchSchema = orderSchema
  .pick({ id: true, shortCode: true, customerName: true, status: true, total: true, createdAt: true })
  .extend({ venueName: z.string() })
  .meta({ id: 'OrderMatch' });
export type OrderMatch = z.infer<typeof orderMatchSchema>;

export const reasonSchema = z.object({ reason: createTextSchema(300).min(1) });

export const auditQuerySchema = pageQuerySchema.extend({ userId: idSchema.optional(), orderId: idSchema.optional() });
export type AuditQuery = z.infer<typeof auditQuerySchema>;

export const auditRecordSchema = z
  .object({
    id: z.string(),
    action: z.enum(AUDIT_ACTIONS),
    agentId: z.string(),
    agentName: z.string(),
    userId: z.string(),
    userName: z.string(),
    orderId: z.string().nullable(),
    amount: z.int().nullable(),
    reason: z.string().nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'AuditRecord' });
export type AuditRecord = z.infer<typeof auditRecordSchema>;

export const openReportSchema = z
  .object({
    id: z.string(),
    targetType: reportTargetTypeSchema,
    reportedUser: userSummarySchema,
    reporterName: z.string(),
    reason: z.string(),
    excerpt: z.string().nullable(),
    media: mediaSchema.nullable(),
    createdAt: instantSchema,
  })
  .meta({ id: 'OpenReport' });
export type OpenReport = z.infer<typeof openReportSchema>;

export const reportDecisionSchema = z.enum(REPORT_STATUSES).exclude(['open']).meta({ id: 'ReportDecision' });
export type ReportDecision = z.infer<typeof reportDecisionSchema>;

export const queueCountsSchema = z
  .object({ reportCount: z.int(), studentClaimCount: z.int(), failingRefundCount: z.int() })
  .meta({ id: 'QueueCounts' });
export type QueueCounts = z.infer<typeof queueCountsSchema>;
