import { expect, it } from 'vitest';
import { routes } from '../../src/feature_modules.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/user_factories.ts';

const server = await startTestServer();

const SIGNED_IN_CALLERS = ['customer', 'staff', 'courier', 'agent', 'admin'];
const UNKNOWN_ID = '00000000-0000-7000-8000-000000000000';

/** Every operation that is not listed is open to exactly the signed-in callers. */
const ACCESS_TABLE = [
  {
    callers: ['admin'],
    operationIds: [
      'addVenueStaff',
      'createPromotion',
      'createVenue',
      'exportCourierCash',
      'exportVenueSales',
      'getAdminOverview',
      'getPromotion',
      'listAdminVenues',
      'listAllPromotions',
      'listRoleHolders',
      'listVenueStaff',
      'removeVenueStaff',
      'setUserRoles',
      'updatePromotion',
    ],
  },
  {
    callers: ['anonymous', ...SIGNED_IN_CALLERS],
    operationIds: ['createSession', 'getConfig', 'getHealth', 'getMediaFile', 'returnFromApproval'],
  },
  {
    callers: ['staff'],
    operationIds: ['changeBookingStatus', 'listStaffVenues', 'listVenueBookings', 'listVenueOrders'],
  },
  {
    callers: ['courier'],
    operationIds: ['assignOrder', 'getCourierJobs', 'releaseOrder', 'reportCourierPosition', 'setCourierStatus'],
  },
  {
    callers: ['staff', 'admin'],
    operationIds: [
      'archiveMenuItem',
      'createMenuItem',
      'exportMenu',
      'getMenuTemplate',
      'importMenu',
      'moveMenuEntry',
      'renameCategory',
      'updateMenuItem',
      'updateVenue',
    ],
  },
  { callers: ['agent', 'admin'], operationIds: ['listAuditRecords', 'searchAccounts'] },
  {
    callers: ['agent'],
    operationIds: [
      'adjustWallet',
      'assignTicket',
      'closeTicket',
      'countAgentQueues',
      'countTickets',
      'createRefund',
      'decideReport',
      'decideStudentClaim',
      'getAccountDetail',
      'getTicket',
      'listFailingRefunds',
      'listOpenReports',
      'listOrderPayments',
      'listPendingClaims',
      'listTickets',
      'reinstateAccount',
      'reopenTicket',
      'searchOrders',
      'settleRefund',
      'suspendAccount',
    ],
  },
  { callers: ['staff', 'courier'], operationIds: ['changeOrderStatus'] },
];

async function createClients() {
  const entries = await Promise.all(
    SIGNED_IN_CALLERS.map(async (caller) => [
      caller,
      await createUser(server, { roles: caller === 'customer' ? [] : [caller] }),
    ]),
  );
  return { anonymous: server.anonymous, ...Object.fromEntries(entries) };
}

const sharedClients = await createClients();

it.each(routes)('$operationId admits only its callers', async ({ operationId, method, path }) => {
  const clients = ['deleteSession', 'deleteAccount'].includes(operationId) ? await createClients() : sharedClients;
  const admittedCallers = [];
  for (const [caller, client] of Object.entries(clients)) {
    const { status } = await client[method](path.replaceAll(/:\w+/g, UNKNOWN_ID));
    if (status !== 401 && status !== 403) admittedCallers.push(caller);
  }
  const expectedCallers =
    ACCESS_TABLE.find(({ operationIds }) => operationIds.includes(operationId))?.callers ?? SIGNED_IN_CALLERS;
  expect(admittedCallers).toEqual(expectedCallers);
});
