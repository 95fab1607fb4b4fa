import { useState, type ReactElement } from 'react';
import { AddressSheet } from '@/components/addresses/address_sheet';
import type { Choice } from '@/components/controls/choice';
import { SegmentedPill } from '@/components/controls/segmented_pill';
import { Column } from '@/components/layout/stacks';
import { SettingsGroup } from '@/components/rows/settings_group';
import { InfoRow, SettingsRow } from '@/components/rows/settings_row';
import { useGetVenueQuery, type OrderMode } from '@/generated/api';
import { useSelectedAddress } from '@/hooks/use_addresses';
import { useNow } from '@/hooks/use_now';
import { formatDayAndTime } from '@/lib/format/date_format';
import { ScheduleSheet } from './schedule_sheet';
import type { CheckoutSource } from './use_checkout_source';

const MODE_CHOICES: Choice<OrderMode>[] = [
  { value: 'delivery', label: 'Delivery', icon: 'bicycle' },
  { value: 'pickup', label: 'Pickup', icon: 'walk' },
];

/** How, where and when the order reaches the customer. */
export function FulfilmentGroup({ source }: { source: CheckoutSource }): ReactElement {
  const now = useNow();
  const address = useSelectedAddress();
  const { mode, scheduledFor } = source.details;
  const venue = useGetVenueQuery({ id: source.contents.venueId }).currentData;
  const [openSheet, setOpenSheet] = useState<'address' | 'schedule' | null>(null);

  return (
    <Column gap="md">
      <SegmentedPill
        label="Delivery or pickup"
        choices={MODE_CHOICES}
        value={mode}
        onChange={(newMode) => source.changeDetails({ mode: newMode })}
      />
      <SettingsGroup>
        {mode === 'delivery' ? (
          <SettingsRow
            icon="location-outline"
            title={address ? `Deliver to ${address.label}` : 'Choose an address'}
            description={address?.line}
            onPress={() => setOpenSheet('address')}
          />
        ) : (
          <InfoRow icon="storefront-outline" title="Collect it yourself" description={venue?.addressLine} />
        )}
        <SettingsRow
          icon="time-outline"
          title="When"
          value={scheduledFor ? formatDayAndTime(scheduledFor, now, venue?.timeZone) : 'As soon as possible'}
          onPress={() => setOpenSheet('schedule')}
        />
      </SettingsGroup>
      {openSheet === 'address' && <AddressSheet onClose={() => setOpenSheet(null)} />}
      {openSheet === 'schedule' && venue && (
        <ScheduleSheet venue={venue} source={source} onClose={() => setOpenSheet(null)} />
      )}
    </Column>
  );
}
