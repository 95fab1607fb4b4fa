import type { FeatureModule } from '../feature_module.ts';
import { menuRoutes } from './menu_routes.ts';

export const menuModule: FeatureModule = { name: 'menus', routes: menuRoutes };
