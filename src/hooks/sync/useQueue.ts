import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useSyncClient } from '../../context/services';
import { getMutationTarget } from '../../domain/mutations';
import { isConflict, isPending } from '../../store/mutationQueue';
import { createQueuedIdMatcher } from '../../store/queuedIds';
import { isRejectedUpload, type UploadEntry, type UploadQueueState } from '../../store/uploadQueue';
import { useReplicaState } from '../records/useRecords';

export type RecordSyncState = 'synced' | 'pending' | 'conflict';

export function useUploadQueueState<Selection>(
  selectState: (state: UploadQueueState) => Selection,
): Selection {
  return useStore(useSyncClient().uploads.store, selectState);
}

/** Lists the uploads that are changes of their own. A file and the queued mutation that links it are one change. */
export function useStandaloneUploads(): readonly UploadEntry[] {
  const entries = useUploadQueueState((state) => state.entries);
  const queue = useReplicaState((state) => (entries.length > 0 ? state.queue : null));
  return useMemo(() => {
    const isQueuedId = createQueuedIdMatcher(queue ?? []);
    return entries.filter(({ id }) => !isQueuedId(id));
  }, [entries, queue]);
}

export function usePendingCount(): number {
  const uploadCount = useStandaloneUploads().filter((entry) => !isRejectedUpload(entry)).length;
  return useReplicaState((state) => state.queue.filter(isPending).length) + uploadCount;
}

export function useConflictCount(): number {
  const uploadCount = useStandaloneUploads().filter(isRejectedUpload).length;
  return useReplicaState((state) => state.queue.filter(isConflict).length) + uploadCount;
}

function getSyncState<Entry>(entries: Entry[], isRejected: (entry: Entry) => boolean): RecordSyncState {
  if (entries.some(isRejected)) return 'conflict';
  return entries.length > 0 ? 'pending' : 'synced';
}

export function useRecordSyncState(recordId: string): RecordSyncState {
  const mutationState = useReplicaState(({ queue }) =>
    getSyncState(
      queue.filter(({ mutation }) => getMutationTarget(mutation).id === recordId),
      isConflict,
    ),
  );
  const uploadState = useUploadQueueState(({ entries }) =>
    getSyncState(
      entries.filter((entry) => entry.recordId === recordId),
      isRejectedUpload,
    ),
  );
  return mutationState === 'synced' || uploadState === 'conflict' ? uploadState : mutationState;
}

/** Tells whether the mutation that made an activity entry, and shares its id, has yet to reach the server. */
export function useIsMutationPending(mutationId: string): boolean {
  return useReplicaState(({ queue }) =>
    queue.some((entry) => entry.mutation.id === mutationId && isPending(entry)),
  );
}

export function useIsChecklistItemPending(itemId: string): boolean {
  return useReplicaState(({ queue }) =>
    queue
      .filter(isPending)
      .some(({ mutation }) => mutation.type === 'checklist_item.set_done' && mutation.payload.id === itemId),
  );
}
