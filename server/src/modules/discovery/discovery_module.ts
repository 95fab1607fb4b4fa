import type { FeatureModule } from '../feature_module.ts';
import { discoveryRoutes } from './discovery_routes.ts';

export const discoveryModule: FeatureModule = { name: 'discovery', routes: discoveryRoutes };
