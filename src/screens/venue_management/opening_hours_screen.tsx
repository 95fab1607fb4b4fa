import { useState, type ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Column } from '@/components/layout/stacks';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SettingsRow } from '@/components/rows/settings_row';
import { RouteVenueView } from '@/components/venues/route_venue_view';
import { AppText } from '@/components/visuals/app_text';
import type { Venue } from '@/generated/api';
import { useNow } from '@/hooks/use_now';
import { formatDayHours, getWeekday, WEEKDAYS, type Weekday } from '@/lib/format/opening_hours_format';
import { DayHoursSheet } from './day_hours_sheet';

function WeekOverview({ venue }: { venue: Venue }): ReactElement {
  const today = getWeekday(useNow(), venue.timeZone);
  const [editedWeekday, setEditedWeekday] = useState<Weekday | null>(null);
  return (
    <ScrollContent>
      <Column gap="sm">
        <SettingsGroup title={venue.name}>
          {WEEKDAYS.map((weekday) => (
            <SettingsRow
              key={weekday.day}
              title={weekday.name}
              description={weekday.day === today ? 'Today' : undefined}
              value={formatDayHours(venue.openingHours, weekday.day)}
              onPress={() => setEditedWeekday(weekday)}
            />
          ))}
        </SettingsGroup>
        <AppText variant="caption" align="center">{`In the venue's own time, ${venue.timeZone}.`}</AppText>
      </Column>
      {editedWeekday && <DayHoursSheet venue={venue} weekday={editedWeekday} onClose={() => setEditedWeekday(null)} />}
    </ScrollContent>
  );
}

export function OpeningHoursScreen(): ReactElement {
  return (
    <Screen title="Opening hours">
      <RouteVenueView>{(venue) => <WeekOverview venue={venue} />}</RouteVenueView>
    </Screen>
  );
}
