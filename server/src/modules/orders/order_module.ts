import type { FeatureModule } from '../feature_module.ts';
import { courierJobsChangedEvent, courierPositionEvent, orderStatusEvent } from './order_events.ts';
import { announceReleasedOrders, rejectUnansweredOrders } from './order_jobs.ts';
import { orderRoutes } from './order_routes.ts';

export const orderModule: FeatureModule = {
  name: 'orders',
  routes: orderRoutes,
  jobs: [announceReleasedOrders, rejectUnansweredOrders],
  serverEvents: [orderStatusEvent, courierPositionEvent, courierJobsChangedEvent],
};
