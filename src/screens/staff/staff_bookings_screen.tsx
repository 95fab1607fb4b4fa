import { useState, type ReactElement } from 'react';
import { BOOKABLE_DAY_COUNT } from '@/components/bookings/booking_labels';
import { DateStrip } from '@/components/controls/date_strip';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { Column } from '@/components/layout/stacks';
import { ItemList } from '@/components/lists/item_list';
import { EmptyState } from '@/components/states/empty_state';
import { RouteVenueView } from '@/components/venues/route_venue_view';
import { useListVenueBookingsQuery, type Venue } from '@/generated/api';
import { useNow } from '@/hooks/use_now';
import { formatCalendarDate, toCalendarDate } from '@/lib/format/date_format';
import { addCalendarDays, listCalendarDates } from '@/utils/calendar_dates';
import { StaffBookingCard } from './staff_booking_card';

function BookingDayView({ venue }: { venue: Venue }): ReactElement {
  const now = useNow();
  const today = toCalendarDate(now, venue.timeZone);
  const [date, setDate] = useState(today);
  const dayQuery = useListVenueBookingsQuery({ id: venue.id, date });
  const requests = useListVenueBookingsQuery({ id: venue.id }).currentData?.items ?? [];

  const header = (
    <Column gap="xl">
      {requests.length > 0 && (
        <Section title="Waiting for your answer">
          {requests.map((booking) => (
            <StaffBookingCard key={booking.id} booking={booking} now={now} />
          ))}
        </Section>
      )}
      <Section title={formatCalendarDate(date, { weekday: 'long', day: 'numeric', month: 'long' })}>
        {/* Yesterday stays in reach, for a table that ran past midnight. */}
        <DateStrip
          dates={listCalendarDates(addCalendarDays(today, -1), BOOKABLE_DAY_COUNT + 1)}
          today={today}
          value={date}
          onChange={setDate}
        />
      </Section>
    </Column>
  );

  return (
    <ItemList
      query={dayQuery}
      items={dayQuery.currentData?.items.filter(({ status }) => status !== 'requested')}
      header={header}
      renderItem={(booking) => <StaffBookingCard key={booking.id} booking={booking} now={now} />}
      emptyState={
        <EmptyState
          illustration="plate"
          title="No tables on this day"
          hint="Bookings appear here once you've answered them."
        />
      }
    />
  );
}

export function StaffBookingsScreen(): ReactElement {
  return (
    <Screen title="Tables">
      <RouteVenueView>{(venue) => <BookingDayView venue={venue} />}</RouteVenueView>
    </Screen>
  );
}
