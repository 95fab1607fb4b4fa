import { defineRoute } from '../../http/route.ts';
import { deleteAccount } from './deletion_service.ts';

export const deletionRoutes = [
  defineRoute({
    method: 'delete',
    path: '/me',
    operationId: 'deleteAccount',
    summary: "Erase the caller's account, unless an order, payment, share or refund is open",
    access: 'user',
    handler: ({ context, caller }) => deleteAccount(context, caller.id),
  }),
];
