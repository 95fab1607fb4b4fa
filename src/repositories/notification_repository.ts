import { api, type UserNotification } from '@/generated/api';
import { CURSOR_PAGING, type Cursor, type Page } from './paging';

export const { useNotificationPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    notificationPages: build.infiniteQuery<Page<UserNotification>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/notifications', params: { cursor: pageParam } }),
      providesTags: ['notifications'],
    }),
  }),
});
