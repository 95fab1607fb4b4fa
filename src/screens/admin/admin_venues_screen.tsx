import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { RoundButton } from '@/components/controls/round_button';
import { SearchField } from '@/components/forms/search_field';
import { Screen } from '@/components/layout/screen';
import { PagedList } from '@/components/lists/paged_list';
import { ListRow } from '@/components/rows/list_row';
import { StatusLine } from '@/components/rows/status_line';
import { EmptyState } from '@/components/states/empty_state';
import { VenuePicture } from '@/components/venues/venue_picture';
import type { AdminVenue } from '@/generated/api';
import { useDebouncedValue } from '@/hooks/use_debounced_value';
import { useAdminVenuePagesInfiniteQuery } from '@/repositories/management_repository';
import { joinFacts } from '@/utils/text';

function AdminVenueTile({ venue }: { venue: AdminVenue }): ReactElement {
  return (
    <ListRow
      variant="tile"
      leading={<VenuePicture venue={venue} />}
      title={venue.name}
      subtitle={joinFacts(venue.areaName, venue.staffCount === 0 ? 'No staff yet' : `${venue.staffCount} on staff`)}
      onPress={() => router.push(`/manage/${venue.id}`)}
    >
      <StatusLine
        label={venue.isPublished ? 'Published' : 'Hidden'}
        color={venue.isPublished ? 'success' : 'secondaryText'}
      />
    </ListRow>
  );
}

export function AdminVenuesScreen(): ReactElement {
  const [searchText, setSearchText] = useState('');
  const query = useDebouncedValue(searchText.trim());
  const createAction = { label: 'Create a venue', onPress: () => router.push('/manage/new') };
  return (
    <Screen
      title="Venues"
      actions={<RoundButton icon="add" label="New venue" variant="primary" onPress={createAction.onPress} />}
    >
      <PagedList
        query={useAdminVenuePagesInfiniteQuery(query)}
        header={<SearchField label="Search venues" value={searchText} onChangeText={setSearchText} />}
        renderItem={(venue) => <AdminVenueTile venue={venue} />}
        emptyState={
          <EmptyState
            illustration="convenienceStore"
            title={query ? `No venue matches “${query}”` : 'No venues yet'}
            hint="Create one, give it staff, and publish it once its menu is in."
            action={createAction}
          />
        }
      />
    </Screen>
  );
}
