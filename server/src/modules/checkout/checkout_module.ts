import type { FeatureModule } from '../feature_module.ts';
import { paymentStatusEvent } from '../payments/payment_events.ts';
import { checkoutRoutes } from './checkout_routes.ts';
import { reconcilePayments } from './payment_confirmation.ts';
import { paymentRoutes } from './payment_routes.ts';

export const checkoutModule: FeatureModule = {
  name: 'checkout',
  routes: [...checkoutRoutes, ...paymentRoutes],
  jobs: [reconcilePayments],
  serverEvents: [paymentStatusEvent],
};
