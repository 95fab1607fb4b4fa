import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { Screen } from '@/components/layout/screen';
import { ScrollContent } from '@/components/layout/scroll_content';
import { TwoPanes } from '@/components/layout/two_panes';
import { PushPrompt } from '@/components/notifications/push_prompt';
import { isOrderAborted, isOrderCompleted } from '@/components/orders/order_labels';
import { OrderReceipt } from '@/components/orders/order_receipt';
import { OrderTimeline } from '@/components/orders/order_timeline';
import { ShareBreakdown } from '@/components/splits/share_breakdown';
import { ShareList } from '@/components/splits/share_list';
import { QueryView } from '@/components/states/query_view';
import { ScreenSkeleton } from '@/components/states/skeleton';
import { useGetOrderQuery } from '@/generated/api';
import { useAccount } from '@/hooks/use_account';
import { useLayout } from '@/hooks/use_layout';
import { findRequestedShare } from '@/utils/shares';
import { HandoverCard } from './handover_card';
import { OrderActions } from './order_actions';
import { OrderHeadline } from './order_headline';
import { OrderHelp } from './order_help';
import { OrderParties } from './order_parties';
import { RatingCard } from './rating_card';
import { ShareActions } from './share_actions';
import { TrackingCover } from './tracking_cover';

/** The ETA of a waiting order moves with the clock, without any event. */
const ETA_REFRESH_INTERVAL_MS = 60_000;

export function TrackingScreen(): ReactElement {
  const { orderId } = useLocalSearchParams<{ orderId: string }>();
  const { isDesktop } = useLayout();

  const query = useGetOrderQuery({ id: orderId }, { pollingInterval: ETA_REFRESH_INTERVAL_MS });
  const account = useAccount();
  const requestedShare = query.currentData && findRequestedShare(query.currentData, account.id);
  return (
    <Screen title={query.currentData ? `Order ${query.currentData.shortCode}` : 'Order'}>
      <QueryView query={query} skeleton={<ScreenSkeleton bannerHeight={180} leading="avatar" />}>
        {(order) => (
          <ScrollContent
            isFullWidth={isDesktop}
            footer={requestedShare && <ShareActions order={order} share={requestedShare} />}
            onRefresh={query.refetch}
          >
            <TwoPanes
              start={
                <>
                  <TrackingCover order={order} />
                  <OrderHeadline order={order} />
                  {requestedShare && <ShareBreakdown order={order} share={requestedShare} />}
                  {order.shares && <ShareList shares={order.shares} />}
                  {order.etaAt !== null && <HandoverCard order={order} />}
                  {order.etaAt !== null && <PushPrompt benefit="Follow this order without keeping Tuckin open." />}
                  {(order.canRate || order.rating !== null) && <RatingCard order={order} />}
                  {(isOrderCompleted(order) || isOrderAborted(order)) && <OrderActions order={order} />}
                  <OrderTimeline timeline={order.timeline} mode={order.mode} timeZone={order.venue.timeZone} />
                </>
              }
              end={
                <>
                  <OrderHelp order={order} />
                  <OrderParties order={order} />
                  <OrderReceipt order={order} />
                </>
              }
            />
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}
