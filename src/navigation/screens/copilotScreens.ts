import { AssetCopilotScreen } from '../../screens/copilot/AssetCopilotScreen';
import { WorkOrderCopilotScreen } from '../../screens/copilot/WorkOrderCopilotScreen';
import { InsightsScreen } from '../../screens/insights/InsightsScreen';
import type { CopilotRoutes } from '../../types/routes/copilotRoutes';
import type { ScreenDefinitions } from '../screenDefinition';
import { assetScreens } from './assetScreens';
import { workOrderScreens } from './workOrderScreens';

export const copilotScreens: ScreenDefinitions<CopilotRoutes> = {
  AssetCopilot: {
    component: AssetCopilotScreen,
    title: 'Copilot',
    path: 'assets/:id/copilot',
    listPane: assetScreens.AssetDetail?.listPane,
  },
  WorkOrderCopilot: {
    component: WorkOrderCopilotScreen,
    title: 'Copilot',
    path: 'work-orders/:id/copilot',
    listPane: workOrderScreens.WorkOrderDetail?.listPane,
  },
  Insights: { component: InsightsScreen, title: 'Insights', path: 'reports/insights', access: 'manager' },
};
