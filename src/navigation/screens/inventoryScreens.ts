import type { InventoryRoutes } from '../../types/routes/inventoryRoutes';
import type { ScreenDefinitions } from '../screenDefinition';

export const inventoryScreens: ScreenDefinitions<InventoryRoutes> = {};
