import type { ReactElement } from 'react';
import { MasonrySkeleton } from '@/components/lists/masonry_skeleton';
import { PagedList, type PagedListProps } from '@/components/lists/paged_list';
import type { ListVenuesApiArg, VenueSummary } from '@/generated/api';
import { useVenuePagesInfiniteQuery } from '@/repositories/venue_repository';
import { VenueCard } from './venue_card';

interface VenueListProps extends Pick<PagedListProps<VenueSummary>, 'header' | 'emptyState' | 'bottomInset'> {
  filter: ListVenuesApiArg;
}

export function VenueList({ filter, ...listProps }: VenueListProps): ReactElement {
  const query = useVenuePagesInfiniteQuery(filter);
  return (
    <PagedList
      {...listProps}
      query={query}
      isMasonry
      skeleton={<MasonrySkeleton />}
      renderItem={(venue) => <VenueCard venue={venue} />}
    />
  );
}
