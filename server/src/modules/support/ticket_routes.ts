import { idParamsSchema } from '../../http/common_schemas.ts';
import { createPageSchema } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { countTickets, getTicket, listTickets } from './ticket_list_service.ts';
import {
  ticketCountsSchema,
  ticketDetailSchema,
  ticketInputSchema,
  ticketListQuerySchema,
  ticketSchema,
} from './ticket_schemas.ts';
import { applyTicketTransition, assignTicket, closeTicket, reopenTicket, requestSupport } from './ticket_service.ts';

const TICKET_ACTIONS = [
  { action: 'assign', summary: 'Take a ticket', transition: assignTicket },
  { action: 'close', summary: 'Close a ticket', transition: closeTicket },
  { action: 'reopen', summary: 'Return a closed ticket to the queue', transition: reopenTicket },
];

export const ticketRoutes = [
  defineRoute({
    method: 'post',
    path: '/support-tickets',
    operationId: 'requestSupport',
    summary: "Open, or reopen, the caller's ticket about an order or about anything else",
    access: 'user',
    body: ticketInputSchema,
    result: ticketSchema,
    status: 201,
    handler: ({ context, caller, body }) => requestSupport(context, caller, body.orderId ?? null),
  }),
  defineRoute({
    method: 'get',
    path: '/support-tickets',
    operationId: 'listTickets',
    summary: 'List a queue of tickets, most recently active first',
    access: ['agent'],
    query: ticketListQuerySchema,
    result: createPageSchema(ticketDetailSchema),
    handler: ({ context, caller, query }) => listTickets(context, caller.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/support-tickets/counts',
    operationId: 'countTickets',
    summary: 'Count the tickets in each queue',
    access: ['agent'],
    result: ticketCountsSchema,
    handler: ({ context, caller }) => countTickets(context, caller.id),
  }),
  defineRoute({
    method: 'get',
    path: '/support-tickets/:id',
    operationId: 'getTicket',
    summary: 'Get a ticket with its customer',
    access: ['agent'],
    params: idParamsSchema,
    result: ticketDetailSchema,
    handler: ({ context, caller, params }) => getTicket(context, caller.id, params.id),
  }),
  ...TICKET_ACTIONS.map(({ action, summary, transition }) =>
    defineRoute({
      method: 'post',
      path: `/support-tickets/:id/${action}`,
      operationId: `${action}Ticket`,
      summary,
      access: ['agent'],
      params: idParamsSchema,
      result: ticketSchema,
      handler: ({ context, caller, params }) => applyTicketTransition(context, caller.id, params.id, transition),
    }),
  ),
];
