import type { FeatureModule } from '../feature_module.ts';
import { nearbyRoutes } from './nearby_routes.ts';
import { deleteExpiredPositions } from './nearby_service.ts';

export const nearbyModule: FeatureModule = { name: 'nearby', routes: nearbyRoutes, jobs: [deleteExpiredPositions] };
