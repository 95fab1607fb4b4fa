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
import type { ApiRequest } from '@/lib/http/base_api';
import type { CacheTag } from './event_tags';
import { CURSOR_PAGING, type Cursor, type Page } from './paging';

interface PagedEndpoint {
  infiniteQueryOptions: typeof CURSOR_PAGING;
  query: (page: { queryArg: object | void; pageParam: Cursor }) => ApiRequest;
  providesTags: CacheTag[];
}

function describePagedEndpoint(url: string, tag: CacheTag): PagedEndpoint {
  return {
    infiniteQueryOptions: CURSOR_PAGING,
    query: ({ queryArg, pageParam }) => ({ url, params: { ...(queryArg ?? {}), cursor: pageParam } }),
    providesTags: [tag],
  };
}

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
        describePagedEndpoint('/accounts', 'moderation'),
      ),
      auditPages: build.infiniteQuery<Page<AuditRecord>, ListAuditRecordsApiArg, Cursor>(
        describePagedEndpoint('/audit-records', 'moderation'),
      ),
      failingRefundPages: build.infiniteQuery<Page<FailingRefund>, void, Cursor>(
        describePagedEndpoint('/refunds/failing', 'refunds'),
      ),
      orderMatchPages: build.infiniteQuery<Page<OrderMatch>, SearchOrdersApiArg, Cursor>(
        describePagedEndpoint('/orders/search', 'moderation'),
      ),
      reportPages: build.infiniteQuery<Page<OpenReport>, void, Cursor>(describePagedEndpoint('/reports', 'moderation')),
      ticketPages: build.infiniteQuery<Page<TicketDetail>, { queue: TicketQueue }, Cursor>(
        describePagedEndpoint('/support-tickets', 'support'),
      ),
    }),
  });
