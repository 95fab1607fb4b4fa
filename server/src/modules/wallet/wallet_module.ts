import type { FeatureModule } from '../feature_module.ts';
import { walletRoutes } from './wallet_routes.ts';

export const walletModule: FeatureModule = { name: 'wallet', routes: walletRoutes };
