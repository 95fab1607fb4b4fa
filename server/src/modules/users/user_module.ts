import type { FeatureModule } from '../feature_module.ts';
import { accountChangedEvent } from './user_events.ts';
import { userRoutes } from './user_routes.ts';

export const userModule: FeatureModule = { name: 'users', routes: userRoutes, serverEvents: [accountChangedEvent] };
