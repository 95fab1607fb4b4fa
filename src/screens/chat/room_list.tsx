import { router, useIsFocused } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { RoundButton } from '@/components/controls/round_button';
import { RoomAvatar } from '@/components/chat/room_avatar';
import { Screen } from '@/components/layout/screen';
import { PagedList } from '@/components/lists/paged_list';
import { PushPrompt } from '@/components/notifications/push_prompt';
import { ActivityRow } from '@/components/rows/activity_row';
import { EmptyState } from '@/components/states/empty_state';
import { RowsSkeleton } from '@/components/states/skeleton';
import type { Room } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useAppSelector } from '@/hooks/use_app_store';
import { useNow } from '@/hooks/use_now';
import { getRoomTitle, previewMessage } from '@/lib/chat/chat_wording';
import { formatElapsedTime } from '@/lib/format/date_format';
import { useRoomPagesInfiniteQuery } from '@/repositories/chat_repository';
import type { RootState } from '@/store/app_store';
import { joinFacts } from '@/utils/text';
import { NewChatSheet } from './new_chat_sheet';

function selectUnsentPreview({ outbox }: RootState, roomId: string): string | undefined {
  const queuedMessages = outbox.messages.filter((message) => message.roomId === roomId);
  if (queuedMessages.some(({ error }) => error)) return "A message wasn't sent";
  if (queuedMessages.length > 0) return 'Waiting to send';
  const draft = outbox.draftByRoomId[roomId];
  return draft && `Draft: ${draft}`;
}

interface RoomRowProps {
  room: Room;
  now: Date;
  isSelected: boolean;
  onPress: () => void;
}

function RoomRow({ room, now, isSelected, onPress }: RoomRowProps): ReactElement {
  const accountId = useAccount().id;
  // The row of an open room does not follow each keystroke.
  const showsUnsent = useIsFocused() && !isSelected;
  const unsentPreview = useAppSelector((state) => (showsUnsent ? selectUnsentPreview(state, room.id) : undefined));
  const { kind, name, lastMessage, unreadCount } = room;
  return (
    <ActivityRow
      leading={<RoomAvatar room={room} size={48} />}
      title={kind === 'support' && name ? joinFacts('Support', name) : getRoomTitle(room, accountId)}
      preview={
        unsentPreview ?? (lastMessage ? previewMessage(lastMessage, accountId, kind === 'direct') : 'No messages yet')
      }
      time={lastMessage ? formatElapsedTime(lastMessage.sentAt, now) : ''}
      unread={unreadCount}
      isSelected={isSelected}
      onPress={onPress}
    />
  );
}

/** `selectedRoomId` is the room that is open beside the list. */
export function RoomList({ selectedRoomId }: { selectedRoomId?: string }): ReactElement {
  const now = useNow();
  const [isStartingChat, setIsStartingChat] = useState(false);

  function openRoom(roomId: string): void {
    setIsStartingChat(false);
    if (selectedRoomId) router.setParams({ roomId });
    else router.push(`/chats/${roomId}`);
  }

  return (
    <Screen
      title="Chats"
      hasOfflineBanner={!selectedRoomId}
      actions={<RoundButton icon="create-outline" label="New chat" onPress={() => setIsStartingChat(true)} />}
    >
      <PagedList
        query={useRoomPagesInfiniteQuery()}
        header={<PushPrompt benefit="Hear about messages and calls when Tuckin is closed." />}
        renderItem={(room) => (
          <RoomRow room={room} now={now} isSelected={room.id === selectedRoomId} onPress={() => openRoom(room.id)} />
        )}
        skeleton={<RowsSkeleton leading="avatar" />}
        emptyState={
          <EmptyState
            illustration="speechBalloon"
            title="No chats yet"
            hint="Message a friend, or start a group and decide on dinner together."
            action={{ label: 'Start a chat', onPress: () => setIsStartingChat(true) }}
          />
        }
      />
      {isStartingChat && <NewChatSheet onOpenRoom={openRoom} onClose={() => setIsStartingChat(false)} />}
    </Screen>
  );
}
