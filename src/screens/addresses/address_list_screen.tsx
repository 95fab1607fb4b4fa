import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { NoAddressState } from '@/components/addresses/address_gate';
import { Button } from '@/components/controls/button';
import { RoundButton } from '@/components/controls/round_button';
import { Screen } from '@/components/layout/screen';
import { ItemList } from '@/components/lists/item_list';
import { ListRow } from '@/components/rows/list_row';
import { StatusLine } from '@/components/rows/status_line';
import { IconBadge } from '@/components/visuals/icon_badge';
import { useDeleteAddressMutation, useListAddressesQuery, type Address } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { useSelectedAddress } from '@/hooks/use_addresses';
import { joinFacts } from '@/utils/text';

function AddressTile({ address }: { address: Address }): ReactElement {
  const { requestConfirmation, showError } = useFeedback();
  const [deleteAddress] = useDeleteAddressMutation();
  const isSelected = useSelectedAddress()?.id === address.id;

  async function removeAddress(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${address.label}?`,
      message: "Orders you've already placed will still go there.",
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await deleteAddress({ id: address.id }).unwrap().catch(showError);
  }

  return (
    <ListRow
      variant="tile"
      leading={<IconBadge icon="location" />}
      title={address.label}
      subtitle={joinFacts(address.line, address.isApproximate && 'Approximate location')}
      trailing={
        <RoundButton
          icon="trash-outline"
          label={`Remove ${address.label}`}
          variant="plain"
          size={36}
          onPress={removeAddress}
        />
      }
      onPress={() => router.push(`/addresses/${address.id}`)}
    >
      {isSelected && <StatusLine label="Delivering here" color="success" />}
    </ListRow>
  );
}

export function AddressListScreen(): ReactElement {
  const query = useListAddressesQuery();
  const addresses = query.currentData?.items;
  const addButton = (
    <Button label="Add an address" icon="add" variant="tonal" onPress={() => router.push('/addresses/new')} />
  );
  return (
    <Screen title="Addresses">
      <ItemList
        query={query}
        items={addresses}
        footer={addresses?.length ? addButton : null}
        renderItem={(address) => <AddressTile address={address} />}
        emptyState={<NoAddressState />}
      />
    </Screen>
  );
}
