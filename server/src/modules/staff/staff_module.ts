import type { FeatureModule } from '../feature_module.ts';
import { staffRoutes } from './staff_routes.ts';

export const staffModule: FeatureModule = { name: 'staff', routes: staffRoutes };
