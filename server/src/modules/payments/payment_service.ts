import { and, eq } from 'drizzle-orm';
import type { TransactionContext } from '../../context/transaction.ts';
import { postWalletTransaction } from '../wallet/wallet_ledger.ts';
import type { PaymentMethod } from './payment_methods.ts';
import { payments, type PaymentRow } from './payment_tables.ts';

type Contribution = Pick<PaymentRow, 'userId' | 'orderId' | 'method' | 'walletAmount' | 'chargeAmount'>;

export function listPaymentMethods(): PaymentMethod[] {
  return ['cash', 'wallet'];
}

/** Records a contribution to an order and debits its wallet part. */
export async function recordPayment(transaction: TransactionContext, contribution: Contribution): Promise<void> {
  const { userId, orderId, walletAmount } = contribution;
  await transaction.database.insert(payments).values({ ...contribution, createdAt: transaction.clock.getNow() });
  await postWalletTransaction(transaction, { userId, amount: -walletAmount, kind: 'payment', refId: orderId });
}

export async function markCashCollected({ database }: TransactionContext, orderId: string): Promise<void> {
  await database
    .update(payments)
    .set({ isChargeCollected: true })
    .where(and(eq(payments.orderId, orderId), eq(payments.method, 'cash')));
}
