import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { EmptyState } from '@/components/states/empty_state';
import { QueryView } from '@/components/states/query_view';
import { useListAddressesQuery, type Address } from '@/generated/api';
import { useSelectedAddress } from '@/hooks/use_addresses';

export function NoAddressState(): ReactElement {
  return (
    <EmptyState
      illustration="house"
      title="Where should we deliver?"
      hint="Add an address to see the restaurants and shops near you."
      action={{ label: 'Add an address', onPress: () => router.push('/addresses/new') }}
    />
  );
}

function AddressPrompt(): ReactElement {
  return <QueryView query={useListAddressesQuery()}>{() => <NoAddressState />}</QueryView>;
}

/** Renders `children` with the selected address, or asks for one. */
export function AddressGate({ children }: { children: (address: Address) => ReactNode }): ReactNode {
  const address = useSelectedAddress();
  return address ? children(address) : <AddressPrompt />;
}
