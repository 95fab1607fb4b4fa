import { api, type WalletTransaction } from '@/generated/api';
import { describePagedEndpoint, type Cursor, type Page } from './paging';

export const { useWalletTransactionPagesInfiniteQuery, useCreateReferralMutation } = api
  .enhanceEndpoints({ endpoints: { createReferral: { invalidatesTags: ['users', 'wallet'] } } })
  .injectEndpoints({
    endpoints: (build) => ({
      walletTransactionPages: build.infiniteQuery<Page<WalletTransaction>, void, Cursor>(
        describePagedEndpoint('wallet', () => ({ url: '/wallet/transactions' })),
      ),
    }),
  });
