import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { TextField } from '@/components/forms/text_field';
import { Sheet } from '@/components/overlays/sheet';
import { FriendPicker } from '@/components/people/friend_picker';
import { useOpenRoomMutation, type UserSummary } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { MAX_GROUP_NAME_LENGTH, MAX_MEMBER_COUNT } from './group_limits';

export function NewChatSheet({
  onOpenRoom,
  onClose,
}: {
  onOpenRoom: (roomId: string) => void;
  onClose: () => void;
}): ReactElement {
  const { showError } = useFeedback();
  const [openRoom, { isLoading }] = useOpenRoomMutation();
  const [friends, setFriends] = useState<UserSummary[]>([]);
  const [groupName, setGroupName] = useState('');
  const isGroup = friends.length > 1;

  function startChat(): void {
    const body = { memberIds: friends.map(({ id }) => id), name: isGroup ? groupName : undefined };
    openRoom({ body })
      .unwrap()
      .then(({ id }) => onOpenRoom(id), showError);
  }

  const footer = (
    <>
      {isGroup && (
        <TextField
          label="Group name (optional)"
          maxLength={MAX_GROUP_NAME_LENGTH}
          value={groupName}
          onChangeText={setGroupName}
        />
      )}
      <Button
        label={isGroup ? 'Start group' : 'Start chat'}
        isDisabled={friends.length === 0}
        isBusy={isLoading}
        onPress={startChat}
      />
    </>
  );
  return (
    <Sheet title="New chat" hasUnsavedChanges={isGroup && groupName !== ''} footer={footer} onClose={onClose}>
      <FriendPicker selectedFriends={friends} maxCount={MAX_MEMBER_COUNT - 1} onChange={setFriends} />
    </Sheet>
  );
}
