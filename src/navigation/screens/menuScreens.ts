import { MoreScreen } from '../../screens/menu/MoreScreen';
import { PendingChangesScreen } from '../../screens/sync/PendingChangesScreen';
import type { MenuRoutes } from '../../types/routes/menuRoutes';
import type { ScreenDefinitions } from '../screenDefinition';

export const menuScreens: ScreenDefinitions<MenuRoutes> = {
  More: { component: MoreScreen, title: 'More', path: 'more' },
  PendingChanges: { component: PendingChangesScreen, title: 'Your changes', path: 'changes' },
};
