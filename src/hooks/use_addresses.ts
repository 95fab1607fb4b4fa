import type { Address } from '@/generated/api';
import { useAppSelector } from './use_app_store';

/** The address that Home, Search and Checkout use: the one last chosen, or else the first. */
export function useSelectedAddress(): Address | undefined {
  return useAppSelector(
    ({ account }) => account.addresses?.find(({ id }) => id === account.selectedAddressId) ?? account.addresses?.[0],
  );
}
