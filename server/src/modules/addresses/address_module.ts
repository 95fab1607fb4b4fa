import type { FeatureModule } from '../feature_module.ts';
import { addressRoutes } from './address_routes.ts';

export const addressModule: FeatureModule = { name: 'addresses', routes: addressRoutes };
