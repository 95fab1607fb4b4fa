import { idParamsSchema, idSchema } from '../../http/common_schemas.ts';
import { CSV_DOWNLOAD_OPEN_API, sendCsv } from '../../http/csv_download.ts';
import { createPageSchema, toSinglePage } from '../../http/pagination.ts';
import { defineRoute } from '../../http/route.ts';
import { toUserSummary, userSummarySchema } from '../users/user_summary.ts';
import {
  adminOverviewSchema,
  adminVenueQuerySchema,
  adminVenueSchema,
  periodQuerySchema,
  roleHolderQuerySchema,
  roleHolderSchema,
} from './admin_schemas.ts';
import { listRoleHolders } from './role_holder_service.ts';
import { getAdminOverview, listCourierCashRows, listVenueSalesRows } from './sales_reports.ts';
import { addVenueStaff, listAdminVenues, listVenueStaff, removeVenueStaff } from './venue_admin_service.ts';

const staffParamsSchema = idParamsSchema.extend({ userId: idSchema });

export const adminRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/overview',
    operationId: 'getAdminOverview',
    summary: "Get today's figures for the whole deployment",
    access: ['admin'],
    result: adminOverviewSchema,
    handler: ({ context }) => getAdminOverview(context),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/venues',
    operationId: 'listAdminVenues',
    summary: 'List every venue, published or not, newest first',
    access: ['admin'],
    query: adminVenueQuerySchema,
    result: createPageSchema(adminVenueSchema),
    handler: ({ context, query }) => listAdminVenues(context, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/users',
    operationId: 'listRoleHolders',
    summary: 'Find users by name, or without a query list those who have a role',
    access: ['admin'],
    query: roleHolderQuerySchema,
    result: createPageSchema(roleHolderSchema),
    handler: ({ context, caller, query }) => listRoleHolders(context, caller.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/venues/:id/staff',
    operationId: 'listVenueStaff',
    summary: "List a venue's staff",
    access: ['admin'],
    params: idParamsSchema,
    result: createPageSchema(userSummarySchema),
    async handler({ context, caller, params }) {
      const staff = await listVenueStaff(context, caller, params.id);
      return toSinglePage(staff.map((user) => toUserSummary(context, caller.id, user)));
    },
  }),
  defineRoute({
    method: 'put',
    path: '/venues/:id/staff/:userId',
    operationId: 'addVenueStaff',
    summary: "Add a user to a venue's staff, granting the staff role",
    access: ['admin'],
    params: staffParamsSchema,
    handler: ({ context, caller, params }) => addVenueStaff(context, caller, params.id, params.userId),
  }),
  defineRoute({
    method: 'delete',
    path: '/venues/:id/staff/:userId',
    operationId: 'removeVenueStaff',
    summary: "Remove a user from a venue's staff",
    access: ['admin'],
    params: staffParamsSchema,
    handler: ({ context, caller, params }) => removeVenueStaff(context, caller, params.id, params.userId),
  }),
  defineRoute({
    method: 'get',
    path: '/exports/venue-sales',
    operationId: 'exportVenueSales',
    summary: "Download each venue's sales from the orders completed in a period",
    access: ['admin'],
    query: periodQuerySchema,
    openApi: CSV_DOWNLOAD_OPEN_API,
    handler: async ({ context, query, response }) =>
      sendCsv(response, 'venue_sales.csv', await listVenueSalesRows(context, query)),
  }),
  defineRoute({
    method: 'get',
    path: '/exports/courier-cash',
    operationId: 'exportCourierCash',
    summary: 'Download the cash that each courier collected in a period',
    access: ['admin'],
    query: periodQuerySchema,
    openApi: CSV_DOWNLOAD_OPEN_API,
    handler: async ({ context, query, response }) =>
      sendCsv(response, 'courier_cash.csv', await listCourierCashRows(context, query)),
  }),
];
