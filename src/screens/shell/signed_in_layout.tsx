import { Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, Row } from '@/components/layout/stacks';
import { Sidebar } from '@/components/shell/sidebar';
import { RewardCelebration } from '@/components/wallet/reward_celebration';
import { useGetAccountQuery, useGetConfigQuery, useListAddressesQuery } from '@/generated/api';
import { useAppSelector } from '@/hooks/use_app_store';
import { useLayout } from '@/hooks/use_layout';
import { useStackOptions } from '@/hooks/use_stack_options';
import { PaymentResumer } from './payment_resumer';
import { CallOverlay } from '@/screens/call/call_overlay';
import { PushHandler } from './push_handler';

/** Keeps the queries subscribed whose results the account slice stores. */
function AccountSync(): null {
  useGetAccountQuery();
  useGetConfigQuery();
  useListAddressesQuery();
  return null;
}

export function SignedInLayout(): ReactElement | null {
  const stackOptions = useStackOptions();
  const { isTablet } = useLayout();
  const insets = useSafeAreaInsets();
  const isSignedIn = useAppSelector((state) => state.account.user !== null);
  // Everything below needs an account, so it unmounts in the same render as the sign-out, sheets included.
  if (!isSignedIn) return null;

  return (
    <Portal.Host>
      <AccountSync />
      <PaymentResumer />
      <Row gap="none" align="stretch" isFlexible style={{ paddingLeft: insets.left, paddingRight: insets.right }}>
        {isTablet && <Sidebar />}
        <Column role="main" isFlexible>
          <Stack screenOptions={stackOptions} />
          <RewardCelebration />
        </Column>
      </Row>
      <PushHandler />
      <CallOverlay />
    </Portal.Host>
  );
}
