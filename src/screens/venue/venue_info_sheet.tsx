import type { ReactElement } from 'react';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/stacks';
import { Sheet } from '@/components/overlays/sheet';
import { SettingsGroup } from '@/components/rows/settings_group';
import { InfoRow, SettingsRow } from '@/components/rows/settings_row';
import { AppText } from '@/components/visuals/app_text';
import type { Venue } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { useNow } from '@/hooks/use_now';
import { openDirections } from '@/lib/device/external_apps';
import { formatDistance } from '@/lib/format/distance_format';
import { formatDayHours, getWeekday, WEEKDAYS } from '@/lib/format/opening_hours_format';

export function VenueInfoSheet({ venue, onClose }: { venue: Venue; onClose: () => void }): ReactElement {
  const { showError } = useFeedback();
  const today = getWeekday(useNow(), venue.timeZone);
  return (
    <Sheet title={venue.name} onClose={onClose}>
      <SettingsGroup>
        <SettingsRow
          icon="navigate-outline"
          title={venue.addressLine}
          description="Get directions"
          onPress={() => openDirections(venue).catch(showError)}
        />
        <InfoRow icon="bicycle-outline" title={`Delivers within ${formatDistance(venue.deliveryRadiusKm * 1000)}`} />
      </SettingsGroup>
      <Card>
        {WEEKDAYS.map(({ name, day }) => (
          <Row key={day} justify="space-between" align="flex-start">
            <AppText variant={day === today ? 'rowTitle' : 'body'}>{name}</AppText>
            <AppText variant={day === today ? 'rowTitle' : 'body'} align="right" isFlexible>
              {formatDayHours(venue.openingHours, day)}
            </AppText>
          </Row>
        ))}
      </Card>
    </Sheet>
  );
}
