import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { CardQueryView } from '@/components/chat/card_query_view';
import { Card } from '@/components/layout/card';
import { FactRows } from '@/components/layout/facts_card';
import { ListRow } from '@/components/rows/list_row';
import { StatusLine } from '@/components/rows/status_line';
import { Avatar } from '@/components/visuals/avatar';
import { useGetBookingQuery } from '@/generated/api';
import { useNow } from '@/hooks/use_now';
import { APPEARANCE_BY_BOOKING_STATUS, listBookingFacts } from './booking_labels';
import { GuestList } from './guest_list';

export function BookingMessageCard({ id }: { id: string }): ReactElement {
  const now = useNow();
  return (
    <CardQueryView
      query={useGetBookingQuery({ id })}
      skeletonHeight={260}
      unavailableMessage="This table invitation is for someone else."
    >
      {(booking) => (
        <Card>
          <ListRow
            leading={
              <Avatar person={{ name: booking.venue.name, avatarUrl: booking.venue.coverThumbnailUrl }} size={44} />
            }
            title={booking.venue.name}
            onPress={() => router.push(`/bookings/${id}`)}
          >
            <StatusLine {...APPEARANCE_BY_BOOKING_STATUS[booking.status]} />
          </ListRow>
          <FactRows facts={listBookingFacts(booking, now)} />
          <Divider />
          <GuestList booking={booking} />
        </Card>
      )}
    </CardQueryView>
  );
}
