import { useNavigation } from '@react-navigation/native';
import { useCallback, useLayoutEffect, useState } from 'react';

import { useSyncClient } from '../../context/services';
import type { Subscribe } from '../../types/subscriptions';

/**
 * Returns the replica subscription that a screen's components share. A covered screen catches up when it is
 * shown again, so a save never waits for the list beneath it to render.
 */
export function useScreenSubscription(): Subscribe {
  const { store } = useSyncClient().replica;
  const screen = useNavigation();
  const [listeners] = useState(() => new Set<() => void>());

  useLayoutEffect(() => {
    let reportedState = store.getState();
    function reportChange(): void {
      if (store.getState() === reportedState || !screen.isFocused()) return;
      reportedState = store.getState();
      listeners.forEach((listener) => listener());
    }
    const subscriptions = [store.subscribe(reportChange), screen.addListener('focus', reportChange)];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [store, screen, listeners]);

  return useCallback(
    (listener) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    [listeners],
  );
}
