import { api, type PendingClaim } from '@/generated/api';
import { CURSOR_PAGING, type Cursor, type Page } from './paging';

export const { usePendingClaimPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    pendingClaimPages: build.infiniteQuery<Page<PendingClaim>, void, Cursor>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/student-claims', params: { cursor: pageParam } }),
      providesTags: ['students'],
    }),
  }),
});
