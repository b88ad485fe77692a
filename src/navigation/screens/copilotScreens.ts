import type { CopilotRoutes } from '../../types/routes/copilotRoutes';
import type { ScreenDefinitions } from '../screenDefinition';

export const copilotScreens: ScreenDefinitions<CopilotRoutes> = {};
