import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Sheet } from '@/components/overlays/sheet';
import { SettingsGroup } from '@/components/rows/settings_group';
import { ChoiceRow } from '@/components/rows/settings_row';
import { useSelectedAddress } from '@/hooks/use_addresses';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { addressSelected } from '@/store/account_slice';

export function AddressSheet({ onClose }: { onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const addresses = useAppSelector((state) => state.account.addresses);
  const selectedAddress = useSelectedAddress();

  function selectAddress(addressId: string): void {
    dispatch(addressSelected(addressId));
    onClose();
  }

  function openAddressForm(): void {
    onClose();
    router.push('/addresses/new');
  }

  return (
    <Sheet
      title="Deliver to"
      onClose={onClose}
      footer={<Button label="Add an address" icon="add" variant="tonal" onPress={openAddressForm} />}
    >
      <SettingsGroup>
        {addresses?.map(({ id, label, line }) => (
          <ChoiceRow
            key={id}
            icon="location-outline"
            title={label}
            description={line}
            isSelected={id === selectedAddress?.id}
            onPress={() => selectAddress(id)}
          />
        ))}
      </SettingsGroup>
    </Sheet>
  );
}
