import type { TransactionContext } from '../../context/transaction.ts';
import { createFieldError } from '../../http/api_error.ts';
import { postWalletTransaction } from '../wallet/wallet_ledger.ts';
import type { PaymentMethod } from './payment_methods.ts';

/** A cart or a share of a bill, validated and locked in the current transaction. */
export interface Purchase {
  userId: string;
  /** The order of a share. A cart has none yet. */
  orderId?: string;
  /** What a cart is prepared from again once PayPal's approval arrives. */
  orderRequest?: object;
  walletAmount: number;
  chargeAmount: number;
  /** Creates the order or marks the share paid, and returns the order's id. */
  fulfil: (method: PaymentMethod) => Promise<string>;
}

/** The part of `amountDue` that the wallet pays, when the payer offers at most `offeredAmount` from it. */
export function calculateWalletUse(amountDue: number, walletBalance: number, offeredAmount = 0): number {
  const walletUsed = Math.min(offeredAmount, amountDue);
  if (walletUsed > walletBalance) {
    throw createFieldError(
      'insufficient_balance',
      'walletAmount',
      `${walletUsed} exceeds the balance ${walletBalance}`,
    );
  }
  return walletUsed;
}

/** Fulfils `purchase`, debits its wallet part, and returns the order's id. */
export async function completePurchase(
  transaction: TransactionContext,
  { userId, walletAmount, fulfil }: Purchase,
  method: PaymentMethod,
): Promise<string> {
  const orderId = await fulfil(method);
  await postWalletTransaction(transaction, { userId, amount: -walletAmount, kind: 'payment', refId: orderId });
  return orderId;
}
