import { useState, type ReactElement } from 'react';
import { RoomAvatar } from '@/components/chat/room_avatar';
import { Button } from '@/components/controls/button';
import { Sheet } from '@/components/overlays/sheet';
import { FriendPicker } from '@/components/people/friend_picker';
import { ListRow } from '@/components/rows/list_row';
import { Icon } from '@/components/visuals/icon';
import { useListRoomsQuery, useOpenRoomMutation, type UserSummary } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useFeedback } from '@/hooks/use_feedback';
import { useGroupOrderStarter } from '@/hooks/use_group_order_starter';
import { getRoomTitle } from '@/lib/chat/chat_wording';
import { MAX_SPLIT_FRIEND_COUNT } from '@/utils/shares';
import { formatCount } from '@/utils/text';

function RoomChoiceSheet({ venueId, onClose }: { venueId: string; onClose: () => void }): ReactElement {
  const account = useAccount();
  const { showError } = useFeedback();
  const groups = useListRoomsQuery({}).data?.items.filter(({ kind }) => kind === 'group') ?? [];
  const [friends, setFriends] = useState<UserSummary[]>([]);
  const [openRoom, { isLoading: isOpeningRoom }] = useOpenRoomMutation();
  const { startGroupOrder, isStarting } = useGroupOrderStarter(onClose);

  function startWithFriends(): Promise<void> {
    return openRoom({ body: { memberIds: friends.map(({ id }) => id) } })
      .unwrap()
      .then((room) => startGroupOrder({ roomId: room.id, venueId }), showError);
  }

  const footer = (
    <Button
      label="Start group order"
      isDisabled={friends.length === 0}
      isBusy={isOpeningRoom || isStarting}
      onPress={startWithFriends}
    />
  );
  return (
    <Sheet title="Who's eating?" footer={footer} onClose={onClose}>
      {groups.map((room) => (
        <ListRow
          key={room.id}
          variant="tile"
          leading={<RoomAvatar room={room} size={48} />}
          title={getRoomTitle(room, account.id)}
          subtitle={formatCount(room.members.length, 'member')}
          trailing={<Icon name="chevron-forward" size={18} color="outline" />}
          onPress={() => startGroupOrder({ roomId: room.id, venueId })}
        />
      ))}
      <FriendPicker selectedFriends={friends} maxCount={MAX_SPLIT_FRIEND_COUNT} onChange={setFriends} />
    </Sheet>
  );
}

/** On a venue's page: starts a group order in a group chat, or with chosen friends. */
export function VenueGroupOrderButton({ venueId }: { venueId: string }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button label="Order together" icon="people" variant="neutral" isCompact onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <RoomChoiceSheet venueId={venueId} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
