import { z } from 'zod';
import { idSchema, instantSchema } from '../../http/common_schemas.ts';
import { pageQuerySchema } from '../../http/pagination.ts';
import { messageSchema } from '../rooms/message_schemas.ts';
import { userSummarySchema } from '../users/user_summary.ts';
import { TICKET_STATUSES } from './ticket_tables.ts';

export const ticketSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    orderId: z.string().nullable(),
    roomId: z.string(),
    status: z.enum(TICKET_STATUSES),
    createdAt: instantSchema,
  })
  .meta({ id: 'SupportTicket' });

export const ticketDetailSchema = z
  .object({
    ...ticketSchema.shape,
    customer: userSummarySchema,
    agentId: z.string().nullable(),
    agentName: z.string().nullable(),
    order: z.object({ shortCode: z.string(), venueName: z.string() }).nullable(),
    lastMessage: messageSchema.nullable(),
  })
  .meta({ id: 'TicketDetail' });
export type TicketDetail = z.infer<typeof ticketDetailSchema>;

export const ticketInputSchema = z.object({ orderId: idSchema.nullable().optional() });

export const ticketListQuerySchema = pageQuerySchema.extend({
  queue: z.enum(['open', 'mine', 'closed']).meta({ id: 'TicketQueue' }).default('open'),
});
export type TicketListQuery = z.infer<typeof ticketListQuerySchema>;

export const ticketCountsSchema = z
  .object({ openCount: z.int(), unassignedCount: z.int(), ownCount: z.int(), closedTodayCount: z.int() })
  .meta({ id: 'TicketCounts' });
export type TicketCounts = z.infer<typeof ticketCountsSchema>;
