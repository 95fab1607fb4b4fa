import Constants from 'expo-constants';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { SettingsGroup } from '@/components/rows/settings_group';
import { InfoRow, SettingsRow } from '@/components/rows/settings_row';
import { useAppDispatch } from '@/hooks/use_app_store';
import { useFeedback } from '@/hooks/use_feedback';
import { useLegalLinks } from '@/hooks/use_legal_links';
import { signOut } from '@/services/session_service';
import { AppearanceSettings } from './appearance_settings';

export function SettingsScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const legalLinks = useLegalLinks();
  const { requestConfirmation } = useFeedback();

  async function signOutWithConsent(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Sign out?',
      message: 'Your cart and drafts will be removed from this device.',
      confirmLabel: 'Yes, sign out',
      isDestructive: true,
    });
    if (isConfirmed) await dispatch(signOut());
  }

  return (
    <Screen title="Settings">
      <ScrollContent>
        <AppearanceSettings />
        <SettingsGroup title="Privacy">
          <SettingsRow icon="ban-outline" title="Blocked people" onPress={() => router.push('/settings/blocked')} />
        </SettingsGroup>
        <SettingsGroup title="About">
          {legalLinks.map((link) => (
            <SettingsRow key={link.title} {...link} />
          ))}
          <InfoRow icon="information-circle-outline" title="Version" value={Constants.expoConfig?.version} />
        </SettingsGroup>
        <SettingsGroup>
          <SettingsRow icon="log-out-outline" title="Sign out" isDestructive onPress={signOutWithConsent} />
          <SettingsRow
            icon="trash-outline"
            title="Delete account"
            isDestructive
            onPress={() => router.push('/delete-account')}
          />
        </SettingsGroup>
      </ScrollContent>
    </Screen>
  );
}
