import type { ReactElement } from 'react';
import { Sheet } from '@/components/overlays/sheet';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SettingsRow } from '@/components/rows/settings_row';
import { EmptyState } from '@/components/states/empty_state';
import { QueryView } from '@/components/states/query_view';
import { RowsSkeleton } from '@/components/states/skeleton';
import { useListAreasQuery, type Area } from '@/generated/api';
import { formatCount } from '@/utils/text';

interface AreaSheetProps {
  onSelect: (area: Area) => void;
  onClose: () => void;
}

export function AreaSheet({ onSelect, onClose }: AreaSheetProps): ReactElement {
  return (
    <Sheet title="Choose your area" onClose={onClose}>
      <QueryView query={useListAreasQuery()} skeleton={<RowsSkeleton leading="avatar" />}>
        {({ items: areas }) =>
          areas.length === 0 ? (
            <EmptyState
              illustration="worldMap"
              title="No areas yet"
              hint="No restaurant or shop has opened on Tuckin so far. Check back soon."
            />
          ) : (
            <SettingsGroup>
              {areas.map((area) => (
                <SettingsRow
                  key={area.name}
                  icon="map-outline"
                  title={area.name}
                  value={formatCount(area.venueCount, 'place')}
                  onPress={() => onSelect(area)}
                />
              ))}
            </SettingsGroup>
          )
        }
      </QueryView>
    </Sheet>
  );
}
