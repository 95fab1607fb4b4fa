import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { CartLines } from '@/components/cart/cart_lines';
import { Button } from '@/components/controls/button';
import { ScrollContent } from '@/components/layout/scroll_content';
import { TwoPanes } from '@/components/layout/two_panes';
import { SettingsRow } from '@/components/rows/settings_row';
import { Notice } from '@/components/states/notice';
import { useErrorFormatter } from '@/hooks/use_error_formatter';
import { useLayout } from '@/hooks/use_layout';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import type { CartVenue } from '@/store/cart_slice';
import { FulfilmentGroup } from './fulfilment_group';
import { OrderNotes } from './order_notes';
import { PaymentGroup } from './payment_group';
import { QuoteSummary } from './quote_summary';
import { useCheckout } from './use_checkout';

export function CheckoutForm({ cartVenue }: { cartVenue: CartVenue }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const formatError = useErrorFormatter();
  const { isDesktop } = useLayout();
  const checkout = useCheckout(cartVenue.id);
  const { quote, refusal } = checkout;

  const action = (
    <>
      {refusal && <Notice tone="error" message={formatError(refusal)} />}
      <Button
        label="Place order"
        detail={quote && formatMoney(quote.total)}
        isDisabled={refusal !== undefined}
        isBusy={checkout.isPlacing || checkout.isQuoting}
        onPress={checkout.submitOrder}
      />
    </>
  );

  return (
    <ScrollContent isFullWidth={isDesktop} footer={!isDesktop && action}>
      <TwoPanes
        start={
          <>
            <CartLines title={cartVenue.name}>
              <SettingsRow
                icon="add-circle-outline"
                title="Add more items"
                onPress={() => router.dismissTo(`/venues/${cartVenue.id}`)}
              />
            </CartLines>
            <FulfilmentGroup venueId={cartVenue.id} />
            <OrderNotes />
          </>
        }
        end={
          <>
            <PaymentGroup checkout={checkout} />
            <QuoteSummary checkout={checkout} />
            {isDesktop && action}
          </>
        }
      />
    </ScrollContent>
  );
}
