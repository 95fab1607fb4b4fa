import type { ReactElement, ReactNode } from 'react';
import { Button } from '@/components/controls/button';
import { ScrollContent } from '@/components/layout/scroll_content';
import { TwoPanes } from '@/components/layout/two_panes';
import { PaymentGroup } from '@/components/payments/payment_group';
import { SettingsGroup } from '@/components/rows/settings_group';
import { Notice } from '@/components/states/notice';
import { useErrorFormatter } from '@/hooks/use_error_formatter';
import { useLayout } from '@/hooks/use_layout';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { FulfilmentGroup } from './fulfilment_group';
import { OrderNotes } from './order_notes';
import { PromoRow } from './promo_row';
import { QuoteSummary } from './quote_summary';
import { getAmountDue, useCheckout } from './use_checkout';
import type { CheckoutSource } from './use_checkout_source';

interface CheckoutFormProps {
  source: CheckoutSource;
  /** The settings row that decides who pays. */
  splitRow: ReactElement;
  /** The lines that are being ordered. */
  children: ReactNode;
}

export function CheckoutForm({ source, splitRow, children }: CheckoutFormProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const formatError = useErrorFormatter();
  const { isDesktop } = useLayout();
  const checkout = useCheckout(source);
  const { quote, refusal } = checkout;

  const amountDue = quote && getAmountDue(quote);
  const isSplit = source.contents.split !== undefined;
  const wording =
    isSplit && amountDue === 0
      ? { label: 'Ask friends to pay' }
      : {
          label: isSplit ? 'Pay your share' : 'Place order',
          detail: amountDue === undefined ? undefined : formatMoney(amountDue),
        };

  const action = (
    <>
      {refusal && <Notice tone="error" message={formatError(refusal)} />}
      <Button
        {...wording}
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
            {children}
            <FulfilmentGroup source={source} />
            <OrderNotes source={source} />
          </>
        }
        end={
          <>
            <PaymentGroup
              choice={checkout}
              walletAmount={source.details.walletAmount}
              onWalletAmountChange={(walletAmount) => source.changeDetails({ walletAmount })}
            />
            <SettingsGroup>
              <PromoRow quotation={checkout} />
              {splitRow}
            </SettingsGroup>
            <QuoteSummary checkout={checkout} />
            {isDesktop && action}
          </>
        }
      />
    </ScrollContent>
  );
}
