import { getStateFromPath, type InitialState, type LinkingOptions } from '@react-navigation/native';
import { createURL } from 'expo-linking';

import { SIGNED_IN_SCREENS, SIGNED_OUT_SCREENS, type RegisteredScreen } from './screenRegistry';
import { isTabName, type StackRoutes } from '../types/navigation';

export type Linking = LinkingOptions<StackRoutes>;

const PREFIXES = [createURL('/'), 'tappet://'];

function listPaths(screens: RegisteredScreen[]): Record<string, string> {
  return Object.fromEntries(screens.map(({ name, path }) => [name, path]));
}

export const SIGNED_OUT_LINKING: Linking = {
  prefixes: PREFIXES,
  config: { initialRouteName: 'SignIn', screens: listPaths(SIGNED_OUT_SCREENS) },
};

export const SIGNED_IN_LINKING: Linking = {
  prefixes: PREFIXES,
  config: {
    initialRouteName: 'Tabs',
    screens: {
      ...listPaths(SIGNED_IN_SCREENS.filter(({ name }) => !isTabName(name))),
      Tabs: { screens: listPaths(SIGNED_IN_SCREENS.filter(({ name }) => isTabName(name))) },
    },
  },
};

/** Returns the state that `url` opens, or the first screen if `url` names no screen of `linking`. */
export function resolveInitialState(linking: Linking, url: string | null): InitialState {
  const prefix = PREFIXES.find((candidate) => url?.startsWith(candidate));
  const linkedState = url && prefix ? getStateFromPath(url.slice(prefix.length), linking.config) : undefined;
  return linkedState ?? { routes: [{ name: String(linking.config?.initialRouteName) }] };
}
