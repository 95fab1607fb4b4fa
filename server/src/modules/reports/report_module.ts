import type { FeatureModule } from '../feature_module.ts';
import { reportRoutes } from './report_routes.ts';

export const reportModule: FeatureModule = { name: 'reports', routes: reportRoutes };
