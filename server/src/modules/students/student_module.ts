import type { FeatureModule } from '../feature_module.ts';
import { studentClaimsChangedEvent } from './student_events.ts';
import { studentRoutes } from './student_routes.ts';

export const studentModule: FeatureModule = {
  name: 'students',
  routes: studentRoutes,
  serverEvents: [studentClaimsChangedEvent],
  mediaAccessRules: { student_card: (_context, viewer) => viewer.roles.includes('agent') },
};
