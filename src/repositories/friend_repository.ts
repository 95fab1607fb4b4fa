import { api, type UserSummary } from '@/generated/api';
import { describePagedEndpoint, type Cursor, type Page } from './paging';

/** A list of people. All of them have the same shape and paging. */
export type UserListRequest =
  | { url: '/friends'; query?: string }
  | { url: '/friend-requests'; direction: 'incoming' | 'outgoing' }
  | { url: '/blocks' };

export const { useUserPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    userPages: build.infiniteQuery<Page<UserSummary>, UserListRequest, Cursor>(
      describePagedEndpoint('friends', ({ url, ...params }) => ({ url, params })),
    ),
  }),
});
