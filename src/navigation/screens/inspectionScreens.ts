import type { InspectionRoutes } from '../../types/routes/inspectionRoutes';
import type { ScreenDefinitions } from '../screenDefinition';

export const inspectionScreens: ScreenDefinitions<InspectionRoutes> = {};
