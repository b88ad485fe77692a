import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState } from 'react';

import { useSyncClient } from '../../context/services';
import type { Subscribe } from '../../types/subscriptions';

/**
 * Returns the replica subscription that a screen's components share. An unfocused screen is notified on
 * focus, so a save never waits for the list beneath it to render.
 */
export function useScreenSubscription(): Subscribe {
  const { store } = useSyncClient().replica;
  const navigation = useNavigation();
  const [listeners] = useState(() => new Set<() => void>());

  useLayoutEffect(() => {
    let reportedState = store.getState();
    function reportChange(): void {
      if (store.getState() === reportedState || !navigation.isFocused()) return;
      reportedState = store.getState();
      listeners.forEach((listener) => listener());
    }
    const subscriptions = [store.subscribe(reportChange), navigation.addListener('focus', reportChange)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [store, navigation, listeners]);

  return useCallback(
    (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    [listeners],
  );
}
