import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { APPEARANCE_BY_BOOKING_STATUS, formatPartySize } from '@/components/bookings/booking_labels';
import { Screen } from '@/components/layout/screen';
import { Section } from '@/components/layout/section';
import { Row } from '@/components/layout/stacks';
import { PagedList } from '@/components/lists/paged_list';
import { ListRow } from '@/components/rows/list_row';
import { StatusLine } from '@/components/rows/status_line';
import { EmptyState } from '@/components/states/empty_state';
import { VenuePicture } from '@/components/venues/venue_picture';
import { Tag } from '@/components/visuals/tag';
import type { Booking } from '@/generated/api';
import { useLargeText } from '@/hooks/use_large_text';
import { useNow } from '@/hooks/use_now';
import { formatDayAndTime } from '@/lib/format/date_format';
import { useBookingPagesInfiniteQuery } from '@/repositories/booking_repository';
import { joinFacts } from '@/utils/text';

function BookingTile({ booking, now }: { booking: Booking; now: Date }): ReactElement {
  const hasLargeText = useLargeText();
  const { venue, discountPct } = booking;
  const discountTag = booking.isUpcoming && discountPct > 0 && <Tag tone="success" label={`${discountPct}% off`} />;
  return (
    <ListRow
      variant="tile"
      leading={<VenuePicture venue={venue} />}
      title={venue.name}
      subtitle={joinFacts(formatDayAndTime(booking.at, now, venue.timeZone), formatPartySize(booking.partySize))}
      trailing={!hasLargeText && discountTag}
      onPress={() => router.push(`/bookings/${booking.id}`)}
    >
      <StatusLine {...APPEARANCE_BY_BOOKING_STATUS[booking.status]} />
      {hasLargeText && <Row>{discountTag}</Row>}
    </ListRow>
  );
}

export function BookingListScreen(): ReactElement {
  const now = useNow();
  return (
    <Screen title="My bookings">
      <PagedList
        query={useBookingPagesInfiniteQuery()}
        renderItem={(booking, index, bookings) => {
          const tile = <BookingTile booking={booking} now={now} />;
          const startsSection = booking.isUpcoming !== bookings[index - 1]?.isUpcoming;
          return startsSection ? <Section title={booking.isUpcoming ? 'Upcoming' : 'Past'}>{tile}</Section> : tile;
        }}
        emptyState={
          <EmptyState
            illustration="plate"
            title="No bookings yet"
            hint="Book a table through Tuckin and lock in a discount on the bill."
            action={{ label: 'Find a restaurant', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}
