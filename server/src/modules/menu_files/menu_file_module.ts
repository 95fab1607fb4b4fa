import type { FeatureModule } from '../feature_module.ts';
import { menuFileRoutes } from './menu_file_routes.ts';

/** Shares the tag of the menu module, because an import changes the menu. */
export const menuFileModule: FeatureModule = { name: 'menus', routes: menuFileRoutes };
