import type { FeatureModule } from '../feature_module.ts';
import { deleteExpiredMedia } from './media_attachment.ts';
import { createMediaRoutes } from './media_routes.ts';

/** The modules that attach files also say who may load them, in their `mediaAccessRules`. */
export function createMediaModule(otherModules: FeatureModule[]): FeatureModule {
  const accessRules = otherModules.flatMap((feature) => feature.mediaAccessRules ?? []);
  return { name: 'media', routes: createMediaRoutes(accessRules), jobs: [deleteExpiredMedia] };
}
