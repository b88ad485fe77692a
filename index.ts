import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { createElement } from 'react';

import { App } from './App';
import type { AppServices } from './src/services/appServices';
import { openChangeSocket } from './src/services/changeSocket';
import { connectivity } from './src/services/connectivity';
import { createInstanceCoordinator } from './src/services/instanceCoordinator';
import { configureListScheduling } from './src/services/listScheduling';
import { InAppNotificationGateway } from './src/services/notificationGateway';
import { getDefaultServerUrl } from './src/services/serverUrl';
import { deviceStorage } from './src/services/storage/deviceStorage';
import { tokenStorage } from './src/services/storage/tokenStorage';

const services: AppServices = {
  defaultServerUrl: getDefaultServerUrl(),
  storage: deviceStorage,
  tokenStorage,
  connectivity,
  coordinator: createInstanceCoordinator(),
  notificationGateway: new InAppNotificationGateway(),
  openChangeSocket,
};

configureListScheduling();
void preventAutoHideAsync();
registerRootComponent(() => createElement(App, { services }));
