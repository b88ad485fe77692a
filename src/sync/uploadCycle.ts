import type { ApiClient } from '../services/apiClient';
import { ApiError, hasErrorCode, NETWORK_ERROR_CODE } from '../services/apiError';
import { describeError } from '../services/describeError';
import { appendDocument } from '../services/files/pickDocument';
import { getFileExtension } from '../services/media/fileExtensions';
import type { FileStore } from '../services/media/fileStoreTypes';
import { isRejectedUpload, type UploadQueue, type UploadQueueState } from '../store/uploadQueue';
import type { LocalFile } from '../types/media';
import { MINUTE_MS } from '../utils/duration';

export type UploadDependencies = {
  api: ApiClient;
  uploads: UploadQueue;
  fileStore: FileStore;
  signal?: AbortSignal;
};

export const TRANSFER_TIMEOUT_MS = 15 * MINUTE_MS;

/** Sending the same file again gives the same answer. */
const REJECTION_STATUSES: (number | null)[] = [403, 404, 410, 413, 415, 422];

/** Tries each waiting file once, or until the connection fails. The first failure is thrown at the end. */
export async function runUploadCycle(dependencies: UploadDependencies): Promise<void> {
  const { uploads, signal } = dependencies;
  const errorsById = new Map<string, unknown>();
  await uploads.readEntries();
  while (!signal?.aborted) {
    const id = listWaitingIds(uploads.store.getState()).find((otherId) => !errorsById.has(otherId));
    if (!id) break;
    try {
      await uploadEntry(dependencies, id);
      uploads.setAttempt(id, undefined);
    } catch (error) {
      errorsById.set(id, error);
      uploads.setAttempt(id, { progress: 0, errorMessage: describeError(error), failedAt: Date.now() });
      if (hasErrorCode(error, NETWORK_ERROR_CODE)) break;
    }
  }
  const [firstError] = errorsById.values();
  if (firstError) throw firstError;
}

/** Puts the latest failure last, so that a file that always breaks the connection blocks no other. */
function listWaitingIds({ entries, attempts }: UploadQueueState): string[] {
  const getFailureTime = (id: string): number => attempts[id]?.failedAt ?? 0;
  return entries
    .filter((entry) => !isRejectedUpload(entry))
    .map(({ id }) => id)
    .sort((left, right) => getFailureTime(left) - getFailureTime(right));
}

async function uploadEntry(dependencies: UploadDependencies, id: string): Promise<void> {
  const { uploads, fileStore } = dependencies;
  const file = await fileStore.findFile(id);
  if (!file) return uploads.setRejection(id, 'This file is no longer on this device');
  try {
    await sendFile(dependencies, id, file);
  } catch (error) {
    if (!(error instanceof ApiError && REJECTION_STATUSES.includes(error.status))) throw error;
    return uploads.setRejection(id, describeError(error));
  }
  await uploads.removeEntries([id]);
}

async function sendFile(
  { api, uploads, signal }: UploadDependencies,
  id: string,
  { uri, mimeType, blob }: LocalFile,
): Promise<void> {
  const body = new FormData();
  body.append('id', id);
  appendDocument(body, 'file', {
    uri,
    mimeType,
    blob,
    name: id + getFileExtension(mimeType),
    size: undefined,
  });
  const { data, status } = await api.http.post<{ storagePath?: string } | null>('/media', body, {
    signal,
    timeout: TRANSFER_TIMEOUT_MS,
    headers: { 'Content-Type': 'multipart/form-data' },
    onUploadProgress: ({ progress = 0 }) => uploads.setAttempt(id, { progress, errorMessage: null }),
  });
  // A Wi-Fi sign-in page also answers 200.
  if (!data?.storagePath)
    throw new ApiError({ code: 'server_error', message: 'The upload response has no storagePath' }, status);
}
