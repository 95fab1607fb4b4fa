import { useState, type ReactElement } from 'react';
import { SettingsRow } from '@/components/rows/settings_row';
import { useAppSelector } from '@/hooks/use_app_store';
import { useErrorFormatter } from '@/hooks/use_error_formatter';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { PromoSheet } from './promo_sheet';
import type { Quotation } from './use_quote';

export function PromoRow({ quotation: { cart, quote, promoRefusal } }: { quotation: Quotation }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const formatError = useErrorFormatter();
  const promoCode = useAppSelector((state) => state.checkout.promoCode);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function describePromoCode(): string {
    if (promoCode === null) return 'Pick an offer or enter a code';
    if (promoRefusal) return `${promoCode} isn't applied. ${formatError(promoRefusal)}`;
    return quote?.discount ? `${promoCode} saves you ${formatMoney(quote.discount)}` : promoCode;
  }

  return (
    <>
      <SettingsRow
        icon={promoRefusal ? 'alert-circle-outline' : 'pricetag-outline'}
        title="Promo code"
        description={describePromoCode()}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <PromoSheet cart={cart} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
