import type { ApiClient } from '../services/apiClient';
import { ApiError } from '../services/apiError';
import { describeError } from '../services/describeError';
import { appendDocument } from '../services/files/pickDocument';
import { getFileExtension } from '../services/media/fileExtensions';
import type { FileStore } from '../services/media/fileStoreTypes';
import { isRejectedUpload, type UploadQueue } from '../store/uploadQueue';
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

/** Tries each waiting file once. A failure does not stop the others, and is thrown at the end. */
export async function runUploadCycle(dependencies: UploadDependencies): Promise<void> {
  const { uploads, signal } = dependencies;
  const errorsById = new Map<string, unknown>();
  while (!signal?.aborted) {
    await uploads.readEntries();
    const { entries } = uploads.store.getState();
    const entry = entries.find((other) => !isRejectedUpload(other) && !errorsById.has(other.id));
    if (!entry) break;
    try {
      await uploadEntry(dependencies, entry.id);
      uploads.setAttempt(entry.id, undefined);
    } catch (error) {
      errorsById.set(entry.id, error);
      uploads.setAttempt(entry.id, { progress: 0, errorMessage: describeError(error) });
    }
  }
  const [firstError] = errorsById.values();
  if (firstError) throw firstError;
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
