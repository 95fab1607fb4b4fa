import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button } from '@/components/controls/button';
import { PayShareButton } from '@/components/splits/pay_share_button';
import { useGetOrderQuery, useSetGroupOrderStatusMutation, type GroupOrder } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useFeedback } from '@/hooks/use_feedback';
import { useOwnMember } from '@/hooks/use_group_cart';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { findRequestedShare } from '@/utils/shares';
import { getFirstName } from '@/utils/text';

function CheckOutButton({ groupOrder }: { groupOrder: GroupOrder }): ReactElement {
  const { id, status, hostId, members, subtotal } = groupOrder;
  const formatMoney = useMoneyFormatter();
  const { requestConfirmation, showError } = useFeedback();
  const [setStatus, { isLoading }] = useSetGroupOrderStatusMutation();

  async function lockCart(): Promise<void> {
    const choosingGuests = members.filter(({ user, isReady }) => status === 'open' && !isReady && user.id !== hostId);
    const mayLock =
      choosingGuests.length === 0 ||
      (await requestConfirmation({
        title: "Not everyone's ready",
        message: `Still choosing: ${choosingGuests.map(({ user }) => getFirstName(user.name)).join(', ')}. Their dishes are ordered as they are now.`,
        confirmLabel: 'Check out anyway',
        cancelLabel: 'Wait',
      }));
    if (!mayLock) return;
    await setStatus({ id, body: { status: 'locked' } })
      .unwrap()
      .then(() => router.push(`/group-orders/${id}/checkout`), showError);
  }

  const label = status === 'open' ? 'Lock and check out' : 'Check out';
  return <Button label={label} detail={formatMoney(subtotal)} isBusy={isLoading} onPress={lockCart} />;
}

function OrderButton({ orderId, isShareRequested }: { orderId: string; isShareRequested: boolean }): ReactElement {
  const account = useAccount();
  const order = useGetOrderQuery({ id: orderId }, { skip: !isShareRequested }).currentData;
  const share = order && isShareRequested && findRequestedShare(order, account.id);
  if (share) return <PayShareButton order={order} share={share} />;
  return <Button label="View order" variant="tonal" onPress={() => router.push(`/orders/${orderId}`)} />;
}

/** The user's next steps in a group order. */
export function GroupOrderActions({ groupOrder }: { groupOrder: GroupOrder }): ReactElement | null {
  const { id, status, order, members } = groupOrder;
  const ownMember = useOwnMember(groupOrder);
  const isHost = ownMember?.user.id === groupOrder.hostId;
  if (status === 'closed') return null;
  if (status === 'ordered') {
    const canSeeOrder = order && (isHost || ownMember?.shareStatus !== undefined);
    return canSeeOrder ? (
      <OrderButton orderId={order.id} isShareRequested={ownMember?.shareStatus === 'requested'} />
    ) : null;
  }

  const hasOwnLines = Boolean(ownMember?.lines.length);
  const canCheckOut = isHost && members.some(({ lines }) => lines.length > 0);
  return (
    <>
      {status === 'open' && (
        <Button
          label={hasOwnLines ? 'Add more dishes' : 'Add your dishes'}
          icon="add"
          variant={hasOwnLines || canCheckOut ? 'tonal' : 'primary'}
          onPress={() => router.push(`/group-orders/${id}/menu`)}
        />
      )}
      {canCheckOut && <CheckOutButton groupOrder={groupOrder} />}
    </>
  );
}
