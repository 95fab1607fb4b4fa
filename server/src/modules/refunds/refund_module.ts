import type { FeatureModule } from '../feature_module.ts';
import { refundChangedEvent } from '../payments/payment_events.ts';
import { retryRefunds } from '../payments/refund_delivery.ts';
import { refundRoutes } from './refund_routes.ts';

export const refundModule: FeatureModule = {
  name: 'refunds',
  routes: refundRoutes,
  jobs: [retryRefunds],
  serverEvents: [refundChangedEvent],
};
