import { api, type PendingClaim } from '@/generated/api';
import { describePagedEndpoint, type Cursor, type Page } from './paging';

export const { usePendingClaimPagesInfiniteQuery } = api.injectEndpoints({
  endpoints: (build) => ({
    pendingClaimPages: build.infiniteQuery<Page<PendingClaim>, void, Cursor>(
      describePagedEndpoint('students', () => ({ url: '/student-claims' })),
    ),
  }),
});
