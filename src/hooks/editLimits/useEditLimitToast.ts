import { useEffect } from 'react';

import { useSyncClient } from '../../context/services';
import { useToast } from '../../context/toast';
import { playWarningHaptic } from '../../services/haptics';
import { isLimitConflict } from '../../store/editLimitConflicts';

/** Shows a toast, on any screen, when the daily edit limit rejects a mutation. Mount it once. */
export function useEditLimitToast(): void {
  const { replica } = useSyncClient();
  const showToast = useToast();
  useEffect(
    () =>
      replica.store.subscribe(({ queue }, { queue: previousQueue }) => {
        if (queue.filter(isLimitConflict).length <= previousQueue.filter(isLimitConflict).length) return;
        playWarningHaptic();
        showToast('Daily edit limit reached. Your change is kept.', 'error');
      }),
    [replica, showToast],
  );
}
