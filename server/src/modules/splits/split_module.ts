import type { FeatureModule } from '../feature_module.ts';
import { splitRequestEvent } from './split_events.ts';
import { splitRoutes } from './split_routes.ts';
import { expireSplits } from './split_service.ts';

export const splitModule: FeatureModule = {
  name: 'splits',
  routes: splitRoutes,
  jobs: [expireSplits],
  serverEvents: [splitRequestEvent],
};
