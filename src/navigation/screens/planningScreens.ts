import type { PlanningRoutes } from '../../types/routes/planningRoutes';
import type { ScreenDefinitions } from '../screenDefinition';

export const planningScreens: ScreenDefinitions<PlanningRoutes> = {};
