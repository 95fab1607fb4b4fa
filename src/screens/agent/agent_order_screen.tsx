import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { QueryView } from '@/components/states/query_view';
import { useGetOrderQuery } from '@/generated/api';
import { AuditSection } from './audit_rows';
import { OrderPanel } from './order_panel';

export function AgentOrderScreen(): ReactElement {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const query = useGetOrderQuery({ id: orderId });
  return (
    <Screen title={query.currentData ? `Order ${query.currentData.shortCode}` : 'Order'}>
      <QueryView query={query}>
        {() => (
          <ScrollContent>
            <OrderPanel orderId={orderId} />
            <AuditSection orderId={orderId} />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
