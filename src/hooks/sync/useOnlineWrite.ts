import { useCallback } from 'react';

import { useSyncClient } from '../../context/services';
import type { ApiClient } from '../../services/apiClient';
import { isPending } from '../../store/mutationQueue';

type OnlineWrite = <Result>(sendRequest: (api: ApiClient) => Promise<Result>) => Promise<Result>;

/** Returns a function that runs an online-only request, then waits until its changes have been pulled. */
export function useOnlineWrite(): OnlineWrite {
  const client = useSyncClient();
  return useCallback(
    async (sendRequest) => {
      // The request can refer to a record whose creation is still queued.
      if (client.replica.store.getState().queue.some(isPending)) await client.scheduler.requestSync();
      const result = await sendRequest(client.api);
      await client.scheduler.requestSync();
      return result;
    },
    [client],
  );
}
