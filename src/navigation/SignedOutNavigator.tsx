import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';

import { SIGNED_OUT_LINKING } from './linking';
import { SIGNED_OUT_SCREENS } from './screenRegistry';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

const Stack = createNativeStackNavigator();

export function SignedOutNavigator({ entryUrl }: { entryUrl: string | null }): ReactNode {
  return (
    <ThemedNavigationContainer linking={SIGNED_OUT_LINKING} entryUrl={entryUrl}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {SIGNED_OUT_SCREENS.map(({ name, component, title }) => (
          <Stack.Screen key={name} name={name} component={component} options={{ title }} />
        ))}
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
