import { router } from 'expo-router';
import { useCreateGroupOrderMutation, type CreateGroupOrderApiArg } from '@/generated/api';
import { useFeedback } from './use_feedback';

interface GroupOrderStarter {
  /** Posts the card in the room, and opens the menu for the host's own dishes. */
  startGroupOrder: (body: CreateGroupOrderApiArg['body']) => Promise<void>;
  isStarting: boolean;
}

export function useGroupOrderStarter(onStarted: () => void): GroupOrderStarter {
  const { showError } = useFeedback();
  const [createGroupOrder, { isLoading: isStarting }] = useCreateGroupOrderMutation();
  return {
    isStarting,
    async startGroupOrder(body) {
      if (isStarting) return;
      const { data: groupOrder, error } = await createGroupOrder({ body });
      if (!groupOrder) return showError(error);
      onStarted();
      router.navigate(`/chats/${body.roomId}`);
      router.push(`/group-orders/${groupOrder.id}/menu`);
    },
  };
}
