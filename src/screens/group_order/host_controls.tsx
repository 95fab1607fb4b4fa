import type { ReactElement } from 'react';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SettingsRow } from '@/components/rows/settings_row';
import { useSetGroupOrderStatusMutation, type GroupOrder } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';

export function HostControls({ groupOrder: { id, status } }: { groupOrder: GroupOrder }): ReactElement {
  const { requestConfirmation, showError } = useFeedback();
  const [setStatus] = useSetGroupOrderStatusMutation();

  async function closeWithConsent(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Close this group order?',
      message: "Nothing is ordered, and it can't be opened again.",
      confirmLabel: 'Close it',
      isDestructive: true,
    });
    if (isConfirmed)
      await setStatus({ id, body: { status: 'closed' } })
        .unwrap()
        .catch(showError);
  }

  return (
    <SettingsGroup>
      {status === 'locked' && (
        <SettingsRow
          icon="lock-open-outline"
          title="Unlock the cart"
          description="Lets everyone change their dishes again"
          onPress={() =>
            setStatus({ id, body: { status: 'open' } })
              .unwrap()
              .catch(showError)
          }
        />
      )}
      <SettingsRow icon="close-circle-outline" title="Close group order" isDestructive onPress={closeWithConsent} />
    </SettingsGroup>
  );
}
