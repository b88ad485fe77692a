import { ImportJobScreen } from '../../screens/imports/ImportJobScreen';
import { ImportScreen } from '../../screens/imports/ImportScreen';
import type { ImportRoutes } from '../../types/routes/importRoutes';
import type { ScreenDefinitions } from '../screenDefinition';

export const importScreens: ScreenDefinitions<ImportRoutes> = {
  Import: { component: ImportScreen, title: 'Import', path: 'import', access: 'manager' },
  ImportJob: { component: ImportJobScreen, title: 'Import', path: 'import/:id', access: 'manager' },
};
