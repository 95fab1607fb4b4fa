import { useState, type ReactElement } from 'react';
import { RoundButton } from '@/components/controls/round_button';
import { countFilterChanges, VenueFilterSheet, type VenueFilter } from './venue_filter_sheet';

interface VenueFilterButtonProps {
  filter: VenueFilter;
  defaultFilter: VenueFilter;
  onChange: (filter: VenueFilter) => void;
}

export function VenueFilterButton({ filter, defaultFilter, onChange }: VenueFilterButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <RoundButton
        icon="options-outline"
        label="Sort and filter"
        badgeCount={countFilterChanges(filter, defaultFilter)}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <VenueFilterSheet filter={filter} onChange={onChange} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
