import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { BOOKABLE_DAY_COUNT } from '@/components/bookings/booking_labels';
import { DateStrip } from '@/components/controls/date_strip';
import { Stepper } from '@/components/controls/stepper';
import { TextField } from '@/components/forms/text_field';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Section } from '@/components/layout/section';
import { SettingsGroup } from '@/components/rows/settings_group';
import { InfoRow } from '@/components/rows/settings_row';
import { EmptyState } from '@/components/states/empty_state';
import { RouteVenueView } from '@/components/venues/route_venue_view';
import { useListBookingSlotsQuery, type Venue } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { useNow } from '@/hooks/use_now';
import { playHaptic } from '@/lib/device/haptics';
import { formatCalendarDate, formatDayAndTime, toCalendarDate } from '@/lib/format/date_format';
import { useCreateBookingMutation } from '@/repositories/booking_repository';
import { listCalendarDates } from '@/utils/calendar_dates';
import { DiscountBanner } from './discount_banner';
import { SlotPicker } from './slot_picker';

const MAX_PARTY_SIZE = 20;

function BookingForm({ venue }: { venue: Venue }): ReactElement {
  const now = useNow();
  const today = toCalendarDate(now, venue.timeZone);
  const { showError } = useFeedback();
  const [createBooking, { isLoading }] = useCreateBookingMutation();
  // One key for the whole form, so that a retry after a lost answer cannot book twice.
  const [idempotencyKey] = useState(() => randomUUID());
  const [date, setDate] = useState(today);
  const [partySize, setPartySize] = useState(2);
  const [chosenTime, setChosenTime] = useState<string | null>(null);
  const [note, setNote] = useState('');
  const slotQuery = useListBookingSlotsQuery({ id: venue.id, date, partySize });
  const slot = slotQuery.currentData?.items.find(({ at, isAvailable }) => isAvailable && at === chosenTime);

  async function requestTable(): Promise<void> {
    if (!slot) return;
    const body = { venueId: venue.id, at: slot.at, partySize, note, expectedDiscountPct: venue.tableDiscountPct };
    const { data: booking, error } = await createBooking({ 'idempotency-key': idempotencyKey, body });
    if (!booking) return showError(error);
    playHaptic('success');
    router.replace(`/bookings/${booking.id}`);
  }

  const footer = (
    <Button
      label={slot ? 'Request table' : 'Choose a time'}
      detail={slot && formatDayAndTime(slot.at, now, venue.timeZone)}
      isDisabled={!slot}
      isBusy={isLoading}
      onPress={requestTable}
    />
  );
  return (
    <ScrollContent footer={footer}>
      <DiscountBanner venue={venue} />
      <Section title={formatCalendarDate(date, { month: 'long', year: 'numeric' })}>
        <DateStrip dates={listCalendarDates(today, BOOKABLE_DAY_COUNT)} today={today} value={date} onChange={setDate} />
        <SettingsGroup>
          <InfoRow icon="people-outline" title="Party size">
            <Stepper label="party size" value={partySize} min={1} max={MAX_PARTY_SIZE} onChange={setPartySize} />
          </InfoRow>
        </SettingsGroup>
      </Section>
      <SlotPicker query={slotQuery} timeZone={venue.timeZone} value={chosenTime} onChange={setChosenTime} />
      <TextField
        label="Note for the restaurant (optional)"
        placeholder="A high chair, a birthday, a quiet corner"
        maxLength={300}
        value={note}
        onChangeText={setNote}
        onSubmitEditing={requestTable}
      />
    </ScrollContent>
  );
}

export function BookTableScreen(): ReactElement {
  return (
    <Screen title="Book a table">
      <RouteVenueView>
        {(venue) =>
          venue.acceptsBookings ? (
            <BookingForm venue={venue} />
          ) : (
            <EmptyState
              illustration="plate"
              title="No bookings here"
              hint={`${venue.name} doesn't take table bookings.`}
              action={{ label: 'See the menu', onPress: () => router.dismissTo(`/venues/${venue.id}`) }}
            />
          )
        }
      </RouteVenueView>
    </Screen>
  );
}
