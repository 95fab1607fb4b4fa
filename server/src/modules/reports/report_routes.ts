import { defineRoute } from '../../http/route.ts';
import { reportInputSchema } from './report_schemas.ts';
import { createReport } from './report_service.ts';

export const reportRoutes = [
  defineRoute({
    method: 'post',
    path: '/reports',
    operationId: 'createReport',
    summary: 'Report a user, post or message to the agents',
    access: 'user',
    body: reportInputSchema,
    handler: ({ context, caller, body }) => createReport(context, caller, body),
  }),
];
