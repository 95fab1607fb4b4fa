import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Section } from '@/components/layout/section';
import type { PagedQueryResult } from '@/components/lists/paged_list';
import { QueryView } from '@/components/states/query_view';
import { RowsSkeleton } from '@/components/states/skeleton';
import { AppText } from '@/components/visuals/app_text';
import { flattenPages } from '@/repositories/paging';

export const SECTION_PAGE_SIZE = 5;

interface PagedSectionProps<Item> {
  title: string;
  emptyMessage: string;
  query: PagedQueryResult<Item>;
  renderItem: (item: Item) => ReactElement;
}

/** A short list among the other sections of a scrolling screen. It grows a page at a time, on request. */
export function PagedSection<Item extends { id: string }>({
  title,
  emptyMessage,
  query,
  renderItem,
}: PagedSectionProps<Item>): ReactElement {
  return (
    <Section title={title}>
      <QueryView query={query} skeleton={<RowsSkeleton leading="avatar" />}>
        {({ pages }) =>
          pages[0]?.items.length ? (
            flattenPages(pages).map(renderItem)
          ) : (
            <AppText color="secondaryText">{emptyMessage}</AppText>
          )
        }
      </QueryView>
      {query.hasNextPage && (
        <Button label="Show more" variant="text" isBusy={query.isFetching} onPress={query.fetchNextPage} />
      )}
    </Section>
  );
}
