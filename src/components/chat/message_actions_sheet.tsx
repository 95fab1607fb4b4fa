import { setStringAsync } from 'expo-clipboard';
import { useState, type ReactElement } from 'react';
import { Sheet } from '@/components/overlays/sheet';
import { ReportSheet } from '@/components/reports/report_sheet';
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
  const [isReporting, setIsReporting] = useState(false);
  const isOwn = message.senderId === useAccount().id;

  function copyText(): void {
    onClose();
    setStringAsync(message.text ?? '').then(() => showMessage('Copied'), showError);
  }

  if (isReporting) return <ReportSheet targetType="message" targetId={message.id} onClose={onClose} />;
  return (
    <Sheet title={isOwn ? 'Your message' : `From ${message.senderName}`} onClose={onClose}>
      <SettingsGroup>
        <InfoRow icon="time-outline" title="Written" value={formatDayAndTime(message.sentAt, now)} />
        {message.text !== null && <SettingsRow icon="copy-outline" title="Copy text" onPress={copyText} />}
        {!isOwn && (
          <SettingsRow icon="flag-outline" title="Report" isDestructive onPress={() => setIsReporting(true)} />
        )}
      </SettingsGroup>
    </Sheet>
  );
}
