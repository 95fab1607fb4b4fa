import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { CartGate } from './cart_gate';
import { SplitBillForm } from './split_bill_form';

export function SplitBillScreen(): ReactElement {
  return (
    <Screen title="Split bill">
      <CartGate>{(cartVenue) => <SplitBillForm venueId={cartVenue.id} />}</CartGate>
    </Screen>
  );
}
