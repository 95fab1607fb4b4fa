import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/controls/button';
import { FormField } from '@/components/forms/form_field';
import { Sheet } from '@/components/overlays/sheet';
import { describeDiscount, describeTerms } from '@/components/promotions/promotion_labels';
import { SettingsGroup } from '@/components/rows/settings_group';
import { ChoiceRow } from '@/components/rows/settings_row';
import { api, useListPromotionsQuery } from '@/generated/api';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { useFormSubmit } from '@/hooks/use_form_submit';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { promoCodeChosen } from '@/store/checkout_slice';
import { joinFacts } from '@/utils/text';
import { findPromoRefusal, type Quotation } from './use_quote';

export function PromoSheet({ cart, onClose }: { cart: Quotation['cart']; onClose: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const formatMoney = useMoneyFormatter();
  const chosenCode = useAppSelector((state) => state.checkout.promoCode);
  const [requestQuote] = api.useLazyQuoteOrderQuery();
  const promotions = useListPromotionsQuery({}).data?.items ?? [];
  const offers = promotions.filter(({ venueId }) => venueId === null || venueId === cart.venueId);

  function chooseCode(promoCode: string | null): void {
    dispatch(promoCodeChosen(promoCode));
    onClose();
  }

  const form = useForm({ defaultValues: { promoCode: '' } });
  const submitForm = useFormSubmit(form, async (values) => {
    const promoCode = values.promoCode.trim().toUpperCase();
    const refusal = findPromoRefusal((await requestQuote({ body: { ...cart, promoCode } })).error);
    if (refusal) throw refusal;
    chooseCode(promoCode);
  });

  const footer = (
    <>
      <Button label="Apply code" isBusy={form.formState.isSubmitting} onPress={submitForm} />
      {chosenCode !== null && <Button label={`Remove ${chosenCode}`} variant="text" onPress={() => chooseCode(null)} />}
    </>
  );
  return (
    <Sheet title="Promo code" footer={footer} onClose={onClose}>
      {offers.length > 0 && (
        <SettingsGroup title="Offers for you">
          {offers.map((offer) => (
            <ChoiceRow
              key={offer.id}
              title={joinFacts(describeDiscount(offer, formatMoney), offer.title)}
              description={joinFacts(offer.code, describeTerms(offer, formatMoney))}
              isSelected={offer.code === chosenCode}
              onPress={() => chooseCode(offer.code)}
            />
          ))}
        </SettingsGroup>
      )}
      <FormField
        control={form.control}
        name="promoCode"
        label="Enter a code"
        autoCapitalize="characters"
        autoCorrect={false}
        rules={{ validate: (text) => text.trim() !== '' }}
        invalidMessage="Type the code as you received it."
        onSubmitEditing={submitForm}
      />
    </Sheet>
  );
}
