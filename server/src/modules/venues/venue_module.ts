import type { FeatureModule } from '../feature_module.ts';
import { venueRoutes } from './venue_routes.ts';

export const venueModule: FeatureModule = { name: 'venues', routes: venueRoutes };
