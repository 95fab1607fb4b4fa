import { useState, type ReactElement } from 'react';
import { SearchField } from '@/components/forms/search_field';
import { Column } from '@/components/layout/stacks';
import { ListRow } from '@/components/rows/list_row';
import { EmptyState } from '@/components/states/empty_state';
import { QueryView } from '@/components/states/query_view';
import { RowsSkeleton } from '@/components/states/skeleton';
import { VenuePicture } from '@/components/venues/venue_picture';
import { useListVenuesQuery, type VenueSummary } from '@/generated/api';
import { useDebouncedValue } from '@/hooks/use_debounced_value';
import type { Position } from '@/lib/device/location';
import { joinFacts } from '@/utils/text';

export function VenuePicker({ lat, lng, onPick }: Position & { onPick: (venueId: string) => void }): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim()) || undefined;

  function renderVenue(venue: VenueSummary): ReactElement {
    return (
      <ListRow
        key={venue.id}
        leading={<VenuePicture venue={venue} />}
        title={venue.name}
        subtitle={joinFacts(...venue.cuisines, !venue.isOpen && 'Closed now')}
        onPress={() => onPick(venue.id)}
      />
    );
  }

  return (
    <Column gap="sm">
      <SearchField label="Search places" value={searchText} onChangeText={setSearchText} />
      <QueryView query={useListVenuesQuery({ lat, lng, query })} skeleton={<RowsSkeleton />}>
        {({ items }) =>
          items.length > 0 ? (
            items.map(renderVenue)
          ) : (
            <EmptyState
              illustration="magnifier"
              title="No places found"
              hint="Search by name to find closed ones too."
            />
          )
        }
      </QueryView>
    </Column>
  );
}
