import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { SignInControls } from '@/components/auth/sign_in_controls';
import { Button } from '@/components/controls/button';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { PersonRow } from '@/components/people/person_row';
import { SettingsGroup } from '@/components/rows/settings_group';
import { InfoRow } from '@/components/rows/settings_row';
import { Notice } from '@/components/states/notice';
import { useGetWalletQuery, type User } from '@/generated/api';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { useErrorFormatter } from '@/hooks/use_error_formatter';
import { useFeedback } from '@/hooks/use_feedback';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { deleteAccount } from '@/services/session_service';

function DeletionButton({ user }: { user: User }): ReactElement {
  const dispatch = useAppDispatch();
  const formatError = useErrorFormatter();
  const { requestConfirmation, showMessage } = useFeedback();
  const [isDeleting, setIsDeleting] = useState(false);
  const [error, setError] = useState<unknown>();

  async function deleteWithConsent(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Delete @${user.username}?`,
      message: "This happens at once and can't be undone.",
      confirmLabel: 'Delete for good',
      cancelLabel: 'Keep account',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    setIsDeleting(true);
    try {
      await dispatch(deleteAccount());
      showMessage('Your account has been deleted.');
      router.dismissTo('/sign-in');
    } catch (failure) {
      setError(failure);
      setIsDeleting(false);
    }
  }

  return (
    <>
      {error !== undefined && <Notice tone="error" message={formatError(error)} />}
      <Button label="Delete my account" variant="danger" isBusy={isDeleting} onPress={deleteWithConsent} />
    </>
  );
}

function WalletWarning(): ReactElement | null {
  const formatMoney = useMoneyFormatter();
  const balance = useGetWalletQuery().data?.balance ?? 0;
  return balance > 0 ? (
    <Notice icon="wallet" message={`You'll lose the ${formatMoney(balance)} in your wallet.`} />
  ) : null;
}

/** Also opens while signed out, so that a store listing can link to it. */
export function DeleteAccountScreen(): ReactElement {
  const user = useAppSelector((state) => state.account.user);
  return (
    <Screen title="Delete account">
      <ScrollContent footer={user && <DeletionButton user={user} />}>
        {user ? (
          <PersonRow person={user} />
        ) : (
          <Notice message="Sign in to the Tuckin account that you want to delete." />
        )}
        <SettingsGroup title="What happens">
          <InfoRow
            icon="trash-outline"
            title="Erased at once"
            description="Your profile, phone number, addresses, friends, posts, messages, photos and student card."
          />
          <InfoRow
            icon="calendar-outline"
            title="Cancelled"
            description="Tables you have booked, and group orders you are hosting."
          />
          <InfoRow
            icon="receipt-outline"
            title="Kept without your name"
            description="Past orders and payments, which restaurants and shops need for their accounts."
          />
        </SettingsGroup>
        {user ? <WalletWarning /> : <SignInControls />}
      </ScrollContent>
    </Screen>
  );
}
