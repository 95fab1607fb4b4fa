import type { FeatureModule } from '../feature_module.ts';
import { referralRoutes } from './referral_routes.ts';

export const referralModule: FeatureModule = { name: 'referrals', routes: referralRoutes };
