import type { FeatureModule } from '../feature_module.ts';
import { deletionRoutes } from './deletion_routes.ts';

export const accountDeletionModule: FeatureModule = { name: 'accountDeletion', routes: deletionRoutes };
