import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { TextField } from '@/components/forms/text_field';
import { Sheet } from '@/components/overlays/sheet';
import { FriendPicker } from '@/components/people/friend_picker';
import { AppText } from '@/components/visuals/app_text';
import { useAddGroupMembersMutation, useRenameGroupMutation, type Room, type UserSummary } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { MAX_GROUP_NAME_LENGTH, MAX_MEMBER_COUNT } from './group_limits';

interface GroupSheetProps {
  room: Room;
  onClose: () => void;
}

export function RenameGroupSheet({ room, onClose }: GroupSheetProps): ReactElement {
  const { showError } = useFeedback();
  const [renameGroup, { isLoading }] = useRenameGroupMutation();
  const [name, setName] = useState(room.name ?? '');

  function saveName(): void {
    renameGroup({ id: room.id, body: { name } }).unwrap().then(onClose, showError);
  }

  return (
    <Sheet
      title="Name this group"
      hasUnsavedChanges={name !== (room.name ?? '')}
      footer={<Button label="Save" isBusy={isLoading} onPress={saveName} />}
      onClose={onClose}
    >
      <TextField
        label="Group name"
        maxLength={MAX_GROUP_NAME_LENGTH}
        value={name}
        onChangeText={setName}
        onSubmitEditing={saveName}
      />
    </Sheet>
  );
}

export function AddMembersSheet({ room, onClose }: GroupSheetProps): ReactElement {
  const { showError } = useFeedback();
  const [addMembers, { isLoading }] = useAddGroupMembersMutation();
  const [friends, setFriends] = useState<UserSummary[]>([]);

  function addFriends(): void {
    addMembers({ id: room.id, body: { memberIds: friends.map(({ id }) => id) } })
      .unwrap()
      .then(onClose, showError);
  }

  const footer = (
    <Button label="Add to group" isDisabled={friends.length === 0} isBusy={isLoading} onPress={addFriends} />
  );
  return (
    <Sheet title="Add friends" footer={footer} onClose={onClose}>
      <AppText color="secondaryText">They will be able to read earlier messages.</AppText>
      <FriendPicker
        selectedFriends={friends}
        maxCount={MAX_MEMBER_COUNT - room.members.length}
        excludedIds={room.members.map(({ id }) => id)}
        onChange={setFriends}
      />
    </Sheet>
  );
}
