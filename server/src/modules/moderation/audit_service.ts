import { and, desc, eq, getTableColumns, lt } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context/app_context.ts';
import type { TransactionContext } from '../../context/transaction.ts';
import { getNewestFirstBounds, toPage, type Page } from '../../http/pagination.ts';
import { notifyUsers } from '../notifications/notification_service.ts';
import { users } from '../users/user_tables.ts';
import { auditRecords } from './audit_tables.ts';
import { announceModerationChange } from './moderation_events.ts';
import type { AuditQuery, AuditRecord } from './moderation_schemas.ts';

const agents = alias(users, 'agents');

/** A cancellation is announced with its order. */
const NOTIFICATION_TITLE_BY_ACTION: Partial<Record<AuditRecord['action'], string>> = {
  order_refunded: 'Support issued a refund',
  refund_settled: 'Your refund is in your wallet',
  wallet_adjusted: 'Support adjusted your wallet',
};

/** Records an agent's action in the transaction that performs it, and tells a user whose money it moved. */
export async function recordAgentAction(
  transaction: TransactionContext,
  record: Omit<typeof auditRecords.$inferInsert, 'id' | 'createdAt'>,
): Promise<void> {
  await transaction.database.insert(auditRecords).values({ ...record, createdAt: transaction.clock.getNow() });
  await announceModerationChange(transaction);

  const title = NOTIFICATION_TITLE_BY_ACTION[record.action];
  if (!title) return;
  const path = record.action === 'order_refunded' ? `/orders/${record.orderId}` : '/wallet';
  await notifyUsers(transaction, [record.userId], {
    kind: 'wallet',
    title,
    body: record.reason ?? 'Open your wallet to see it.',
    path,
  });
}

export async function listAuditRecords({ database }: AppContext, query: AuditQuery): Promise<Page<AuditRecord>> {
  const { beforeId, rowLimit } = getNewestFirstBounds(query);
  const rows = await database
    .select({ ...getTableColumns(auditRecords), agentName: agents.name, userName: users.name })
    .from(auditRecords)
    .innerJoin(agents, eq(agents.id, auditRecords.agentId))
    .innerJoin(users, eq(users.id, auditRecords.userId))
    .where(
      and(
        lt(auditRecords.id, beforeId),
        query.userId ? eq(auditRecords.userId, query.userId) : undefined,
        query.orderId ? eq(auditRecords.orderId, query.orderId) : undefined,
      ),
    )
    .orderBy(desc(auditRecords.id))
    .limit(rowLimit);
  return toPage(rows, query.limit);
}
