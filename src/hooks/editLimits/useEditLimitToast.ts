import { useEffect } from 'react';

import { useSyncClient } from '../../context/services';
import { useToast } from '../../context/toast';
import { listLimitRejectedIds } from '../../domain/editLimits/editAllowance';
import { playWarningHaptic } from '../../services/haptics';

/** Shows a toast, on any screen, when the daily edit limit rejects a mutation. Mount it once. */
export function useEditLimitToast(): void {
  const { replica } = useSyncClient();
  const showToast = useToast();
  useEffect(
    () =>
      replica.store.subscribe(({ queue }, { queue: previousQueue }) => {
        if (listLimitRejectedIds(queue).length <= listLimitRejectedIds(previousQueue).length) return;
        playWarningHaptic();
        showToast('Daily edit limit reached. Your change is kept.', 'error');
      }),
    [replica, showToast],
  );
}
