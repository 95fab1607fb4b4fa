import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { ChipGroup } from '@/components/controls/chip_group';
import type { Choice } from '@/components/controls/choice';
import { Sheet } from '@/components/overlays/sheet';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SwitchRow } from '@/components/rows/settings_row';
import type { VenueSort } from '@/generated/api';

export interface VenueFilter {
  sort: VenueSort;
  isOpenOnly: boolean;
  isFavoriteOnly: boolean;
}

const SORT_CHOICES: Choice<VenueSort>[] = [
  { value: 'distance', label: 'Nearest', icon: 'navigate-outline' },
  { value: 'rating', label: 'Top rated', icon: 'star-outline' },
  { value: 'deliveryFee', label: 'Lowest fee', icon: 'bicycle-outline' },
  { value: 'newest', label: 'Newly opened', icon: 'sparkles-outline' },
];

export function countFilterChanges(filter: VenueFilter, defaultFilter: VenueFilter): number {
  const filterKeys = Object.keys(defaultFilter) as (keyof VenueFilter)[];
  return filterKeys.filter((key) => filter[key] !== defaultFilter[key]).length;
}

interface VenueFilterSheetProps {
  filter: VenueFilter;
  onChange: (filter: VenueFilter) => void;
  onClose: () => void;
}

export function VenueFilterSheet({ filter, onChange, onClose }: VenueFilterSheetProps): ReactElement {
  return (
    <Sheet title="Sort and filter" onClose={onClose} footer={<Button label="Show places" onPress={onClose} />}>
      <ChipGroup
        label="Sort by"
        choices={SORT_CHOICES}
        value={filter.sort}
        onChange={(sort) => onChange({ ...filter, sort })}
      />
      <SettingsGroup>
        <SwitchRow
          icon="time-outline"
          title="Open now"
          description="Closed places take orders for later"
          isOn={filter.isOpenOnly}
          onChange={(isOpenOnly) => onChange({ ...filter, isOpenOnly })}
        />
        <SwitchRow
          icon="heart-outline"
          title="Favourites only"
          isOn={filter.isFavoriteOnly}
          onChange={(isFavoriteOnly) => onChange({ ...filter, isFavoriteOnly })}
        />
      </SettingsGroup>
    </Sheet>
  );
}
