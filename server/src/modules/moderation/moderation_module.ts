import type { FeatureModule } from '../feature_module.ts';
import { moderationChangedEvent } from './moderation_events.ts';
import { moderationRoutes } from './moderation_routes.ts';
import { canViewReportedFile } from './report_queue_service.ts';

export const moderationModule: FeatureModule = {
  name: 'moderation',
  routes: moderationRoutes,
  serverEvents: [moderationChangedEvent],
  mediaAccessRules: {
    avatar: (_context, viewer) => viewer.roles.includes('agent') || viewer.roles.includes('admin'),
    chat: canViewReportedFile,
    gallery: canViewReportedFile,
    story: canViewReportedFile,
  },
};
