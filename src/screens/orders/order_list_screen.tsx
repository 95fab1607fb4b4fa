import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { RoundButton } from '@/components/controls/round_button';
import { Screen } from '@/components/layout/screen';
import { Row } from '@/components/layout/stacks';
import { PagedList } from '@/components/lists/paged_list';
import { APPEARANCE_BY_STATUS, isOrderCompleted, summarizeLines } from '@/components/orders/order_labels';
import { ListRow } from '@/components/rows/list_row';
import { StatusLine } from '@/components/rows/status_line';
import { EmptyState } from '@/components/states/empty_state';
import { VenuePicture } from '@/components/venues/venue_picture';
import { AppText } from '@/components/visuals/app_text';
import type { Order } from '@/generated/api';
import { useCartActions } from '@/hooks/use_cart_actions';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { useNow } from '@/hooks/use_now';
import { formatDay } from '@/lib/format/date_format';
import { useOrderPagesInfiniteQuery } from '@/repositories/order_repository';
import { joinFacts } from '@/utils/text';

function OrderTile({ order, now }: { order: Order; now: Date }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { repeatOrder } = useCartActions();
  const { venue } = order;
  return (
    <ListRow
      variant="tile"
      leading={<VenuePicture venue={venue} />}
      title={venue.name}
      subtitle={summarizeLines(order.items)}
      trailing={
        isOrderCompleted(order) && (
          <RoundButton
            icon="repeat"
            label={`Reorder from ${venue.name}`}
            variant="raised"
            iconColor="primary"
            size={36}
            onPress={() => repeatOrder(order)}
          />
        )
      }
      onPress={() => router.push(`/orders/${order.id}`)}
    >
      <Row isWrapping style={{ rowGap: 0 }}>
        <StatusLine {...APPEARANCE_BY_STATUS[order.status]} />
        <AppText variant="caption">{joinFacts(formatDay(order.createdAt, now), formatMoney(order.total))}</AppText>
      </Row>
    </ListRow>
  );
}

export function OrderListScreen(): ReactElement {
  const now = useNow();
  return (
    <Screen title="Orders">
      <PagedList
        query={useOrderPagesInfiniteQuery()}
        renderItem={(order) => <OrderTile order={order} now={now} />}
        emptyState={
          <EmptyState
            illustration="receipt"
            title="No orders yet"
            hint="Your first one earns cashback, and you can follow it here."
            action={{ label: 'Browse places', onPress: () => router.dismissTo('/') }}
          />
        }
      />
    </Screen>
  );
}
