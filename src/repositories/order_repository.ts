import { api, type Order } from '@/generated/api';
import { describePagedEndpoint, type Cursor, type Page } from './paging';

export const { useOrderPagesInfiniteQuery, useChangeOrderStatusMutation } = api
  .enhanceEndpoints({ endpoints: { changeOrderStatus: { invalidatesTags: ['orders', 'couriers', 'staff'] } } })
  .injectEndpoints({
    endpoints: (build) => ({
      orderPages: build.infiniteQuery<Page<Order>, void, Cursor>(
        describePagedEndpoint('orders', () => ({ url: '/orders' })),
      ),
    }),
  });
