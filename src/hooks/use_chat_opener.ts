import { router } from 'expo-router';
import { useOpenRoomMutation, useRequestSupportMutation, type UserSummary } from '@/generated/api';
import { callRequested } from '@/store/call_slice';
import { useAppDispatch } from './use_app_store';
import { useFeedback } from './use_feedback';

interface ChatOpener {
  openDirectChat: (friendId: string) => void;
  callFriend: (friend: UserSummary) => void;
  openSupportChat: (orderId?: string) => void;
  isOpening: boolean;
}

export function useChatOpener(): ChatOpener {
  const dispatch = useAppDispatch();
  const { showError } = useFeedback();
  const [openRoom, roomRequest] = useOpenRoomMutation();
  const [requestSupport, supportRequest] = useRequestSupportMutation();
  return {
    openDirectChat(friendId) {
      openRoom({ body: { memberIds: [friendId] } })
        .unwrap()
        .then(({ id }) => router.navigate(`/chats/${id}`), showError);
    },
    callFriend(friend) {
      openRoom({ body: { memberIds: [friend.id] } })
        .unwrap()
        .then(({ id }) => dispatch(callRequested({ roomId: id, peer: friend })), showError);
    },
    openSupportChat(orderId) {
      requestSupport({ body: { orderId } })
        .unwrap()
        .then(({ roomId }) => router.navigate(`/chats/${roomId}`), showError);
    },
    isOpening: roomRequest.isLoading || supportRequest.isLoading,
  };
}
