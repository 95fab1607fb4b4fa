import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Chip } from '@/components/controls/chip';
import { Row } from '@/components/layout/stacks';
import { Sheet } from '@/components/overlays/sheet';
import { FriendPicker } from '@/components/people/friend_picker';
import { useListRoomsQuery, type SharedCard, type UserSummary } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useAppDispatch } from '@/hooks/use_app_store';
import { useFeedback } from '@/hooks/use_feedback';
import { getRoomTitle } from '@/lib/chat/chat_wording';
import { sendToFriend } from '@/services/outbox_service';
import { messageQueued } from '@/store/outbox_slice';
import { formatCount } from '@/utils/text';

const RECENT_ROOM_COUNT = 100;

interface ShareSheetProps {
  card: SharedCard;
  name: string;
  onClose: () => void;
}

/** Sends a card to any of the user's groups and friends. */
export function ShareSheet({ card, name, onClose }: ShareSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const { showMessage, showError } = useFeedback();
  const accountId = useAccount().id;
  const groups =
    useListRoomsQuery({ limit: RECENT_ROOM_COUNT }).data?.items.filter(({ kind }) => kind === 'group') ?? [];
  const [groupIds, setGroupIds] = useState<string[]>([]);
  const [friends, setFriends] = useState<UserSummary[]>([]);
  const [isSending, setIsSending] = useState(false);
  const chatCount = groupIds.length + friends.length;

  function toggleGroup(roomId: string): void {
    setGroupIds(groupIds.includes(roomId) ? groupIds.filter((id) => id !== roomId) : [...groupIds, roomId]);
  }

  async function sendCard(): Promise<void> {
    setIsSending(true);
    try {
      for (const friend of friends) {
        await dispatch(sendToFriend(friend.id, { card }));
        // After a failure, only those who have not been sent the card stay selected.
        setFriends((selectedFriends) => selectedFriends.filter(({ id }) => id !== friend.id));
      }
      for (const roomId of groupIds) dispatch(messageQueued({ roomId, card }));
      showMessage(`Shared in ${formatCount(chatCount, 'chat')}`);
      onClose();
    } catch (error) {
      showError(error);
      setIsSending(false);
    }
  }

  const footer = (
    <Button label="Send" icon="paper-plane" isDisabled={chatCount === 0} isBusy={isSending} onPress={sendCard} />
  );
  return (
    <Sheet title={`Share ${name}`} footer={footer} onClose={onClose}>
      {groups.length > 0 && (
        <Row role="group" aria-label="Your groups" isWrapping>
          {groups.map((room) => (
            <Chip
              key={room.id}
              role="checkbox"
              icon="people"
              label={getRoomTitle(room, accountId)}
              isSelected={groupIds.includes(room.id)}
              onPress={() => toggleGroup(room.id)}
            />
          ))}
        </Row>
      )}
      <FriendPicker selectedFriends={friends} onChange={setFriends} />
    </Sheet>
  );
}
