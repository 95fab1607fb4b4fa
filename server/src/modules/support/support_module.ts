import type { FeatureModule } from '../feature_module.ts';
import { escalateOrdersWithoutCourier, escalateOverdueOrders } from './escalation_jobs.ts';
import { ticketChangedEvent } from './ticket_events.ts';
import { ticketRoutes } from './ticket_routes.ts';

export const supportModule: FeatureModule = {
  name: 'support',
  routes: ticketRoutes,
  jobs: [escalateOrdersWithoutCourier, escalateOverdueOrders],
  serverEvents: [ticketChangedEvent],
};
