import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { DialogProvider } from './src/components/ui/DialogProvider';
import { ErrorBoundary } from './src/components/ui/ErrorBoundary';
import { ToastProvider } from './src/components/ui/ToastProvider';
import { ServicesContext } from './src/context/services';
import { ThemeContext } from './src/context/theme';
import { AppLauncher } from './src/navigation/AppLauncher';
import type { AppServices } from './src/services/appServices';
import { darkTheme, lightTheme } from './src/theme/palettes';

export function App({ services }: { services: AppServices }): ReactNode {
  const theme = useColorScheme() === 'dark' ? darkTheme : lightTheme;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider style={{ backgroundColor: theme.colors.background }}>
        <StatusBar style="auto" />
        <ThemeContext value={theme}>
          <ServicesContext value={services}>
            <ToastProvider>
              <DialogProvider>
                <ErrorBoundary>
                  <AppLauncher />
                </ErrorBoundary>
              </DialogProvider>
            </ToastProvider>
          </ServicesContext>
        </ThemeContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
