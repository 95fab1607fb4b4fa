import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { TextField } from '@/components/forms/text_field';
import { Sheet } from '@/components/overlays/sheet';
import { SettingsGroup } from '@/components/rows/settings_group';
import { SettingsRow } from '@/components/rows/settings_row';
import type { IconName } from '@/components/visuals/icon';
import type { SignInButtonProps } from '@/lib/app_dependencies';

const TEST_ACCOUNTS: { name: string; title: string; description: string; icon: IconName }[] = [
  { name: 'customer', title: 'Customer', description: 'Maya Okafor', icon: 'person-outline' },
  { name: 'friend', title: 'Friend', description: 'Theo Lindqvist', icon: 'people-outline' },
  { name: 'staff', title: 'Staff', description: 'Rosa Marchetti', icon: 'storefront-outline' },
  { name: 'courier', title: 'Courier', description: 'Kofi Mensah', icon: 'bicycle-outline' },
  { name: 'agent', title: 'Agent', description: 'Ines Duarte', icon: 'headset-outline' },
  { name: 'admin', title: 'Admin', description: 'Sam Whitlock', icon: 'shield-checkmark-outline' },
];

/** Takes the place of Google's button. The dev server accepts its `dev:<name>` ID tokens. */
export function TestAccountPicker({ isBusy, onIdToken }: SignInButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [newAccountName, setNewAccountName] = useState('');

  function chooseAccount(name: string): void {
    setIsOpen(false);
    onIdToken(`dev:${name.trim()}`);
  }

  return (
    <>
      <Button label="Continue with Google" icon="logo-google" isBusy={isBusy} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title="Choose a test account"
          onClose={() => setIsOpen(false)}
          footer={
            <Button label="Sign in" isDisabled={!newAccountName.trim()} onPress={() => chooseAccount(newAccountName)} />
          }
        >
          <SettingsGroup>
            {TEST_ACCOUNTS.map(({ name, ...row }) => (
              <SettingsRow key={name} {...row} onPress={() => chooseAccount(name)} />
            ))}
          </SettingsGroup>
          <TextField
            label="Or a new account"
            placeholder="Any name"
            value={newAccountName}
            onChangeText={setNewAccountName}
            onSubmitEditing={() => chooseAccount(newAccountName)}
          />
        </Sheet>
      )}
    </>
  );
}
