import { and, eq, isNull, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { runTransaction, type TransactionContext } from '../../context/transaction.ts';
import { getOnlyRow } from '../../db/query_helpers.ts';
import { ApiError, createNotFoundError } from '../../http/api_error.ts';
import { getOrderRoles } from '../orders/order_access.ts';
import { getOrderRecord } from '../orders/order_queries.ts';
import { postMessage } from '../rooms/message_posting.ts';
import { insertMembers } from '../rooms/room_service.ts';
import { rooms, type NoticeType } from '../rooms/room_tables.ts';
import { lockUser } from '../users/user_queries.ts';
import { announceTicket } from './ticket_events.ts';
import { supportTickets, type TicketRow } from './ticket_tables.ts';

/** Changes a locked ticket and returns it. A ticket that is already in that state is left alone. */
type TicketTransition = (transaction: TransactionContext, ticket: TicketRow, agentId: string) => Promise<TicketRow>;

export function lockTickets({ database }: TransactionContext, condition: SQL | undefined): Promise<TicketRow[]> {
  return database.select().from(supportTickets).where(condition).for('no key update');
}

async function updateTicket(
  transaction: TransactionContext,
  ticket: TicketRow,
  changes: Partial<TicketRow>,
  notice: NoticeType,
): Promise<TicketRow> {
  await transaction.database.update(supportTickets).set(changes).where(eq(supportTickets.id, ticket.id));
  await postMessage(transaction, { roomId: ticket.roomId, senderId: changes.agentId ?? null, notice });
  await announceTicket(transaction, ticket);
  return { ...ticket, ...changes };
}

export async function assignTicket(
  transaction: TransactionContext,
  ticket: TicketRow,
  agentId: string,
): Promise<TicketRow> {
  if (ticket.userId === agentId) throw new ApiError('forbidden', 'An agent cannot take their own ticket');
  if (ticket.agentId === agentId) return ticket;
  await insertMembers(transaction, { id: ticket.roomId, lastSequence: 0 }, [agentId]);
  return updateTicket(transaction, ticket, { agentId }, 'ticket_assigned');
}

export async function closeTicket(transaction: TransactionContext, ticket: TicketRow): Promise<TicketRow> {
  if (ticket.status === 'closed') return ticket;
  return updateTicket(transaction, ticket, { status: 'closed', closedAt: transaction.clock.getNow() }, 'ticket_closed');
}

/** The ticket goes back to the shared queue, since its last agent may be away. */
export async function reopenTicket(transaction: TransactionContext, ticket: TicketRow): Promise<TicketRow> {
  if (ticket.status === 'open') return ticket;
  return updateTicket(transaction, ticket, { status: 'open', closedAt: null, agentId: null }, 'ticket_reopened');
}

export function applyTicketTransition(
  context: AppContext,
  agentId: string,
  ticketId: string,
  transition: TicketTransition,
): Promise<TicketRow> {
  return runTransaction(context, async (transaction) => {
    const [ticket] = await lockTickets(transaction, eq(supportTickets.id, ticketId));
    if (!ticket) throw createNotFoundError('Support ticket', ticketId);
    return transition(transaction, ticket, agentId);
  });
}

/** Returns the open ticket of `userId` about `orderId`, which it creates or reopens if needed. */
export async function ensureOpenTicket(
  transaction: TransactionContext,
  userId: string,
  orderId: string | null,
): Promise<TicketRow> {
  const { database, clock } = transaction;
  // The lock serialises two first requests, which would otherwise both create a room.
  await lockUser(transaction, userId);
  const isAboutOrder = orderId ? eq(supportTickets.orderId, orderId) : isNull(supportTickets.orderId);
  const [existingTicket] = await lockTickets(transaction, and(eq(supportTickets.userId, userId), isAboutOrder));
  if (existingTicket) return reopenTicket(transaction, existingTicket);

  const order = orderId ? (await getOrderRecord(transaction, orderId)).order : null;
  const name = order && `Order ${order.shortCode} · ${order.venueName}`;
  const room = getOnlyRow(
    await database.insert(rooms).values({ kind: 'support', name, customerId: userId }).returning(),
  );
  await insertMembers(transaction, room, [userId]);
  const ticket = getOnlyRow(
    await database
      .insert(supportTickets)
      .values({ userId, orderId, roomId: room.id, createdAt: clock.getNow() })
      .returning(),
  );
  await announceTicket(transaction, ticket);
  return ticket;
}

/** Anyone with a role in the order may ask about it. */
export async function requestSupport(context: AppContext, actor: Actor, orderId: string | null): Promise<TicketRow> {
  if (orderId) getOrderRoles(actor, await getOrderRecord(context, orderId), context.clock.getNow());
  return runTransaction(context, (transaction) => ensureOpenTicket(transaction, actor.id, orderId));
}
