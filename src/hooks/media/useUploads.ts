import { useSyncClient } from '../../context/services';
import { findRecord } from '../../domain/recordMaps';
import type { UploadAttempt, UploadEntry } from '../../store/uploadQueue';
import { useStandaloneUploads, useUploadQueueState } from '../sync/useQueue';
import { useIsOnline } from '../sync/useSyncStatus';

export type Upload = UploadEntry &
  UploadAttempt & {
    /** A failed upload is retried automatically. A rejected one waits for the user. */
    state: 'waiting' | 'sending' | 'failed' | 'rejected';
  };

function buildUpload(entry: UploadEntry, attempt: UploadAttempt | undefined, isOnline: boolean): Upload {
  const errorMessage = entry.rejectionMessage;
  if (errorMessage !== null) return { ...entry, state: 'rejected', progress: 0, errorMessage };
  if (!attempt || !isOnline) return { ...entry, state: 'waiting', progress: 0, errorMessage };
  return { ...entry, ...attempt, state: attempt.errorMessage === null ? 'sending' : 'failed' };
}

/** Returns the upload of `mediaId` until the server has confirmed it. */
export function useUpload(mediaId: string): Upload | undefined {
  const isOnline = useIsOnline();
  const entry = useUploadQueueState(({ entries }) => entries.find(({ id }) => id === mediaId));
  const attempt = useUploadQueueState(({ attempts }) => attempts[mediaId]);
  return entry && buildUpload(entry, attempt, isOnline);
}

/** Lists the uploads that no queued mutation stands for. */
export function useUploads(): Upload[] {
  const isOnline = useIsOnline();
  const attempts = useUploadQueueState((state) => state.attempts);
  return useStandaloneUploads().map((entry) => buildUpload(entry, attempts[entry.id], isOnline));
}

/** Returns a function that drops an upload and deletes the attachment that was waiting for it. */
export function useDiscardUpload(): (upload: UploadEntry) => Promise<void> {
  const client = useSyncClient();
  return async ({ id, recordId: workOrderId = '' }) => {
    const workOrder = findRecord(client.replica.store.getState().view, 'workOrders', workOrderId);
    if (workOrder?.attachments.some((attachment) => attachment.id === id))
      await client.saveMutations([{ type: 'attachment.delete', payload: { workOrderId, id } }]);
    await client.uploads.removeEntries([id]);
  };
}
