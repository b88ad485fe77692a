import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { AccountRoutes } from './routes/accountRoutes';
import type { AssetRoutes } from './routes/assetRoutes';
import type { CopilotRoutes } from './routes/copilotRoutes';
import type { ImportRoutes } from './routes/importRoutes';
import type { InspectionRoutes } from './routes/inspectionRoutes';
import type { InventoryRoutes } from './routes/inventoryRoutes';
import type { MenuRoutes } from './routes/menuRoutes';
import type { PlanningRoutes } from './routes/planningRoutes';
import type { ReportRoutes } from './routes/reportRoutes';
import type { TeamRoutes } from './routes/teamRoutes';
import type { WorkOrderRoutes } from './routes/workOrderRoutes';

/** The parameters of every screen, by route name. A screen of one record names that parameter `id`. */
export type AppRoutes = AccountRoutes &
  AssetRoutes &
  CopilotRoutes &
  ImportRoutes &
  InspectionRoutes &
  InventoryRoutes &
  MenuRoutes &
  PlanningRoutes &
  ReportRoutes &
  TeamRoutes &
  WorkOrderRoutes;
export type RouteName = keyof AppRoutes;

const TAB_NAMES = ['WorkOrderList', 'AssetList', 'InspectionList', 'More'] as const;
export type TabName = (typeof TAB_NAMES)[number];
export type TabRoutes = Pick<AppRoutes, TabName>;
export type StackRoutes = Omit<AppRoutes, TabName> & { Tabs: NavigatorScreenParams<TabRoutes> | undefined };

export type ScreenPropsOf<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function isTabName(name: string): name is TabName {
  return TAB_NAMES.some((tabName) => tabName === name);
}

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging types useNavigation
    interface RootParamList extends StackRoutes {}
  }
}
