import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/controls/button';
import { ScreenFrame } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Column } from '@/components/layout/stacks';
import { Notice } from '@/components/states/notice';
import { QueryView } from '@/components/states/query_view';
import { Skeleton, SkeletonBlock } from '@/components/states/skeleton';
import { AppText } from '@/components/visuals/app_text';
import { InvitationPoster } from '@/components/wallet/invitation_poster';
import { DIALOG_WIDTH } from '@/constants/layout';
import { useGetConfigQuery } from '@/generated/api';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { useErrorFormatter } from '@/hooks/use_error_formatter';
import { useFeedback } from '@/hooks/use_feedback';
import { useCreateReferralMutation } from '@/repositories/wallet_repository';
import { invitationAccepted } from '@/store/invitation_slice';
import { FoodCollage } from './food_collage';

const COLLAGE_SIZE = 240;

/** Where an invitation link leads, with or without an account. */
export function InvitationScreen(): ReactElement {
  const { referralCode } = useLocalSearchParams<{ referralCode: string }>();
  const dispatch = useAppDispatch();
  const formatError = useErrorFormatter();
  const { showMessage } = useFeedback();
  const user = useAppSelector((state) => state.account.user);
  const configQuery = useGetConfigQuery();
  const [createReferral, { isLoading, error }] = useCreateReferralMutation();

  function openApp(): void {
    if (!user) router.dismissTo('/sign-in');
    else router.dismissTo(user.isOnboarded ? '/' : '/onboarding');
  }

  async function acceptInvitation(): Promise<void> {
    if (user?.isOnboarded) {
      if ((await createReferral({ body: { referralCode } })).error) return;
      showMessage('Code added. Your reward arrives with your first order.');
    } else {
      dispatch(invitationAccepted(referralCode));
    }
    openApp();
  }

  const actions = (
    <Column gap="sm">
      {error !== undefined && <Notice tone="error" message={formatError(error)} />}
      <Button label="Accept invitation" isBusy={isLoading} onPress={acceptInvitation} />
      <Button label="Continue without it" variant="text" onPress={openApp} />
    </Column>
  );
  return (
    <ScreenFrame>
      <ScrollContent>
        <Column gap="xl" justify="center" style={styles.content}>
          <Column gap="lg" align="center">
            <FoodCollage size={COLLAGE_SIZE} />
            <AppText variant="name" role="heading" align="center">
              A friend saved you a seat
            </AppText>
          </Column>
          <QueryView
            query={configQuery}
            skeleton={
              <Skeleton>
                <SkeletonBlock height={160} radius="banner" />
              </Skeleton>
            }
          >
            {({ referralReward }) => (
              <InvitationPoster referralCode={referralCode.toUpperCase()} reward={referralReward} />
            )}
          </QueryView>
          {actions}
        </Column>
      </ScrollContent>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, width: '100%', maxWidth: DIALOG_WIDTH, alignSelf: 'center' },
});
