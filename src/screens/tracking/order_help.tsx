import type { ReactElement } from 'react';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SettingsRow } from '@/components/rows/settings_row';
import { useCancelOrderMutation, type Order } from '@/generated/api';
import { useChatOpener } from '@/hooks/use_chat_opener';
import { useFeedback } from '@/hooks/use_feedback';

export function OrderHelp({ order }: { order: Order }): ReactElement {
  const { requestConfirmation, showError } = useFeedback();
  const { openSupportChat } = useChatOpener();
  const [cancelOrder, { isLoading: isCancelling }] = useCancelOrderMutation();

  async function cancelWithConsent(): Promise<void> {
    if (isCancelling) return;
    const isConfirmed = await requestConfirmation({
      title: 'Cancel this order?',
      message: "Anything you've paid goes back the way it came.",
      confirmLabel: 'Yes, cancel it',
      cancelLabel: 'Keep order',
      isDestructive: true,
    });
    if (isConfirmed) await cancelOrder({ id: order.id, body: {} }).unwrap().catch(showError);
  }

  return (
    <SettingsGroup>
      <SettingsRow icon="headset-outline" title="Chat with support" onPress={() => openSupportChat(order.id)} />
      {order.nextStatuses.includes('cancelled') && (
        <SettingsRow
          icon="close-circle-outline"
          title={isCancelling ? 'Cancelling…' : 'Cancel order'}
          isDestructive
          onPress={cancelWithConsent}
        />
      )}
    </SettingsGroup>
  );
}
