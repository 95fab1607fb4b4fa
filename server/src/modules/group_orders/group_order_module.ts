import type { FeatureModule } from '../feature_module.ts';
import { groupOrderRoutes } from './group_order_routes.ts';
import { closeIdleGroupOrders } from './group_order_service.ts';
import { groupOrderChangedEvent } from './group_order_updates.ts';

export const groupOrderModule: FeatureModule = {
  name: 'group_orders',
  routes: groupOrderRoutes,
  jobs: [closeIdleGroupOrders],
  serverEvents: [groupOrderChangedEvent],
};
