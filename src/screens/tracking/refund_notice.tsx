import type { ReactElement } from 'react';
import { Notice } from '@/components/states/notice';
import type { Refund } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';

const NAME_BY_DESTINATION: Record<Refund['destination'], string> = {
  wallet: 'wallet',
  card: 'card',
  paypal: 'PayPal account',
};

export function RefundNotice({ refund }: { refund: Refund }): ReactElement {
  const amount = useMoneyFormatter()(refund.amount);
  const destination = NAME_BY_DESTINATION[refund.destination];
  if (refund.status === 'pending') {
    return (
      <Notice tone="neutral" icon="time-outline" message={`${amount} is on its way back to your ${destination}`} />
    );
  }
  return <Notice tone="success" icon="arrow-undo" message={`${amount} refunded to your ${destination}`} />;
}
