import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SettingsRow } from '@/components/rows/settings_row';
import { useChatOpener } from '@/hooks/use_chat_opener';

export function AccountLinks(): ReactElement {
  const { openSupportChat } = useChatOpener();
  return (
    <SettingsGroup>
      <SettingsRow icon="receipt-outline" title="Orders" onPress={() => router.push('/orders')} />
      <SettingsRow icon="location-outline" title="Addresses" onPress={() => router.push('/addresses')} />
      <SettingsRow icon="headset-outline" title="Support" onPress={openSupportChat} />
    </SettingsGroup>
  );
}
