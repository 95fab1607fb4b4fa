import { api, type Order } from '@/generated/api';
import { CURSOR_PAGING, type Cursor, type Page } from './paging';

export const { useOrderPagesInfiniteQuery, useChangeOrderStatusMutation } = api
  .enhanceEndpoints({ endpoints: { changeOrderStatus: { invalidatesTags: ['orders', 'couriers', 'staff'] } } })
  .injectEndpoints({
    endpoints: (build) => ({
      orderPages: build.infiniteQuery<Page<Order>, void, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ pageParam }) => ({ url: '/orders', params: { cursor: pageParam } }),
        providesTags: ['orders'],
      }),
    }),
  });
