import { useFonts } from 'expo-font';
import { useLinkingURL } from 'expo-linking';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useCallback, useEffect, useState, type ReactNode } from 'react';

import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';
import {
  SessionStoreContext,
  SignedInMemberContext,
  useServices,
  useSessionStore,
} from '../context/services';
import { useSessionLifecycle } from '../hooks/accounts/useSessionLifecycle';
import { useAsyncValue } from '../hooks/useAsyncValue';
import { LaunchScreen } from '../screens/accounts/LaunchScreen';
import { prepareOfflineLaunch } from '../services/offlineLaunch';
import { SessionStore } from '../store/sessionStore';
import { FONT_SOURCES } from '../theme/fonts';

/** Loads the fonts and the stored session, without the network, then shows the matching navigator. */
export function AppLauncher(): ReactNode {
  const services = useServices();
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);
  const loadSessionStore = useCallback(async () => {
    const store = new SessionStore(services);
    await store.readStorage();
    return store;
  }, [services]);
  const sessionStore = useAsyncValue(loadSessionStore);

  useEffect(() => {
    hideSplashScreen();
    void prepareOfflineLaunch();
  }, []);

  if (!sessionStore.value || !(areFontsLoaded || fontError)) {
    return <LaunchScreen errorMessage={sessionStore.errorMessage} onRetry={sessionStore.reloadValue} />;
  }
  return (
    <SessionStoreContext value={sessionStore.value}>
      <SessionNavigator />
    </SessionStoreContext>
  );
}

function SessionNavigator(): ReactNode {
  const {
    value: signedInMember,
    errorMessage,
    reloadValue,
  } = useSessionLifecycle(useServices(), useSessionStore());
  // A link that arrives before sign-in opens after it, once.
  const latestUrl = useLinkingURL();
  const [openedUrl, setOpenedUrl] = useState<string | null>(null);
  const entryUrl = latestUrl === openedUrl ? null : latestUrl;
  const markUrlOpened = useCallback(() => setOpenedUrl(latestUrl), [latestUrl]);

  if (signedInMember === undefined) return <LaunchScreen errorMessage={errorMessage} onRetry={reloadValue} />;
  if (signedInMember === null) return <SignedOutNavigator entryUrl={entryUrl} />;
  return (
    <SignedInMemberContext value={signedInMember}>
      <SignedInNavigator entryUrl={entryUrl} onEntryUrlOpened={markUrlOpened} />
    </SignedInMemberContext>
  );
}
