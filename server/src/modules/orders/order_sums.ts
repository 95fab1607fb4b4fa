import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { orders } from './order_tables.ts';

/** The sum of `amount` over a group of orders, and 0 for no orders. */
export function sumAmounts(amount: SQLWrapper): SQL<number> {
  return sql`coalesce(sum(${amount}), 0)`.mapWith(Number);
}

/** What the goods sold for, without delivery fees. */
export const salesSum = sumAmounts(sql`${orders.subtotal} - ${orders.discount}`);

export const cashCollectedSum = sumAmounts(
  sql`case when ${orders.paymentMethod} = 'cash' then ${orders.total} - ${orders.walletUsed} end`,
);
