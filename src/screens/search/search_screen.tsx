import { useState, type ReactElement } from 'react';
import { AddressGate } from '@/components/addresses/address_gate';
import { SearchField } from '@/components/forms/search_field';
import { BackButton, HeaderBar, ScreenFrame } from '@/components/layout/screen';
import { Column } from '@/components/layout/stacks';
import { VenueFilterButton } from '@/components/venues/venue_filter_button';
import type { VenueFilter } from '@/components/venues/venue_filter_sheet';
import { useAppDispatch } from '@/hooks/use_app_store';
import { useDebouncedValue } from '@/hooks/use_debounced_value';
import { searchRecorded } from '@/store/account_slice';
import { SearchResults } from './search_results';
import { SearchSuggestions } from './search_suggestions';

const DEFAULT_FILTER: VenueFilter = { sort: 'distance', isOpenOnly: false, isFavoriteOnly: false };

export function SearchScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [typedText, setTypedText] = useState('');
  const [filter, setFilter] = useState(DEFAULT_FILTER);
  const query = useDebouncedValue(typedText.trim());

  function recordSearch(): void {
    if (typedText.trim()) dispatch(searchRecorded(typedText.trim()));
  }

  const header = (
    <HeaderBar>
      <BackButton />
      <Column isFlexible>
        <SearchField
          label="Search places and dishes"
          placeholder="Places and dishes"
          autoFocus
          value={typedText}
          onChangeText={setTypedText}
          onEditingEnd={recordSearch}
        />
      </Column>
      <VenueFilterButton filter={filter} defaultFilter={DEFAULT_FILTER} onChange={setFilter} />
    </HeaderBar>
  );

  return (
    <ScreenFrame header={header}>
      <AddressGate>
        {({ lat, lng }) =>
          query ? (
            <SearchResults filter={{ ...filter, lat, lng, query }} />
          ) : (
            <SearchSuggestions position={{ lat, lng }} onSelect={setTypedText} />
          )
        }
      </AddressGate>
    </ScreenFrame>
  );
}
