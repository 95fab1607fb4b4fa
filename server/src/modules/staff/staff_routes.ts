import { createPageSchema, toSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { staffVenueSchema } from './staff_schemas.ts';
import { listStaffVenues } from './staff_service.ts';

export const staffRoutes = [
  defineRoute({
    method: 'get',
    path: '/me/venues',
    operationId: 'listStaffVenues',
    summary: "List the venues where the caller is staff, with today's figures",
    access: ['staff'],
    result: createPageSchema(staffVenueSchema),
    handler: async ({ context, caller }) => toSinglePage(await listStaffVenues(context, caller.id)),
  }),
];
