import { useState, type ReactElement } from 'react';
import { RoundButton } from '@/components/controls/round_button';
import { Sheet } from '@/components/overlays/sheet';
import { ReportSheet } from '@/components/reports/report_sheet';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SettingsRow } from '@/components/rows/settings_row';
import { useBlockUserMutation, useRemoveFriendMutation, type Profile } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { goBack } from '@/lib/navigation';
import { getFirstName } from '@/utils/text';

/** The header button of another user's profile, with its sheet: remove the friend, block, report. */
export function ProfileOptions({ profile }: { profile: Profile }): ReactElement {
  const { requestConfirmation, showMessage, showError } = useFeedback();
  const [removeFriend] = useRemoveFriendMutation();
  const [blockUser] = useBlockUserMutation();
  const [openSheet, setOpenSheet] = useState<'options' | 'report' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  const firstName = getFirstName(profile.name);

  async function removeWithConsent(): Promise<void> {
    closeSheet();
    const isConfirmed = await requestConfirmation({
      title: `Remove ${firstName} as a friend?`,
      message: "You'll no longer see each other's stories, chat or call. They won't be notified.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await removeFriend({ userId: profile.id }).unwrap();
  }

  async function blockWithConsent(): Promise<void> {
    closeSheet();
    const isConfirmed = await requestConfirmation({
      title: `Block ${firstName}?`,
      message: "You won't see each other anywhere on Tuckin. They won't be notified, and you can undo it in Settings.",
      confirmLabel: 'Yes, block',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await blockUser({ userId: profile.id }).unwrap();
    showMessage(`${firstName} is blocked`);
    goBack();
  }

  return (
    <>
      <RoundButton icon="ellipsis-horizontal" label="More options" onPress={() => setOpenSheet('options')} />
      {openSheet === 'options' && (
        <Sheet title={profile.name} onClose={closeSheet}>
          <SettingsGroup>
            {profile.relationship === 'friend' && (
              <SettingsRow
                icon="person-remove-outline"
                title="Remove friend"
                isDestructive
                onPress={() => removeWithConsent().catch(showError)}
              />
            )}
            <SettingsRow
              icon="ban-outline"
              title="Block"
              isDestructive
              onPress={() => blockWithConsent().catch(showError)}
            />
            <SettingsRow icon="flag-outline" title="Report" onPress={() => setOpenSheet('report')} />
          </SettingsGroup>
        </Sheet>
      )}
      {openSheet === 'report' && <ReportSheet targetType="user" targetId={profile.id} onClose={closeSheet} />}
    </>
  );
}
