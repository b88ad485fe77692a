import type { TeamRoutes } from '../../types/routes/teamRoutes';
import type { ScreenDefinitions } from '../screenDefinition';

export const teamScreens: ScreenDefinitions<TeamRoutes> = {};
