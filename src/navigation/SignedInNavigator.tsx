import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, type ReactNode } from 'react';

import { BottomTabBar } from './BottomTabBar';
import { SIGNED_IN_LINKING } from './linking';
import { NavigationShell } from './NavigationShell';
import { STACK_PRESENTATION } from './ScreenContainer';
import { ScreenGuard } from './ScreenGuard';
import { SIGNED_IN_SCREENS } from './screenRegistry';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';
import { useDecoderPreload } from '../hooks/assets/useDecoderPreload';
import { useRecordingRecovery } from '../hooks/media/useRecordingRecovery';
import { useHasLoadedRecords, useRecordMap } from '../hooks/records/useRecords';
import { CreateFirstSiteScreen } from '../screens/accounts/CreateFirstSiteScreen';
import { isTabName } from '../types/navigation';

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();

const TAB_SCREENS = SIGNED_IN_SCREENS.filter(({ name }) => isTabName(name));
const STACK_SCREENS = SIGNED_IN_SCREENS.filter(({ name }) => !isTabName(name));

type Props = { entryUrl: string | null; onEntryUrlOpened(): void };

export function SignedInNavigator({ entryUrl, onEntryUrlOpened }: Props): ReactNode {
  const hasLoadedRecords = useHasLoadedRecords();
  const sites = useRecordMap('sites');
  useDecoderPreload();
  useRecordingRecovery();
  useEffect(onEntryUrlOpened, [onEntryUrlOpened]);

  if (hasLoadedRecords && sites.size === 0) return <CreateFirstSiteScreen />;
  return (
    <ThemedNavigationContainer linking={SIGNED_IN_LINKING} entryUrl={entryUrl}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, presentation: STACK_PRESENTATION }}
        layout={({ state, children }) => <NavigationShell state={state}>{children}</NavigationShell>}
        screenLayout={({ route, children }) => <ScreenGuard route={route}>{children}</ScreenGuard>}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_SCREENS.map(({ name, component, title }) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}

function TabNavigator(): ReactNode {
  return (
    <Tab.Navigator
      backBehavior="history"
      screenOptions={{ headerShown: false }}
      tabBar={({ state }) => <BottomTabBar activeRouteName={state.routes[state.index]?.name} />}
      screenLayout={({ route, children }) => <ScreenGuard route={route}>{children}</ScreenGuard>}
    >
      {TAB_SCREENS.map(({ name, component, title }) => (
        <Tab.Screen key={name} name={name} component={component} options={{ title }} />
      ))}
    </Tab.Navigator>
  );
}
