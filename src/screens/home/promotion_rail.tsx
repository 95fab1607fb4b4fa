import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Touchable } from '@/components/controls/touchable';
import { Rail } from '@/components/layout/rail';
import { describeDiscount } from '@/components/promotions/promotion_labels';
import { PromotionTile } from '@/components/promotions/promotion_tile';
import { useListPromotionsQuery, type Promotion } from '@/generated/api';
import { useAppDispatch, useAppSelector } from '@/hooks/use_app_store';
import { useFeedback } from '@/hooks/use_feedback';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { playHaptic } from '@/lib/device/haptics';
import type { Position } from '@/lib/device/location';
import { promoCodeChosen } from '@/store/checkout_slice';

export function PromotionRail(position: Position): ReactElement | null {
  const dispatch = useAppDispatch();
  const formatMoney = useMoneyFormatter();
  const { showMessage } = useFeedback();
  const chosenCode = useAppSelector((state) => state.checkout.promoCode);
  const promotions = useListPromotionsQuery(position).data?.items ?? [];
  if (promotions.length === 0) return null;

  function choosePromotion({ code, venueId }: Promotion): void {
    dispatch(promoCodeChosen(code));
    playHaptic('selection');
    showMessage(`${code} will be applied at checkout.`);
    if (venueId) router.push(`/venues/${venueId}`);
  }

  return (
    <Rail>
      {promotions.map((promotion) => (
        <Touchable
          key={promotion.id}
          label={`Use offer: ${promotion.title}, ${describeDiscount(promotion, formatMoney)}`}
          onPress={() => choosePromotion(promotion)}
        >
          <PromotionTile promotion={promotion} isChosen={promotion.code === chosenCode} />
        </Touchable>
      ))}
    </Rail>
  );
}
