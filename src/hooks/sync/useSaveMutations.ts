import { useCallback } from 'react';

import { useSyncClient } from '../../context/services';
import type { MutationInput } from '../../types/api';

/** Returns a function that queues mutations together. It rejects if the device could not store them. */
export function useSaveMutations(): (...inputs: MutationInput[]) => Promise<void> {
  const client = useSyncClient();
  return useCallback((...inputs) => client.saveMutations(inputs), [client]);
}
