import { router } from 'expo-router';
import { useOpenRoomMutation, useRequestSupportMutation } from '@/generated/api';
import { useFeedback } from './use_feedback';

interface ChatOpener {
  openDirectChat: (friendId: string) => void;
  openSupportChat: (orderId?: string) => void;
  isOpening: boolean;
}

export function useChatOpener(): ChatOpener {
  const { showError } = useFeedback();
  const [openRoom, roomRequest] = useOpenRoomMutation();
  const [requestSupport, supportRequest] = useRequestSupportMutation();
  return {
    openDirectChat(friendId) {
      openRoom({ body: { memberIds: [friendId] } })
        .unwrap()
        .then(({ id }) => router.navigate(`/chats/${id}`), showError);
    },
    openSupportChat(orderId) {
      requestSupport({ body: { orderId } })
        .unwrap()
        .then(({ roomId }) => router.navigate(`/chats/${roomId}`), showError);
    },
    isOpening: roomRequest.isLoading || supportRequest.isLoading,
  };
}
