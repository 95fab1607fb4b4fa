import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { APPEARANCE_BY_BOOKING_STATUS, formatPartySize } from '@/components/bookings/booking_labels';
import { Button } from '@/components/controls/button';
import { Card } from '@/components/layout/card';
import { Row } from '@/components/layout/stacks';
import { ReasonSheet } from '@/components/overlays/reason_sheet';
import { ListRow } from '@/components/rows/list_row';
import { StatusLine } from '@/components/rows/status_line';
import { Notice } from '@/components/states/notice';
import { Avatar } from '@/components/visuals/avatar';
import { Tag } from '@/components/visuals/tag';
import { useChangeBookingStatusMutation, type Booking, type BookingStatus } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { formatDayAndTime } from '@/lib/format/date_format';
import { joinFacts } from '@/utils/text';

const DECLINE_REASONS = ['Fully booked', 'Closed for an event', 'Party too large'];

export function StaffBookingCard({ booking, now }: { booking: Booking; now: Date }): ReactElement {
  const { showError } = useFeedback();
  const [changeBookingStatus, { isLoading }] = useChangeBookingStatusMutation();
  const [isDeclining, setIsDeclining] = useState(false);
  const { hostName, discountPct, nextStatuses } = booking;

  async function changeStatus(status: BookingStatus, reason?: string): Promise<void> {
    await changeBookingStatus({ id: booking.id, body: { status, reason } })
      .unwrap()
      .then(() => setIsDeclining(false), showError);
  }

  return (
    <Card gap="sm">
      <ListRow
        leading={<Avatar person={{ name: hostName }} size={48} />}
        title={formatDayAndTime(booking.at, now, booking.venue.timeZone)}
        subtitle={joinFacts(hostName, formatPartySize(booking.partySize))}
        trailing={discountPct > 0 && <Tag tone="success" label={`${discountPct}% off`} />}
      >
        {booking.status !== 'requested' && <StatusLine {...APPEARANCE_BY_BOOKING_STATUS[booking.status]} />}
      </ListRow>
      {booking.note !== null && <Notice icon="chatbox-ellipses" message={booking.note} />}
      {nextStatuses.length > 0 && (
        <Row>
          <Button label="Decline" variant="danger" onPress={() => setIsDeclining(true)} />
          {nextStatuses.includes('confirmed') && (
            <Button
              label="Confirm"
              isBusy={isLoading}
              style={styles.mainAction}
              onPress={() => changeStatus('confirmed')}
            />
          )}
          {nextStatuses.includes('completed') && (
            <Button
              label="Mark completed"
              variant="tonal"
              isBusy={isLoading}
              style={styles.mainAction}
              onPress={() => changeStatus('completed')}
            />
          )}
        </Row>
      )}
      {isDeclining && (
        <ReasonSheet
          title="Decline this booking?"
          explanation={`${hostName} will see your reason.`}
          suggestedReasons={DECLINE_REASONS}
          confirmLabel="Decline booking"
          isBusy={isLoading}
          onConfirm={(reason) => changeStatus('declined', reason)}
          onClose={() => setIsDeclining(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ mainAction: { flex: 1 } });
