import { idParamsSchema } from '../../http/common_schemas.ts';
import { defineRoute } from '../../http/route.ts';
import { orderDetailSchema } from '../orders/order_schemas.ts';
import { getOrderDetail } from '../orders/order_service.ts';
import { declineShare } from './split_service.ts';

export const splitRoutes = [
  defineRoute({
    method: 'post',
    path: '/splits/:id/decline',
    operationId: 'declineShare',
    summary: "Decline the caller's share, which cancels the order and refunds the paid shares",
    access: 'user',
    params: idParamsSchema,
    result: orderDetailSchema,
    async handler({ context, caller, params }) {
      await declineShare(context, caller.id, params.id);
      return getOrderDetail(context, caller, params.id);
    },
  }),
];
