import { desc, eq, sql } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { lockRow, type TransactionContext } from '../../context/transaction.ts';
import { definePreparedQuery } from '../../db/query_helpers.ts';
import { ApiError, createNotFoundError } from '../../http/api_error.ts';
import { getRoomRecord } from '../rooms/room_access.ts';
import type { UserSummaryRow } from '../users/user_summary.ts';
import { groupOrderMembers, groupOrders, type GroupOrderRow, type MemberRow } from './group_order_tables.ts';

/** A group order as one user sees it: without members who left the room or have a block with that user. */
export interface GroupOrderRecord extends GroupOrderRow {
  members: (MemberRow & { user: UserSummaryRow })[];
}

const prepareMemberQuery = definePreparedQuery((database) =>
  database
    .select({ groupOrder: groupOrders, member: groupOrderMembers })
    .from(groupOrders)
    .innerJoin(groupOrderMembers, eq(groupOrderMembers.groupOrderId, groupOrders.id))
    .where(eq(groupOrders.id, sql.placeholder('groupOrderId')))
    .orderBy(
      desc(eq(groupOrderMembers.userId, groupOrders.hostId)),
      groupOrderMembers.joinedAt,
      groupOrderMembers.userId,
    )
    .prepare('group_order_members'),
);

/** Throws `not_found` unless `viewerId` is in the room and can see the host there. */
export async function getGroupOrderRecord(
  context: AppContext,
  viewerId: string,
  groupOrderId: string,
): Promise<GroupOrderRecord> {
  const rows = await prepareMemberQuery(context.database).execute({ groupOrderId });
  const groupOrder = rows[0]?.groupOrder;
  const room = groupOrder && (await getRoomRecord(context, groupOrder.roomId, viewerId));
  if (!groupOrder || !room?.isOpenToViewer || !room.members.some(({ id }) => id === groupOrder.hostId)) {
    throw createNotFoundError('Group order', groupOrderId);
  }

  const members = rows.flatMap(({ member }) => {
    const user = room.members.find(({ id }) => id === member.userId);
    return user ? [{ ...member, user }] : [];
  });
  const isIdle = groupOrder.status !== 'ordered' && groupOrder.closesAt <= context.clock.getNow();
  return { ...groupOrder, status: isIdle ? 'closed' : groupOrder.status, members };
}

export function lockGroupOrder(transaction: TransactionContext, groupOrderId: string): Promise<void> {
  return lockRow(transaction, groupOrders, groupOrderId);
}

export function assertIsActive({ id, status }: GroupOrderRecord): void {
  if (status === 'ordered' || status === 'closed') {
    throw new ApiError('group_order_closed', `Group order ${id} has status ${status}`);
  }
}

export function assertIsHost({ id, hostId }: GroupOrderRecord, userId: string): void {
  if (hostId !== userId) throw new ApiError('forbidden', `User ${userId} is not the host of group order ${id}`);
}
