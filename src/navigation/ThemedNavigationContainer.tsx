import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, useState, type ReactNode } from 'react';

import { resolveInitialState, type Linking } from './linking';
import { useTheme } from '../context/theme';

type Props = { linking: Linking; entryUrl: string | null; children: ReactNode };

const DOCUMENT_TITLE = {
  formatter: (options?: { title?: string }) => [options?.title, 'Tappet'].filter(Boolean).join(' · '),
};

export function ThemedNavigationContainer({ linking, entryUrl, children }: Props): ReactNode {
  const { colors, isDark } = useTheme();
  const [initialState] = useState(() => resolveInitialState(linking, entryUrl));
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer
      linking={linking}
      initialState={initialState}
      theme={theme}
      documentTitle={DOCUMENT_TITLE}
    >
      {children}
    </NavigationContainer>
  );
}
