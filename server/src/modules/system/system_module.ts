import type { FeatureModule } from '../feature_module.ts';
import { systemRoutes } from './system_routes.ts';

export const systemModule: FeatureModule = { name: 'system', routes: systemRoutes };
