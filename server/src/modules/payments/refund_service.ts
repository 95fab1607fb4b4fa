import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { TransactionContext } from '../../context/transaction.ts';
import { definePreparedQuery } from '../../db/query_helpers.ts';
import { postWalletTransaction } from '../wallet/wallet_ledger.ts';
import type { Refund } from './payment_schemas.ts';
import { payments, refunds } from './payment_tables.ts';

const prepareRefundListQuery = definePreparedQuery((database) =>
  database
    .select({ ...getTableColumns(refunds), userId: payments.userId })
    .from(refunds)
    .innerJoin(payments, eq(payments.id, refunds.paymentId))
    .where(eq(payments.orderId, sql.placeholder('orderId')))
    .orderBy(refunds.id)
    .prepare('refunds_by_order'),
);

export function listRefunds({ database }: AppContext, orderId: string): Promise<Refund[]> {
  return prepareRefundListQuery(database).execute({ orderId });
}

/** Returns to each payer of a locked order what they have paid. */
export async function refundOrder(transaction: TransactionContext, orderId: string): Promise<void> {
  const { database, clock } = transaction;
  const walletPayments = await database
    .select()
    .from(payments)
    .where(and(eq(payments.orderId, orderId), gt(payments.walletAmount, 0)))
    .orderBy(payments.userId);

  for (const { id: paymentId, userId, walletAmount: amount } of walletPayments) {
    await database
      .insert(refunds)
      .values({ paymentId, amount, destination: 'wallet', status: 'completed', createdAt: clock.getNow() });
    await postWalletTransaction(transaction, { userId, amount, kind: 'refund', refId: orderId });
  }
}
