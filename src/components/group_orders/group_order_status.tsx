import type { ReactElement } from 'react';
import { APPEARANCE_BY_STATUS, formatEta } from '@/components/orders/order_labels';
import { Countdown } from '@/components/payments/countdown';
import { StatusLine } from '@/components/rows/status_line';
import { AppText } from '@/components/visuals/app_text';
import { Tag } from '@/components/visuals/tag';
import type { GroupOrder, GroupOrderMember } from '@/generated/api';
import { useNow } from '@/hooks/use_now';
import { joinFacts } from '@/utils/text';

/** Where a group order is on its way from cart to door. */
export function GroupOrderStatus({ groupOrder: { status, order, venue } }: { groupOrder: GroupOrder }): ReactElement {
  const now = useNow();
  if (status === 'open')
    return <StatusLine label={order ? 'Not paid, so open again' : 'Open for dishes'} color="success" />;
  if (status === 'locked') return <StatusLine label="Checking out" color="primary" />;
  if (status === 'closed' || !order) return <StatusLine label="Closed" color="secondaryText" />;
  if (order.status === 'awaiting_split' && order.splitDueAt) {
    return (
      <AppText variant="label" color="student" isTabular>
        <Countdown deadline={order.splitDueAt} /> left to pay
      </AppText>
    );
  }
  const { label, color } = APPEARANCE_BY_STATUS[order.status];
  return <StatusLine label={joinFacts(label, formatEta({ ...order, venue }, now))} color={color} />;
}

export function MemberStatus({
  groupOrder,
  member,
}: {
  groupOrder: GroupOrder;
  member: GroupOrderMember;
}): ReactElement | null {
  if (groupOrder.status === 'open') {
    return member.isReady ? <Tag label="Ready" icon="checkmark" tone="success" /> : <Tag label="Choosing" />;
  }
  if (member.shareStatus === 'requested') return <Tag label="To pay" tone="student" />;
  const isPayer =
    groupOrder.order?.splitType === 'by_item' ? member.lines.length > 0 : member.user.id === groupOrder.hostId;
  return member.shareStatus === 'paid' && isPayer ? <Tag label="Paid" icon="checkmark" tone="success" /> : null;
}
