import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Sheet } from '@/components/overlays/sheet';
import { FriendPicker } from '@/components/people/friend_picker';
import { useInviteGuestsMutation, type BookingDetail, type UserSummary } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { formatCount } from '@/utils/text';

function InviteSheet({ booking, onClose }: { booking: BookingDetail; onClose: () => void }): ReactElement {
  const { showError } = useFeedback();
  const [inviteGuests, { isLoading }] = useInviteGuestsMutation();
  const [friends, setFriends] = useState<UserSummary[]>([]);

  async function sendInvitations(): Promise<void> {
    await inviteGuests({ id: booking.id, body: { friendIds: friends.map(({ id }) => id) } })
      .unwrap()
      .then(onClose, showError);
  }

  return (
    <Sheet
      title="Invite friends"
      footer={
        <Button
          label="Send invitation in chat"
          isDisabled={friends.length === 0}
          isBusy={isLoading}
          onPress={sendInvitations}
        />
      }
      onClose={onClose}
    >
      <FriendPicker
        selectedFriends={friends}
        maxCount={booking.openSeatCount}
        excludedIds={booking.guests.map(({ id }) => id)}
        onChange={setFriends}
      />
    </Sheet>
  );
}

export function InviteButton({ booking }: { booking: BookingDetail }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label="Invite friends"
        detail={`${formatCount(booking.openSeatCount, 'seat')} free`}
        icon="person-add"
        variant="tonal"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <InviteSheet booking={booking} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
