import type { ScreenDefinition, ScreenDefinitions } from './screenDefinition';
import type { AppRoutes, RouteName } from '../types/navigation';
import { accountScreens } from './screens/accountScreens';
import { assetScreens } from './screens/assetScreens';
import { copilotScreens } from './screens/copilotScreens';
import { importScreens } from './screens/importScreens';
import { inspectionScreens } from './screens/inspectionScreens';
import { inventoryScreens } from './screens/inventoryScreens';
import { menuScreens } from './screens/menuScreens';
import { planningScreens } from './screens/planningScreens';
import { reportScreens } from './screens/reportScreens';
import { teamScreens } from './screens/teamScreens';
import { workOrderScreens } from './screens/workOrderScreens';

export type RegisteredScreen = ScreenDefinition<object> & { name: RouteName };

const DEFINITIONS: ScreenDefinitions<AppRoutes> = {
  ...accountScreens,
  ...workOrderScreens,
  ...assetScreens,
  ...inspectionScreens,
  ...inventoryScreens,
  ...planningScreens,
  ...copilotScreens,
  ...importScreens,
  ...reportScreens,
  ...teamScreens,
  ...menuScreens,
};

const SCREENS = Object.entries(DEFINITIONS).map(
  ([name, definition]) => ({ name, ...definition }) as RegisteredScreen,
);

export const SIGNED_OUT_SCREENS = SCREENS.filter(({ access }) => access === 'signedOut');
export const SIGNED_IN_SCREENS = SCREENS.filter(({ access }) => access !== 'signedOut');

export function findScreen(routeName: string): RegisteredScreen | undefined {
  return SCREENS.find(({ name }) => name === routeName);
}
