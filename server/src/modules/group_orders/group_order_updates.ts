import { addHours } from 'date-fns';
import { eq } from 'drizzle-orm';
import { z } from 'zod';
import type { AppContext } from '../../context/app_context.ts';
import type { TransactionContext } from '../../context/transaction.ts';
import { defineServerEvent, publishEvent } from '../../realtime/events.ts';
import { roomMembers } from '../rooms/room_tables.ts';
import { groupOrders, type GroupOrderRow } from './group_order_tables.ts';

const IDLE_TIMEOUT_HOURS = 3;

export const groupOrderChangedEvent = defineServerEvent('group_order.changed', z.object({ groupOrderId: z.string() }));

export function getIdleDeadline({ clock }: AppContext): Date {
  return addHours(clock.getNow(), IDLE_TIMEOUT_HOURS);
}

/** Tells the room that the cart, or the order made from it, changed. */
export async function announceGroupOrder(context: AppContext, groupOrderId: string): Promise<void> {
  const members = await context.database
    .select({ id: roomMembers.userId })
    .from(groupOrders)
    .innerJoin(roomMembers, eq(roomMembers.roomId, groupOrders.roomId))
    .where(eq(groupOrders.id, groupOrderId));
  await publishEvent(
    context,
    groupOrderChangedEvent,
    members.map(({ id }) => id),
    { groupOrderId },
  );
}

/** Applies `changes`, restarts the idle timeout and tells the room. */
export async function recordGroupActivity(
  transaction: TransactionContext,
  groupOrderId: string,
  changes: Partial<Pick<GroupOrderRow, 'status' | 'orderId'>> = {},
): Promise<void> {
  await transaction.database
    .update(groupOrders)
    .set({ ...changes, closesAt: getIdleDeadline(transaction) })
    .where(eq(groupOrders.id, groupOrderId));
  await announceGroupOrder(transaction, groupOrderId);
}
