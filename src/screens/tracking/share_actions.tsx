import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';

import { AdaptiveRow } from '@/components/layout/adaptive_row';
import { PayShareButton } from '@/components/splits/pay_share_button';
import type { Order, SplitShare } from '@/generated/api';
import { useFeedback } from '@/hooks/use_feedback';
import { useDeclineShareMutation } from '@/repositories/split_repository';

export function ShareActions({ order, share }: { order: Order; share: SplitShare }): ReactElement {
  const { requestConfirmation, showError } = useFeedback();
  const [declineShare, { isLoading: isDeclining }] = useDeclineShareMutation();

  async function declineWithConsent(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Decline your share?',
      message: 'This cancels the order for everyone, and refunds those who have paid.',
      confirmLabel: 'Yes, decline',
      isDestructive: true,
    });
    if (isConfirmed) await declineShare({ id: order.id }).unwrap().catch(showError);
  }

  return (
    <AdaptiveRow
      leading={<Button label="Decline" variant="neutral" isBusy={isDeclining} onPress={declineWithConsent} />}
    >
      <PayShareButton order={order} share={share} />
    </AdaptiveRow>
  );
}
