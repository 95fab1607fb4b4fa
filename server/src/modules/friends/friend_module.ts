import type { FeatureModule } from '../feature_module.ts';
import { isUserVisible } from './friend_access.ts';
import { friendsChangedEvent } from './friend_events.ts';
import { friendRoutes } from './friend_routes.ts';
import { profileRoutes } from './profile_routes.ts';

export const friendModule: FeatureModule = {
  name: 'friends',
  routes: [...friendRoutes, ...profileRoutes],
  serverEvents: [friendsChangedEvent],
  mediaAccessRules: { avatar: (context, viewer, file) => isUserVisible(context, viewer.id, file.uploaderId) },
};
