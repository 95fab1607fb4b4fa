import {
  api,
  type AccountSummary,
  type AuditRecord,
  type FailingRefund,
  type ListAuditRecordsApiArg,
  type OpenReport,
  type OrderMatch,
  type SearchOrdersApiArg,
  type TicketDetail,
  type TicketQueue,
} from '@/generated/api';
import { describePagedEndpoint, type Cursor, type Page } from './paging';

export const {
  useAccountPagesInfiniteQuery,
  useAuditPagesInfiniteQuery,
  useFailingRefundPagesInfiniteQuery,
  useOrderMatchPagesInfiniteQuery,
  useReportPagesInfiniteQuery,
  useTicketPagesInfiniteQuery,
  useAdjustWalletMutation,
  useCreateRefundMutation,
} = api
  .enhanceEndpoints({
    endpoints: {
      adjustWallet: { invalidatesTags: ['moderation'] },
      createRefund: { invalidatesTags: ['moderation', 'orders', 'refunds'] },
    },
  })
  .injectEndpoints({
    endpoints: (build) => ({
      accountPages: build.infiniteQuery<Page<AccountSummary>, { query: string }, Cursor>(
        describePagedEndpoint('moderation', (params) => ({ url: '/accounts', params })),
      ),
      auditPages: build.infiniteQuery<Page<AuditRecord>, ListAuditRecordsApiArg, Cursor>(
        describePagedEndpoint('moderation', (params) => ({ url: '/audit-records', params })),
      ),
      failingRefundPages: build.infiniteQuery<Page<FailingRefund>, void, Cursor>(
        describePagedEndpoint('refunds', () => ({ url: '/refunds/failing' })),
      ),
      orderMatchPages: build.infiniteQuery<Page<OrderMatch>, SearchOrdersApiArg, Cursor>(
        describePagedEndpoint('moderation', (params) => ({ url: '/orders/search', params })),
      ),
      reportPages: build.infiniteQuery<Page<OpenReport>, void, Cursor>(
        describePagedEndpoint('moderation', () => ({ url: '/reports' })),
      ),
      ticketPages: build.infiniteQuery<Page<TicketDetail>, { queue: TicketQueue }, Cursor>(
        describePagedEndpoint('support', (params) => ({ url: '/support-tickets', params })),
      ),
    }),
  });
