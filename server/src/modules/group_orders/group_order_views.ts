import { and, desc, eq, gt, inArray } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import { getOnlyRow } from '../../db/query_helpers.ts';
import { calculateSubtotal } from '../checkout/line_pricing.ts';
import { getPublicMediaUrl } from '../media/media_urls.ts';
import { estimateArrival } from '../orders/order_eta.ts';
import { getOrderRecord } from '../orders/order_queries.ts';
import { assertRoomMember, listRoomMemberIds } from '../rooms/room_access.ts';
import { toUserSummary } from '../users/user_summary.ts';
import { venues } from '../venues/venue_tables.ts';
import { getGroupOrderRecord } from './group_order_access.ts';
import type { ActiveGroupOrder, GroupOrder } from './group_order_schemas.ts';
import { ACTIVE_GROUP_ORDER_STATUSES, groupOrders } from './group_order_tables.ts';

export async function getGroupOrder(context: AppContext, viewerId: string, groupOrderId: string): Promise<GroupOrder> {
  const record = await getGroupOrderRecord(context, viewerId, groupOrderId);
  const venue = getOnlyRow(await context.database.select().from(venues).where(eq(venues.id, record.venueId)));
  const orderRecord = record.orderId ? await getOrderRecord(context, record.orderId) : null;
  const shares = record.status === 'ordered' && orderRecord ? orderRecord.shares : [];
  return {
    ...record,
    venue: { ...venue, coverThumbnailUrl: getPublicMediaUrl(context.config, venue.coverMediaId, 'thumbnail') },
    members: record.members.map((member) => ({
      ...member,
      user: toUserSummary(context, viewerId, member.user),
      subtotal: calculateSubtotal(member.lines),
      shareStatus: shares.find(({ userId }) => userId === member.userId)?.status,
    })),
    subtotal: calculateSubtotal(record.members.flatMap(({ lines }) => lines)),
    order: orderRecord && {
      ...orderRecord.order,
      etaAt: estimateArrival(orderRecord.order, venue, context.clock.getNow()),
    },
  };
}

export async function listActiveGroupOrders(
  context: AppContext,
  viewerId: string,
  roomId: string,
): Promise<ActiveGroupOrder[]> {
  await assertRoomMember(context, roomId, viewerId);
  return context.database
    .select({ id: groupOrders.id, venueName: venues.name })
    .from(groupOrders)
    .innerJoin(venues, eq(venues.id, groupOrders.venueId))
    .where(
      and(
        eq(groupOrders.roomId, roomId),
        inArray(groupOrders.status, ACTIVE_GROUP_ORDER_STATUSES),
        gt(groupOrders.closesAt, context.clock.getNow()),
        inArray(groupOrders.hostId, await listRoomMemberIds(context, roomId, viewerId)),
      ),
    )
    .orderBy(desc(groupOrders.id));
}
