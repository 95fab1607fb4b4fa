import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { GroupOrderActions } from '@/components/group_orders/group_order_actions';
import { GroupOrderStatus } from '@/components/group_orders/group_order_status';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { Column } from '@/components/layout/stacks';
import { ListRow } from '@/components/rows/list_row';
import { QueryView } from '@/components/states/query_view';
import { VenuePicture } from '@/components/venues/venue_picture';
import { AppText } from '@/components/visuals/app_text';
import type { GroupOrder } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useLiveGroupOrder } from '@/hooks/use_live_group_order';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { formatTime } from '@/lib/format/date_format';
import { formatCount, joinFacts } from '@/utils/text';
import { HostControls } from './host_controls';
import { MemberDishes } from './member_dishes';

function GroupOrderDetails({
  groupOrder,
  onRefresh,
}: {
  groupOrder: GroupOrder;
  onRefresh: () => unknown;
}): ReactElement {
  const { venue, members, status, subtotal } = groupOrder;
  const formatMoney = useMoneyFormatter();
  const isHost = useAccount().id === groupOrder.hostId;
  const canAct = status === 'open' || (status === 'locked' && isHost);
  const actions = <GroupOrderActions groupOrder={groupOrder} />;
  return (
    <ScrollContent footer={canAct && actions} onRefresh={onRefresh}>
      <Column gap="md">
        <ListRow
          leading={<VenuePicture venue={venue} />}
          title={venue.name}
          subtitle={joinFacts(formatCount(members.length, 'person', 'people'), formatMoney(subtotal))}
        >
          <GroupOrderStatus groupOrder={groupOrder} />
        </ListRow>
        {status === 'ordered' && actions}
        {members.map((member) => (
          <MemberDishes key={member.user.id} groupOrder={groupOrder} member={member} />
        ))}
      </Column>
      {canAct && isHost && <HostControls groupOrder={groupOrder} />}
      {canAct && (
        <AppText
          variant="caption"
          align="center"
        >{`Closes at ${formatTime(groupOrder.closesAt)} if nothing changes.`}</AppText>
      )}
    </ScrollContent>
  );
}

export function GroupOrderScreen(): ReactElement {
  const { groupOrderId } = useLocalSearchParams<{ groupOrderId: string }>();
  const query = useLiveGroupOrder(groupOrderId);
  return (
    <Screen title="Group order">
      <QueryView query={query}>
        {(groupOrder) => <GroupOrderDetails groupOrder={groupOrder} onRefresh={query.refetch} />}
      </QueryView>
    </Screen>
  );
}
