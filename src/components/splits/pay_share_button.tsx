import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import type { Order, SplitShare } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { SharePaymentSheet } from './share_payment_sheet';

export function PayShareButton({ order, share }: { order: Order; share: SplitShare }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button label="Pay your share" detail={formatMoney(share.amount)} onPress={() => setIsSheetOpen(true)} />
      {isSheetOpen && <SharePaymentSheet order={order} share={share} onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
