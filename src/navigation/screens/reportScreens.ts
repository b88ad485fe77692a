import { ReportRecordsScreen } from '../../screens/reports/ReportRecordsScreen';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import type { ReportRoutes } from '../../types/routes/reportRoutes';
import type { ScreenDefinitions } from '../screenDefinition';

export const reportScreens: ScreenDefinitions<ReportRoutes> = {
  Reports: { component: ReportsScreen, title: 'Reports', path: 'reports', access: 'manager' },
  ReportRecords: {
    component: ReportRecordsScreen,
    title: 'Report records',
    path: 'reports/:measure',
    access: 'manager',
  },
};
