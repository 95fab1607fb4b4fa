import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SettingsRow } from '@/components/rows/settings_row';

export function AccountLinks(): ReactElement {
  return (
    <SettingsGroup>
      <SettingsRow icon="receipt-outline" title="Orders" onPress={() => router.push('/orders')} />
      <SettingsRow icon="location-outline" title="Addresses" onPress={() => router.push('/addresses')} />
    </SettingsGroup>
  );
}
