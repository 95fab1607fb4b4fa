import type { ReactElement } from 'react';
import { Conversation, ConversationSkeleton } from '@/components/chat/conversation';
import { ScreenFrame } from '@/components/layout/screen';
import { QueryView } from '@/components/states/query_view';
import { useGetRoomQuery } from '@/generated/api';
import { toAppError } from '@/lib/errors/app_error';
import { RoomHeader } from './room_header';

const CHAT_GREETING = { emptyTitle: 'Say hello', emptyHint: 'Send a message, a photo, or a place you want to try.' };
const SUPPORT_GREETING = {
  emptyTitle: 'How can we help?',
  emptyHint: 'Tell us what happened, and add a photo if it helps. A person will reply here.',
};

export function RoomView({ roomId }: { roomId: string }): ReactElement {
  const query = useGetRoomQuery({ id: roomId });
  const isClosedToUser = toAppError(query.error).code === 'not_found';
  return (
    <ScreenFrame header={<RoomHeader room={isClosedToUser ? undefined : query.currentData} />}>
      <QueryView query={query} skeleton={<ConversationSkeleton />}>
        {(room) => (
          <Conversation key={room.id} room={room} {...(room.kind === 'support' ? SUPPORT_GREETING : CHAT_GREETING)} />
        )}
      </QueryView>
    </ScreenFrame>
  );
}
