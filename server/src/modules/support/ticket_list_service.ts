import { and, desc, eq, gte, isNull, lt, or, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { AppContext } from '../../context/app_context.ts';
import { definePreparedQueryVariants, getOnlyRow } from '../../db/query_helpers.ts';
import { createNotFoundError } from '../../http/api_error.ts';
import { getNewestFirstBounds, toCursorPage, type Page } from '../../http/pagination.ts';
import { media } from '../media/media_tables.ts';
import { orders } from '../orders/order_tables.ts';
import { messageRecordColumns, toMessage } from '../rooms/message_views.ts';
import { messages, rooms } from '../rooms/room_tables.ts';
import { getDayBounds, toCalendarDate } from '../system/calendar.ts';
import { toUserSummary, userSummaryColumns } from '../users/user_summary.ts';
import { users } from '../users/user_tables.ts';
import type { TicketCounts, TicketDetail, TicketListQuery } from './ticket_schemas.ts';
import { supportTickets } from './ticket_tables.ts';

const agents = alias(users, 'agents');
const senders = alias(users, 'senders');

const isOpen = eq(supportTickets.status, 'open');
const isClosed = eq(supportTickets.status, 'closed');
const isOnPage = lt(rooms.activityId, sql.placeholder('beforeId'));

const CONDITION_BY_FILTER = {
  id: eq(supportTickets.id, sql.placeholder('ticketId')),
  open: and(isOpen, isOnPage),
  mine: and(isOpen, isOnPage, eq(supportTickets.agentId, sql.placeholder('agentId'))),
  closed: and(isClosed, isOnPage),
};
type TicketFilter = keyof typeof CONDITION_BY_FILTER;

const prepareTicketQuery = definePreparedQueryVariants((database, filter: TicketFilter) =>
  database
    .select({
      ...messageRecordColumns,
      senderName: senders.name,
      ticket: supportTickets,
      activityId: rooms.activityId,
      customer: userSummaryColumns,
      agentName: agents.name,
      order: { shortCode: orders.shortCode, venueName: orders.venueName },
    })
    .from(supportTickets)
    .innerJoin(rooms, eq(rooms.id, supportTickets.roomId))
    .innerJoin(users, eq(users.id, supportTickets.userId))
    .leftJoin(agents, eq(agents.id, supportTickets.agentId))
    .leftJoin(orders, eq(orders.id, supportTickets.orderId))
    .leftJoin(messages, and(eq(messages.roomId, rooms.id), eq(messages.sequence, rooms.lastSequence)))
    .leftJoin(senders, eq(senders.id, messages.senderId))
    .leftJoin(media, eq(media.id, messages.mediaId))
    .where(CONDITION_BY_FILTER[filter])
    .orderBy(desc(rooms.activityId))
    .limit(sql.placeholder('rowLimit')),
);

async function queryTickets(
  context: AppContext,
  agentId: string,
  filter: TicketFilter,
  bounds: { rowLimit: number; beforeId?: string; ticketId?: string },
): Promise<(TicketDetail & { activityId: string })[]> {
  const rows = await prepareTicketQuery(context.database, filter).execute({ agentId, ...bounds });
  return rows.map(({ ticket, customer, message, senderName, media, ...details }) => ({
    ...ticket,
    ...details,
    customer: toUserSummary(context, agentId, customer),
    lastMessage: message && toMessage(context, agentId, { message, senderName, media }, []),
  }));
}

export async function listTickets(
  context: AppContext,
  agentId: string,
  query: TicketListQuery,
): Promise<Page<TicketDetail>> {
  const tickets = await queryTickets(context, agentId, query.queue, getNewestFirstBounds(query));
  return toCursorPage(tickets, query.limit, ({ activityId }) => activityId);
}

export async function getTicket(context: AppContext, agentId: string, ticketId: string): Promise<TicketDetail> {
  const [ticket] = await queryTickets(context, agentId, 'id', { ticketId, rowLimit: 1 });
  if (!ticket) throw createNotFoundError('Support ticket', ticketId);
  return ticket;
}

function countWhere(condition: SQL | undefined): SQL<number> {
  return sql<number>`(count(*) filter (where ${condition}))::int`;
}

export async function countTickets({ database, clock, config }: AppContext, agentId: string): Promise<TicketCounts> {
  const dayStart = getDayBounds(toCalendarDate(clock.getNow(), config.timeZone), config.timeZone).start;
  const rows = await database
    .select({
      openCount: countWhere(isOpen),
      unassignedCount: countWhere(and(isOpen, isNull(supportTickets.agentId))),
      ownCount: countWhere(and(isOpen, eq(supportTickets.agentId, agentId))),
      closedTodayCount: countWhere(isClosed),
    })
    .from(supportTickets)
    .where(or(isOpen, and(isClosed, gte(supportTickets.closedAt, dayStart))));
  return getOnlyRow(rows);
}
