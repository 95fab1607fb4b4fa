import { Stack } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { FeedbackProvider } from '@/components/shell/feedback_provider';
import { useAppSelector } from '@/hooks/use_app_store';
import { useStackOptions } from '@/hooks/use_stack_options';

export function RootLayout(): ReactElement {
  const stackOptions = useStackOptions();
  const user = useAppSelector((state) => state.account.user);
  useEffect(() => hideSplashScreen(), []);

  return (
    <FeedbackProvider>
      <Stack screenOptions={stackOptions}>
        <Stack.Protected guard={user?.isOnboarded === true}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={user?.isOnboarded === false}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
        <Stack.Protected guard={user === null}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </FeedbackProvider>
  );
}
