import { FakeNotificationGateway } from './FakeNotificationGateway';
import type { FakeServer } from './FakeServer';
import { FakeStorage } from './FakeStorage';
import type { AppServices } from '../../src/services/appServices';
import { createInstanceCoordinator } from '../../src/services/instanceCoordinator';
import type { Unsubscribe } from '../../src/types/subscriptions';

export type FakeServices = AppServices & {
  storage: FakeStorage;
  notificationGateway: FakeNotificationGateway;
};

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function createFakeServices(server: FakeServer): FakeServices {
  let storedToken: string | null = null;
  return {
    defaultServerUrl: 'https://tappet.example.com',
    storage: new FakeStorage(),
    tokenStorage: {
      getToken: async () => storedToken,
      async setToken(token) {
        storedToken = token;
      },
      async removeToken() {
        storedToken = null;
      },
    },
    connectivity: { subscribe: (listener) => addListener(server.connectivityListeners, listener) },
    coordinator: createInstanceCoordinator(),
    notificationGateway: new FakeNotificationGateway(),
    httpAdapter: server.adapter,
    openChangeSocket: ({ onChange }) => addListener(server.changeListeners, onChange),
  };
}
