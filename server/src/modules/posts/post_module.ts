import type { FeatureModule } from '../feature_module.ts';
import { isFriend, isUserVisible } from '../friends/friend_access.ts';
import { postsChangedEvent } from './post_events.ts';
import { postRoutes } from './post_routes.ts';

export const postModule: FeatureModule = {
  name: 'posts',
  routes: postRoutes,
  serverEvents: [postsChangedEvent],
  mediaAccessRules: {
    story: (context, viewer, file) => isFriend(context, viewer.id, file.uploaderId),
    gallery: (context, viewer, file) => isUserVisible(context, viewer.id, file.uploaderId),
  },
};
