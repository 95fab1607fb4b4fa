import type { FeatureModule } from '../feature_module.ts';
import { adminRoutes } from './admin_routes.ts';

export const adminModule: FeatureModule = { name: 'admin', routes: adminRoutes };
