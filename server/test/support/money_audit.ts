import { sql } from 'drizzle-orm';
import { clearPayPalFaults, resolvePendingAtPayPal } from './payment_factories.ts';

const IS_STANDING = `orders.status not in ('cancelled', 'rejected')`;

/** Each query selects the rows that break its invariant. `paypal` is the net amount of each capture at PayPal. */
const QUERY_BY_INVARIANT = {
  'a balance equals its ledger': `
    select id from users
    where wallet_balance <> (select coalesce(sum(amount), 0) from wallet_transactions where user_id = users.id)`,
  'a capture funds an order or is refunded': `
    select capture_id as id from paypal left join payments using (capture_id)
    where paypal.amount <> 0 and payments.status is distinct from 'paid'`,
  'captures minus refunds equal what an order owes': `
    select id from orders
    where (select coalesce(sum(amount), 0) from paypal join payments using (capture_id) where order_id = orders.id)
      <> case when ${IS_STANDING} and payment_method <> 'cash' then total - wallet_used else 0 end`,
  'wallet debits minus refunds equal what an order owes': `
    select id from orders
    where (select coalesce(-sum(amount), 0) from wallet_transactions where ref_id = orders.id and kind <> 'cashback')
      <> case when ${IS_STANDING} then wallet_used else 0 end`,
  'only a completed order has earned its cashback': `
    select id from orders
    where (select coalesce(sum(amount), 0) from wallet_transactions where ref_id = orders.id and kind = 'cashback')
      <> case when status in ('delivered', 'picked_up') then cashback_amount else 0 end`,
  'no payment is stuck': `
    select id from payments where status in ('awaiting_approval', 'capturing') or next_check_at is not null`,
  'no refund is stuck': `select id from refunds where status = 'pending'`,
  'no order is stuck': `select id from orders where status in ('awaiting_split', 'placed')`,
};

/** Ends PayPal's faults, and runs the jobs past every deadline. */
export async function drainJobs(server) {
  clearPayPalFaults(server);
  resolvePendingAtPayPal(server, 'COMPLETED');
  await server.advanceMinutes(24 * 60);
}

/** Compares a drained database with PayPal's own records. It assumes that no agent has issued a refund. */
export async function listMoneyViolations({ database, context }) {
  const transactions = JSON.stringify(context.fakePayPal.account.listCompletedTransactions());
  const violations = [];
  for (const [invariant, query] of Object.entries(QUERY_BY_INVARIANT)) {
    const { rows } = await database.execute(sql`
      with paypal as materialized (
        select "captureId" as capture_id, sum(case type when 'capture' then amount else -amount end) as amount
        from json_to_recordset(${transactions}) as (type text, amount bigint, "captureId" text)
        group by 1
      ) ${sql.raw(query)}`);
    violations.push(...rows.map(({ id }) => ({ invariant, id })));
  }
  return violations;
}
