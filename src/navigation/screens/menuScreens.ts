import type { MenuRoutes } from '../../types/routes/menuRoutes';
import type { ScreenDefinitions } from '../screenDefinition';

export const menuScreens: ScreenDefinitions<MenuRoutes> = {};
