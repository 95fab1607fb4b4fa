import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { APPEARANCE_BY_STATUS } from '@/components/orders/order_labels';
import { ListRow } from '@/components/rows/list_row';
import { StatusLine } from '@/components/rows/status_line';
import { AppText } from '@/components/visuals/app_text';
import type { OrderMatch } from '@/generated/api';
import { useMoneyFormatter } from '@/hooks/use_money_formatter';
import { useNow } from '@/hooks/use_now';
import { formatDayAndTime } from '@/lib/format/date_format';
import { useOrderMatchPagesInfiniteQuery } from '@/repositories/agent_repository';
import { joinFacts } from '@/utils/text';
import { PagedSection, SECTION_PAGE_SIZE } from './paged_section';

export function OrderMatchRow({ order }: { order: OrderMatch }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const now = useNow();
  return (
    <ListRow
      variant="tile"
      title={joinFacts(order.shortCode, order.venueName)}
      subtitle={joinFacts(order.customerName, formatDayAndTime(order.createdAt, now))}
      trailing={
        <AppText variant="rowTitle" isTabular>
          {formatMoney(order.total)}
        </AppText>
      }
      onPress={() => router.push(`/agent/orders/${order.id}`)}
    >
      <StatusLine {...APPEARANCE_BY_STATUS[order.status]} />
    </ListRow>
  );
}

export function RecentOrdersSection({ userId }: { userId: string }): ReactElement {
  const query = useOrderMatchPagesInfiniteQuery({ userId, limit: SECTION_PAGE_SIZE });
  return (
    <PagedSection
      title="Orders"
      emptyMessage="No orders yet."
      query={query}
      renderItem={(order) => <OrderMatchRow key={order.id} order={order} />}
    />
  );
}
