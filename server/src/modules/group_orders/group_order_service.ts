import { and, inArray, lte } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { runTransaction } from '../../context/transaction.ts';
import { createId } from '../../db/columns.ts';
import { processDueRows } from '../../jobs/job.ts';
import { postMessage } from '../rooms/message_posting.ts';
import { assertRoomMember } from '../rooms/room_access.ts';
import { getVisibleVenue } from '../venues/venue_access.ts';
import { assertIsActive, assertIsHost, getGroupOrderRecord, lockGroupOrder } from './group_order_access.ts';
import type { GroupOrderInput, HostStatus } from './group_order_schemas.ts';
import { ACTIVE_GROUP_ORDER_STATUSES, groupOrderMembers, groupOrders } from './group_order_tables.ts';
import { announceGroupOrder, getIdleDeadline, recordGroupActivity } from './group_order_updates.ts';

/** Opens a shared cart, posts its card in the room, and returns its id. */
export function startGroupOrder(
  context: AppContext,
  host: Actor,
  { roomId, venueId }: GroupOrderInput,
): Promise<string> {
  return runTransaction(context, async (transaction) => {
    const { database, clock } = transaction;
    await assertRoomMember(transaction, roomId, host.id);
    await getVisibleVenue(transaction, host, venueId);

    const id = createId();
    const closesAt = getIdleDeadline(transaction);
    await database.insert(groupOrders).values({ id, roomId, venueId, hostId: host.id, status: 'open', closesAt });
    await database.insert(groupOrderMembers).values({ groupOrderId: id, userId: host.id, joinedAt: clock.getNow() });
    await postMessage(transaction, { roomId, senderId: host.id, card: { type: 'group_order', id } });
    await announceGroupOrder(transaction, id);
    return id;
  });
}

export function setGroupOrderStatus(
  context: AppContext,
  hostId: string,
  groupOrderId: string,
  status: HostStatus,
): Promise<void> {
  return runTransaction(context, async (transaction) => {
    await lockGroupOrder(transaction, groupOrderId);
    const record = await getGroupOrderRecord(transaction, hostId, groupOrderId);
    assertIsHost(record, hostId);
    assertIsActive(record);
    await recordGroupActivity(transaction, groupOrderId, { status });
  });
}

/** An idle cart reads as closed by itself; this job updates the cards that are on screen. */
export function closeIdleGroupOrders(context: AppContext): Promise<void> {
  const isIdle = and(
    inArray(groupOrders.status, ACTIVE_GROUP_ORDER_STATUSES),
    lte(groupOrders.closesAt, context.clock.getNow()),
  );
  return processDueRows(
    context,
    ({ database }) =>
      database.select().from(groupOrders).where(isIdle).limit(1).for('no key update', { skipLocked: true }),
    (transaction, { id }) => recordGroupActivity(transaction, id, { status: 'closed' }),
  );
}
