import type { FeatureModule } from '../feature_module.ts';
import { promotionRoutes } from './promotion_routes.ts';

export const promotionModule: FeatureModule = { name: 'promotions', routes: promotionRoutes };
