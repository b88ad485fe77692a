import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import type { Connectivity } from './appServices';

// The server can be on a network without internet access, so only sync requests test reachability.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const connectivity: Connectivity = {
  subscribe(listener) {
    const removeNetworkListener = NetInfo.addEventListener((state) => listener(state.isConnected !== false));
    const appStateSubscription = AppState.addEventListener('change', async (appState) => {
      if (appState === 'active') listener((await NetInfo.refresh()).isConnected !== false);
    });
    return () => {
      removeNetworkListener();
      appStateSubscription.remove();
    };
  },
};
