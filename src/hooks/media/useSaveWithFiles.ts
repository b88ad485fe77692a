import { useCallback } from 'react';

import { useSyncClient } from '../../context/services';
import type { NewUpload } from '../../store/uploadQueue';
import type { MutationInput } from '../../types/api';

/** Returns a function that queues files and the mutations that link them. It stores all of them or rejects. */
export function useSaveWithFiles(): (uploads: NewUpload[], ...inputs: MutationInput[]) => Promise<void> {
  const client = useSyncClient();
  return useCallback((uploads, ...inputs) => client.saveWithFiles(uploads, inputs), [client]);
}
