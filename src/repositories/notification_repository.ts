import { api, type UserNotification } from '@/generated/api';
import { describePagedEndpoint, type Cursor, type Page } from './paging';

export const { useNotificationPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    notificationPages: build.infiniteQuery<Page<UserNotification>, void, Cursor>(
      describePagedEndpoint('notifications', () => ({ url: '/notifications' })),
    ),
  }),
});
