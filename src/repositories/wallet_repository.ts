import { api, type WalletTransaction } from '@/generated/api';
import { CURSOR_PAGING, type Cursor, type Page } from './paging';

export const { useWalletTransactionPagesInfiniteQuery, useCreateReferralMutation } = api
  .enhanceEndpoints({ endpoints: { createReferral: { invalidatesTags: ['users', 'wallet'] } } })
  .injectEndpoints({
    endpoints: (build) => ({
      walletTransactionPages: build.infiniteQuery<Page<WalletTransaction>, void, Cursor>({
        infiniteQueryOptions: CURSOR_PAGING,
        query: ({ pageParam }) => ({ url: '/wallet/transactions', params: { cursor: pageParam } }),
        providesTags: ['wallet'],
      }),
    }),
  });
