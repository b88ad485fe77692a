import { getMutationTarget } from '../../domain/mutations';
import { isConflict, isPending } from '../../store/mutationQueue';
import { useReplicaState } from '../records/useRecords';

export type RecordSyncState = 'synced' | 'pending' | 'conflict';

export function usePendingCount(): number {
  return useReplicaState((state) => state.queue.filter(isPending).length);
}

export function useConflictCount(): number {
  return useReplicaState((state) => state.queue.filter(isConflict).length);
}

export function useRecordSyncState(recordId: string): RecordSyncState {
  return useReplicaState((state) => {
    const entries = state.queue.filter(({ mutation }) => getMutationTarget(mutation).id === recordId);
    if (entries.some(isConflict)) return 'conflict';
    return entries.length > 0 ? 'pending' : 'synced';
  });
}
