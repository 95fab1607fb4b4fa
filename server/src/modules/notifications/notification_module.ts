import type { FeatureModule } from '../feature_module.ts';
import { notificationEvent, notificationReadEvent } from './notification_events.ts';
import { notificationRoutes } from './notification_routes.ts';
import { checkPushReceipts } from './notification_service.ts';

export const notificationModule: FeatureModule = {
  name: 'notifications',
  routes: notificationRoutes,
  jobs: [checkPushReceipts],
  serverEvents: [notificationEvent, notificationReadEvent],
};
