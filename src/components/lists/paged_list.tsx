import { useMemo, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native-paper';
import { Button } from '@/components/controls/button';
import type { QueryResult } from '@/components/states/query_view';
import { flattenPages, type Page } from '@/repositories/paging';
import { ItemList, type ItemListProps } from './item_list';

export interface PagedQueryResult<Item> extends QueryResult<{ pages: Page<Item>[] }> {
  hasNextPage: boolean;
  fetchNextPage: () => unknown;
}

export interface PagedListProps<Item> extends Omit<ItemListProps<Item>, 'query' | 'items' | 'footer' | 'onEndReached'> {
  query: PagedQueryResult<Item>;
}

function NextPageFooter({ query }: { query: PagedQueryResult<unknown> }): ReactElement {
  if (query.isFetching) return <ActivityIndicator aria-label="Loading more" />;
  return <Button label="Show more" variant="text" onPress={query.fetchNextPage} />;
}

/** An `ItemList` of an infinite query, which loads the next page as the end comes near. */
export function PagedList<Item extends { id: string }>({ query, ...listProps }: PagedListProps<Item>): ReactElement {
  const pages = query.currentData?.pages;
  const items = useMemo(() => pages && flattenPages(pages), [pages]);
  const hasNextPage = items !== undefined && query.hasNextPage;

  function loadNextPage(): void {
    if (hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <ItemList
      {...listProps}
      query={query}
      items={items}
      footer={hasNextPage ? <NextPageFooter query={query} /> : null}
      onEndReached={loadNextPage}
    />
  );
}
