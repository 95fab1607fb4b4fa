import type { ApiRequest } from '@/lib/http/base_api';
import type { CacheTag } from './event_tags';
export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type Cursor = string | null;

const CURSOR_PAGING = {
  initialPageParam: null as Cursor,
  getNextPageParam: (lastPage: Page<unknown>): Cursor => lastPage.nextCursor,
};

interface PagedEndpoint<Argument> {
  infiniteQueryOptions: typeof CURSOR_PAGING;
  query: (page: { queryArg: Argument; pageParam: Cursor }) => ApiRequest;
  providesTags: CacheTag[];
}

/** The definition of a list's infinite query. `getRequest` gives the request without its cursor. */
export function describePagedEndpoint<Argument>(
  tag: CacheTag,
  getRequest: (argument: Argument) => ApiRequest,
): PagedEndpoint<Argument> {
  return {
    infiniteQueryOptions: CURSOR_PAGING,
    query({ queryArg, pageParam }) {
      const { url, params } = getRequest(queryArg);
      return { url, params: { ...params, cursor: pageParam } };
    },
    providesTags: [tag],
  };
}

/** Flattens pages. An item that moved to a later page between two requests is kept once. */
export function flattenPages<Item extends { id: string }>(pages: Page<Item>[]): Item[] {
  const items = pages.flatMap((page) => page.items);
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
