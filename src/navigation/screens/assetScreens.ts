import type { AssetRoutes } from '../../types/routes/assetRoutes';
import type { ScreenDefinitions } from '../screenDefinition';

export const assetScreens: ScreenDefinitions<AssetRoutes> = {};
