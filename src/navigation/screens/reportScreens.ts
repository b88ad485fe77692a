import type { ReportRoutes } from '../../types/routes/reportRoutes';
import type { ScreenDefinitions } from '../screenDefinition';

export const reportScreens: ScreenDefinitions<ReportRoutes> = {};
