import type { ReactElement } from 'react';
import { Divider } from 'react-native-paper';
import { Card } from '@/components/layout/card';
import { Section } from '@/components/layout/section';
import { AppText } from '@/components/visuals/app_text';
import type { Order } from '@/generated/api';
import { useNow } from '@/hooks/use_now';
import { formatDayAndTime } from '@/lib/format/date_format';
import { joinFacts } from '@/utils/text';
import { PAYMENT_METHOD_NAMES } from './order_labels';
import { OrderLines } from './order_lines';
import { PriceBreakdown } from './price_breakdown';

export function OrderReceipt({ order }: { order: Order }): ReactElement {
  const now = useNow();
  return (
    <Section title="Receipt">
      <Card>
        <OrderLines lines={order.items} />
        {order.kitchenNote !== null && <AppText variant="secondary">{`“${order.kitchenNote}”`}</AppText>}
        <Divider />
        <PriceBreakdown
          prices={order}
          mode={order.mode}
          paymentMethod={order.paymentMethod}
          amountDue={order.splitType ? null : order.total}
        />
        <AppText variant="caption">
          {joinFacts(
            order.splitDueAt ? 'Split bill' : PAYMENT_METHOD_NAMES[order.paymentMethod],
            order.promoCode,
            formatDayAndTime(order.createdAt, now, order.venue.timeZone),
          )}
        </AppText>
      </Card>
    </Section>
  );
}
