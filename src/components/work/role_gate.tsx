import { router, Stack } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { EmptyState } from '@/components/states/empty_state';
import type { Role } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useStackOptions } from '@/hooks/use_stack_options';

/** The layout of a work mode: its screens open only for an account with one of `roles`. */
export function RoleGate({ roles }: { roles: Role[] }): ReactElement {
  const account = useAccount();
  const stackOptions = useStackOptions();
  if (roles.some((role) => account.roles.includes(role))) return <Stack screenOptions={stackOptions} />;
  return (
    <Screen title="Team only">
      <EmptyState
        illustration="locked"
        title="This area isn't open to your account"
        hint="If you work here, ask an admin to give you access."
        action={{ label: 'Go to Home', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
