import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { APPEARANCE_BY_BOOKING_STATUS, listBookingFacts } from '@/components/bookings/booking_labels';
import { GuestList } from '@/components/bookings/guest_list';
import { Button } from '@/components/controls/button';
import { FactsCard } from '@/components/layout/facts_card';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Section } from '@/components/layout/section';
import { Column } from '@/components/layout/stacks';
import { SettingsGroup } from '@/components/rows/settings_group';
import { InfoRow, SettingsRow } from '@/components/rows/settings_row';
import { StatusLine } from '@/components/rows/status_line';
import { Notice } from '@/components/states/notice';
import { QueryView } from '@/components/states/query_view';
import { ScreenSkeleton } from '@/components/states/skeleton';
import { VenuePicture } from '@/components/venues/venue_picture';
import { AppText } from '@/components/visuals/app_text';
import { RADII } from '@/constants/layout';
import { useCancelBookingMutation, useGetBookingQuery, type BookingDetail } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useFeedback } from '@/hooks/use_feedback';
import { useNow } from '@/hooks/use_now';
import { openDirections } from '@/lib/device/external_apps';
import { formatDayAndTime } from '@/lib/format/date_format';
import { InviteButton } from './invite_button';

const COVER_HEIGHT = 160;

function CancelAction({ booking, now }: { booking: BookingDetail; now: Date }): ReactElement {
  const { requestConfirmation, showError } = useFeedback();
  const [cancelBooking, { isLoading }] = useCancelBookingMutation();
  const deadline = formatDayAndTime(booking.cancellableUntil, now, booking.venue.timeZone);

  async function cancelWithConsent(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this booking?',
      message: "We'll tell the restaurant and anyone you invited.",
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep booking',
      isDestructive: true,
    });
    if (isConfirmed) await cancelBooking({ id: booking.id }).unwrap().catch(showError);
  }

  return (
    <Column gap="sm">
      {booking.canCancel && (
        <Button label="Cancel booking" variant="danger" isBusy={isLoading} onPress={cancelWithConsent} />
      )}
      <AppText variant="caption" align="center">
        {booking.canCancel
          ? `Last chance to cancel: ${deadline}`
          : "It's less than 2 hours away, so this booking can't be cancelled."}
      </AppText>
    </Column>
  );
}

function BookingView({ booking, onRefresh }: { booking: BookingDetail; onRefresh: () => unknown }): ReactElement {
  const now = useNow();
  const isHost = useAccount().id === booking.userId;
  const { showError } = useFeedback();
  const { venue } = booking;
  return (
    <ScrollContent onRefresh={onRefresh}>
      <Column gap="md">
        <VenuePicture venue={venue} style={styles.cover} />
        <Column gap="xxs">
          <AppText variant="name">{venue.name}</AppText>
          <StatusLine {...APPEARANCE_BY_BOOKING_STATUS[booking.status]} />
        </Column>
        {booking.declineReason !== null && <Notice tone="error" message={booking.declineReason} />}
        <FactsCard
          facts={[
            ...listBookingFacts(booking, now),
            { icon: 'person-outline', label: 'Name', value: booking.hostName },
          ]}
        />
      </Column>
      {(booking.guests.length > 0 || booking.openSeatCount > 0) && (
        <Section title="Who's coming">
          {booking.guests.length > 0 && <GuestList booking={booking} />}
          {booking.openSeatCount > 0 && <InviteButton booking={booking} />}
        </Section>
      )}
      <SettingsGroup>
        {booking.note !== null && <InfoRow icon="create-outline" title="Note" description={booking.note} />}
        <SettingsRow
          icon="navigate-outline"
          title="Get directions"
          description={venue.addressLine}
          onPress={() => openDirections(venue).catch(showError)}
        />
        <SettingsRow
          icon="restaurant-outline"
          title="See the menu"
          onPress={() => router.push(`/venues/${venue.id}`)}
        />
      </SettingsGroup>
      {isHost && booking.isUpcoming && <CancelAction booking={booking} now={now} />}
    </ScrollContent>
  );
}

export function BookingScreen(): ReactElement {
  const { bookingId } = useLocalSearchParams<{ bookingId: string }>();
  const query = useGetBookingQuery({ id: bookingId });
  return (
    <Screen title="Booking">
      <QueryView query={query} skeleton={<ScreenSkeleton bannerHeight={COVER_HEIGHT} leading="avatar" />}>
        {(booking) => <BookingView booking={booking} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({ cover: { height: COVER_HEIGHT, borderRadius: RADII.banner } });
