import { useSyncClient } from '../../context/services';

/** Returns a function that deletes an attachment and drops its upload, if that is still queued. */
export function useDeleteAttachment(): (workOrderId: string, id: string) => Promise<void> {
  const client = useSyncClient();
  return async (workOrderId, id) => {
    await client.saveMutations([{ type: 'attachment.delete', payload: { workOrderId, id } }]);
    await client.uploads.removeEntries([id]);
  };
}
