import { eq } from 'drizzle-orm';
import type { AppContext } from '../../context/app_context.ts';
import type { Actor } from '../../context/caller.ts';
import { runTransaction } from '../../context/transaction.ts';
import { getOnlyRow } from '../../db/query_helpers.ts';
import { pushToUsers } from '../notifications/notification_service.ts';
import { summarizeMessage } from '../rooms/message_posting.ts';
import type { MessageRecord } from '../rooms/message_views.ts';
import { getRoomRecord, type RoomRecord } from '../rooms/room_access.ts';
import { insertMembers } from '../rooms/room_service.ts';
import { announceTicket, listResponsibleAgentIds } from './ticket_events.ts';
import { assignTicket, lockTickets, reopenTicket } from './ticket_service.ts';
import { supportTickets } from './ticket_tables.ts';

/** Writing reopens a closed ticket. An agent who writes joins its room, and takes it if nobody has. */
export function prepareTicketForMessage(context: AppContext, sender: Actor, roomId: string): Promise<RoomRecord> {
  return runTransaction(context, async (transaction) => {
    const lockedTicket = getOnlyRow(await lockTickets(transaction, eq(supportTickets.roomId, roomId)));
    const ticket = await reopenTicket(transaction, lockedTicket);
    if (sender.id !== ticket.userId) {
      if (ticket.agentId === null) await assignTicket(transaction, ticket, sender.id);
      else await insertMembers(transaction, { id: roomId, lastSequence: 0 }, [sender.id]);
    }
    return getRoomRecord(transaction, roomId, sender.id);
  });
}

export async function announceTicketMessage(
  context: AppContext,
  { message, senderName }: MessageRecord,
): Promise<void> {
  const ticket = getOnlyRow(
    await context.database.select().from(supportTickets).where(eq(supportTickets.roomId, message.roomId)),
  );
  await announceTicket(context, ticket);

  const push = { kind: 'support', body: summarizeMessage(message) } as const;
  if (message.senderId === ticket.userId) {
    const agentIds = await listResponsibleAgentIds(context, ticket);
    await pushToUsers(context, agentIds, {
      ...push,
      title: `${senderName} needs help`,
      path: `/agent/tickets/${ticket.id}`,
    });
  } else {
    await pushToUsers(context, [ticket.userId], { ...push, title: 'Tuckin support', path: `/chats/${ticket.roomId}` });
  }
}
