import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls `listener` each time the app enters `expectedState`. */
export function useAppStateListener(expectedState: AppStateStatus, listener: () => unknown): void {
  const handleChange = useEffectEvent((state: AppStateStatus) => {
    if (state === expectedState) listener();
  });
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) => handleChange(state));
    return () => subscription.remove();
  }, []);
}
