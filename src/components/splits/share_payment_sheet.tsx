import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { Sheet } from '@/components/overlays/sheet';
import { PaymentGroup } from '@/components/payments/payment_group';
import type { Order, SplitShare } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useAppDispatch } from '@/hooks/use_app_store';
import { useFeedback } from '@/hooks/use_feedback';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { usePaymentMethod } from '@/hooks/use_payment_method';
import { playHaptic } from '@/lib/device/haptics';
import { payOwnShare, requestApproval } from '@/services/checkout_service';
import { ShareBreakdown } from './share_breakdown';

interface SharePaymentSheetProps {
  order: Order;
  share: SplitShare;
  onClose: () => void;
}

export function SharePaymentSheet({ order, share, onClose }: SharePaymentSheetProps): ReactElement {
  const dispatch = useAppDispatch();
  const formatMoney = useMoneyFormatter();
  const { showError } = useFeedback();
  const { walletBalance } = useAccount();
  const isCoveredByWallet = walletBalance >= share.amount;
  const choice = usePaymentMethod(true, isCoveredByWallet ? 'wallet' : undefined);
  const [walletAmount, setWalletAmount] = useState(0);
  const [isPaying, setIsPaying] = useState(false);
  const { paymentMethod } = choice;
  const isWalletShort = paymentMethod === 'wallet' && !isCoveredByWallet && !isPaying;

  async function submitPayment(): Promise<void> {
    setIsPaying(true);
    try {
      const { payment } = await dispatch(payOwnShare(order.id, { paymentMethod, walletAmount }));
      onClose();
      if (payment.status === 'paid') playHaptic('success');
      else router.push(`/payments/${payment.id}`);
      await dispatch(requestApproval(payment));
    } catch (error) {
      showError(error);
      setIsPaying(false);
    }
  }

  const payButton = (
    <Button
      label={isWalletShort ? 'Not enough in your wallet' : 'Pay now'}
      detail={formatMoney(share.amount)}
      isDisabled={isWalletShort}
      isBusy={isPaying}
      onPress={submitPayment}
    />
  );
  return (
    <Sheet title={`Your share at ${order.venue.name}`} footer={payButton} onClose={onClose}>
      <ShareBreakdown order={order} share={share} />
      <PaymentGroup choice={choice} walletAmount={walletAmount} onWalletAmountChange={setWalletAmount} />
    </Sheet>
  );
}
