import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import type { Choice } from '@/components/controls/choice';
import { UnderlineTabs } from '@/components/controls/underline_tabs';
import { PagedList } from '@/components/lists/paged_list';
import { ListRow, THUMBNAIL_STYLE } from '@/components/rows/list_row';

import { NoMatchState } from '@/components/states/no_match_state';
import { VenueList } from '@/components/venues/venue_list';
import { AppText } from '@/components/visuals/app_text';
import { Picture } from '@/components/visuals/picture';
import type { ListVenuesApiArg, SearchDishesApiArg } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { formatDistance } from '@/lib/format/distance_format';
import { useDishPagesInfiniteQuery } from '@/repositories/venue_repository';
import { joinFacts } from '@/utils/text';

type ResultKind = 'places' | 'dishes';

const KIND_CHOICES: Choice<ResultKind>[] = [
  { value: 'places', label: 'Places' },
  { value: 'dishes', label: 'Dishes' },
];

function DishList({ filter, emptyState }: { filter: SearchDishesApiArg; emptyState: ReactElement }): ReactElement {
  const formatMoney = useMoneyFormatter();
  return (
    <PagedList
      query={useDishPagesInfiniteQuery(filter)}
      emptyState={emptyState}
      renderItem={(dish) => (
        <ListRow
          leading={<Picture url={dish.photoThumbnailUrl} style={THUMBNAIL_STYLE} />}
          title={dish.name}
          subtitle={joinFacts(dish.venueName, formatDistance(dish.distanceMeters), !dish.isVenueOpen && 'Closed')}
          trailing={
            <AppText variant="rowTitle" color="primary" isTabular>
              {formatMoney(dish.price)}
            </AppText>
          }
          onPress={() => router.push(`/venues/${dish.venueId}?itemId=${dish.id}`)}
        />
      )}
    />
  );
}

export function SearchResults({ filter }: { filter: ListVenuesApiArg & SearchDishesApiArg }): ReactElement {
  const [kind, setKind] = useState<ResultKind>('places');
  const ResultList = kind === 'places' ? VenueList : DishList;
  return (
    <>
      <UnderlineTabs label="Results" choices={KIND_CHOICES} value={kind} onChange={setKind} />
      <ResultList filter={filter} emptyState={<NoMatchState query={filter.query} subject={kind} />} />
    </>
  );
}
