import { router } from 'expo-router';
import { memo, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { Choice } from '@/components/controls/choice';
import { SegmentedPill } from '@/components/controls/segmented_pill';
import { SearchButton } from '@/components/forms/search_field';
import { AdaptiveRow } from '@/components/layout/adaptive_row';
import { useDockCardInset } from '@/components/layout/floating_dock';
import { Section } from '@/components/layout/section';
import { Column } from '@/components/layout/stacks';
import { FriendPicksRail } from '@/components/posts/friend_picks_rail';
import { EmptyState } from '@/components/states/empty_state';
import { VenueFilterButton } from '@/components/venues/venue_filter_button';
import type { VenueFilter } from '@/components/venues/venue_filter_sheet';
import { VenueList } from '@/components/venues/venue_list';
import type { VenueType } from '@/generated/api';
import { useLargeText } from '@/hooks/use_large_text';
import { useLayout } from '@/hooks/use_layout';
import type { Position } from '@/lib/device/location';
import { CuisineRail } from './cuisine_rail';
import { PromotionRail } from './promotion_rail';
import { ReorderRail } from './reorder_rail';

const DEFAULT_FILTER: VenueFilter = { sort: 'distance', isOpenOnly: true, isFavoriteOnly: false };

const TYPE_CHOICES: Choice<VenueType>[] = [
  { value: 'restaurant', label: 'Food' },
  { value: 'grocery', label: 'Grocery' },
];

function NoVenuesState({
  filter,
  onChange,
}: {
  filter: VenueFilter;
  onChange: (filter: VenueFilter) => void;
}): ReactElement {
  if (filter.isFavoriteOnly) {
    return (
      <EmptyState
        illustration="redHeart"
        title="No favourites here"
        hint="Tap the heart on a place to keep it close."
        action={{ label: 'Show all places', onPress: () => onChange(DEFAULT_FILTER) }}
      />
    );
  }
  if (filter.isOpenOnly) {
    return (
      <EmptyState
        illustration="alarmClock"
        title="Nothing open nearby"
        hint="Places that are closed can still take an order for later."
        action={{ label: 'Show closed places', onPress: () => onChange({ ...filter, isOpenOnly: false }) }}
      />
    );
  }
  return (
    <EmptyState
      illustration="worldMap"
      title="No places nearby"
      hint="Tuckin hasn't reached this address yet."
      action={{ label: 'Try another address', onPress: () => router.push('/addresses/new') }}
    />
  );
}

export const HomeFeed = memo(function HomeFeed(position: Position): ReactElement {
  const { isTablet, tabBarInset } = useLayout();
  const hasLargeText = useLargeText();
  const dockCardInset = useDockCardInset();
  const [category, setCategory] = useState<{ type: VenueType; cuisine?: string }>({ type: 'restaurant' });
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const { type, cuisine } = category;

  const typeSwitch = (
    <Column style={!hasLargeText && styles.typeSwitch}>
      <SegmentedPill
        label="Kind of place"
        choices={TYPE_CHOICES}
        value={type}
        onChange={(newType) => setCategory({ type: newType })}
      />
    </Column>
  );
  const header = (
    <Column gap="lg">
      <AdaptiveRow trailing={typeSwitch}>
        <SearchButton label={isTablet ? 'Search places and dishes' : 'Search'} onPress={() => router.push('/search')} />
      </AdaptiveRow>
      <CuisineRail
        filter={{ ...position, type }}
        selectedCuisine={cuisine}
        onSelect={(newCuisine) => setCategory({ type, cuisine: newCuisine })}
      />
      {!cuisine && <PromotionRail {...position} />}
      {!cuisine && <ReorderRail type={type} />}
      {!cuisine && type === 'restaurant' && <FriendPicksRail filter={position} />}
      <Section
        title={`${cuisine ?? (type === 'grocery' ? 'Shops' : 'Restaurants')} near you`}
        action={<VenueFilterButton filter={filter} defaultFilter={DEFAULT_FILTER} onChange={setFilter} />}
      />
    </Column>
  );

  return (
    <VenueList
      filter={{ ...position, ...category, ...filter }}
      header={header}
      emptyState={<NoVenuesState filter={filter} onChange={setFilter} />}
      bottomInset={tabBarInset + 2 * dockCardInset}
    />
  );
});

const styles = StyleSheet.create({ typeSwitch: { width: 172 } });
