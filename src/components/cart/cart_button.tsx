import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { FLOATING_SHADOW } from '@/constants/layout';
import { useAppSelector } from '@/hooks/use_app_store';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { selectCartItemCount, selectCartSubtotal } from '@/store/cart_slice';
import { formatCount } from '@/utils/text';

/** Opens Checkout. It shows only while the cart has something in it. */
export function CartButton(): ReactElement | null {
  const formatMoney = useMoneyFormatter();
  const itemCount = useAppSelector(selectCartItemCount);
  const subtotal = useAppSelector(selectCartSubtotal);
  if (itemCount === 0) return null;
  return (
    <Button
      icon="bag-handle"
      label={`View cart · ${formatCount(itemCount, 'item')}`}
      detail={formatMoney(subtotal)}
      style={{ boxShadow: FLOATING_SHADOW }}
      onPress={() => router.navigate('/checkout')}
    />
  );
}
