import { sql } from 'drizzle-orm';

/** Lists each acknowledged write that the database does not hold exactly as often as it should. */
export async function listWriteViolations(database, workload) {
  const { rows } = await database.execute(sql`
    select key, count(*)::int as row_count from (
      select 'checkout ' || kitchen_note as key from orders
      union all select 'status ' || order_id || ':' || status from order_status_changes
      union all select 'share ' || order_id || ':' || user_id from payments where status = 'paid'
      union all select 'message ' || text from messages
    ) as writes group by key`);
  const rowCountByKey = new Map(rows.map((row) => [row.key, row.row_count]));

  const expectations = [
    ...[...workload.orderCountByTag].map(([tag, orderCount]) => [`checkout ${tag}`, orderCount]),
    ...[...workload.statusByOrderId].map(([orderId, status]) => [`status ${orderId}:${status}`, 1]),
    ...workload.paidShareKeys.map((shareKey) => [`share ${shareKey}`, 1]),
    ...workload.messageTexts.map((text) => [`message ${text}`, 1]),
  ];
  return expectations
    .map(([key, expectedCount]) => ({ key, expectedCount, rowCount: rowCountByKey.get(key) ?? 0 }))
    .filter(({ expectedCount, rowCount }) => rowCount !== expectedCount);
}
