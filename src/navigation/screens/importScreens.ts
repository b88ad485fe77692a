import type { ImportRoutes } from '../../types/routes/importRoutes';
import type { ScreenDefinitions } from '../screenDefinition';

export const importScreens: ScreenDefinitions<ImportRoutes> = {};
