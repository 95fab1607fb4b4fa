import type { FeatureModule } from '../feature_module.ts';
import { checkoutRoutes } from './checkout_routes.ts';

export const checkoutModule: FeatureModule = { name: 'checkout', routes: checkoutRoutes };
