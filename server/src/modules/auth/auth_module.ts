import type { FeatureModule } from '../feature_module.ts';
import { authRoutes } from './auth_routes.ts';
import { deleteIdleSessions } from './session_service.ts';

export const authModule: FeatureModule = { name: 'auth', routes: authRoutes, jobs: [deleteIdleSessions] };
