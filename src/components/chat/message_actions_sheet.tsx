import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Sheet } from '@/components/overlays/sheet';
import { SettingsGroup } from '@/components/rows/settings_group';
import { InfoRow, SettingsRow } from '@/components/rows/settings_row';
import type { Message } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useFeedback } from '@/hooks/use_feedback';
import { useNow } from '@/hooks/use_now';
import { formatDayAndTime } from '@/lib/format/date_format';

export function MessageActionsSheet({ message, onClose }: { message: Message; onClose: () => void }): ReactElement {
  const { showMessage, showError } = useFeedback();
  const now = useNow();
  const isOwn = message.senderId === useAccount().id;

  function copyText(): void {
    onClose();
    setStringAsync(message.text ?? '').then(() => showMessage('Copied'), showError);
  }

  return (
    <Sheet title={isOwn ? 'Your message' : `From ${message.senderName}`} onClose={onClose}>
      <SettingsGroup>
        <InfoRow icon="time-outline" title="Written" value={formatDayAndTime(message.sentAt, now)} />
        {message.text !== null && <SettingsRow icon="copy-outline" title="Copy text" onPress={copyText} />}
      </SettingsGroup>
    </Sheet>
  );
}
