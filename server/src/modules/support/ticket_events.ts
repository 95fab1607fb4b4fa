import { z } from 'zod';
import type { AppContext } from '../../context/app_context.ts';
import { defineServerEvent, publishEvent } from '../../realtime/events.ts';
import { listAgentIds } from '../users/agent_queries.ts';
import type { TicketRow } from './ticket_tables.ts';

/** Sent to every agent when a ticket's status, agent or messages change. */
export const ticketChangedEvent = defineServerEvent('ticket.changed', z.object({ roomId: z.string() }));

export async function announceTicket(context: AppContext, { roomId }: TicketRow): Promise<void> {
  await publishEvent(context, ticketChangedEvent, await listAgentIds(context), { roomId });
}

/** The ticket's agent, or every agent while it has none who is still one. */
export async function listResponsibleAgentIds(context: AppContext, ticket: TicketRow): Promise<string[]> {
  const agentIds = await listAgentIds(context);
  if (ticket.agentId && agentIds.includes(ticket.agentId)) return [ticket.agentId];
  return agentIds.filter((id) => id !== ticket.userId);
}
