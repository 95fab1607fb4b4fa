import type { FeatureModule } from '../feature_module.ts';
import { courierRoutes } from './courier_routes.ts';

export const courierModule: FeatureModule = { name: 'couriers', routes: courierRoutes };
