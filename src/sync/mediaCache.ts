import { TRANSFER_TIMEOUT_MS } from './uploadCycle';
import type { ApiClient } from '../services/apiClient';
import { ApiError, hasErrorCode } from '../services/apiError';
import type { FileStore } from '../services/media/fileStoreTypes';
import type { LocalFile, MediaSize } from '../types/media';

const NOT_FOUND_STATUS = 404;

/** Gives media files from the device, and downloads and keeps those that it lacks. */
export class MediaCache {
  private readonly downloads = new Map<string, Promise<void>>();
  private readonly abortController = new AbortController();

  constructor(
    private readonly api: ApiClient,
    private readonly fileStore: FileStore,
  ) {}

  /** Resolves to null if neither the device nor the server has the file. A full file serves as its thumbnail. */
  async getFile(id: string, size: MediaSize = 'full'): Promise<LocalFile | null> {
    const key = size === 'full' ? id : `${id}-${size}`;
    const storedFile = (await this.fileStore.findFile(key)) ?? (await this.fileStore.findFile(id));
    if (storedFile) return storedFile;
    const download =
      this.downloads.get(key) ?? this.downloadFile(id, size, key).finally(() => this.downloads.delete(key));
    this.downloads.set(key, download);
    await download;
    return this.fileStore.findFile(key);
  }

  /** Downloads one file at a time, so that sync and uploads keep most of the connection. */
  async prefetchFiles(ids: string[]): Promise<void> {
    if (ids.length === 0) return;
    const storedKeys = new Set((await this.fileStore.listFiles()).map(({ key }) => key));
    for (const id of ids.filter((otherId) => !storedKeys.has(otherId))) {
      try {
        await this.getFile(id);
      } catch (error) {
        // The next cycle asks again for a file that the server failed to send.
        if (!hasErrorCode(error, 'server_error')) throw error;
      }
    }
  }

  /** Removes the oldest files that are not protected, until those that remain fit in `maxBytes`. */
  async evictFiles(maxBytes: number, isProtected: (id: string) => boolean): Promise<void> {
    const files = (await this.fileStore.listFiles()).filter(({ key }) => !isProtected(key));
    const evictedKeys: string[] = [];
    let totalBytes = 0;
    for (const { key, byteCount } of files.sort((left, right) => right.storedAt - left.storedAt)) {
      totalBytes += byteCount;
      if (totalBytes >= maxBytes) evictedKeys.push(key);
    }
    await this.fileStore.removeFiles(evictedKeys);
  }

  stopDownloads(): void {
    this.abortController.abort();
  }

  private async downloadFile(id: string, size: MediaSize, key: string): Promise<void> {
    try {
      const { data, headers } = await this.api.http.get<ArrayBuffer>(`/media/${id}`, {
        params: { size },
        responseType: 'arraybuffer',
        timeout: TRANSFER_TIMEOUT_MS,
        signal: this.abortController.signal,
      });
      const mimeType = String(headers['content-type']);
      // A Wi-Fi sign-in page must not be cached as the file.
      if (!mimeType.startsWith('text/')) await this.fileStore.writeFile(key, new Uint8Array(data), mimeType);
    } catch (error) {
      if (!(error instanceof ApiError && error.status === NOT_FOUND_STATUS)) throw error;
    }
  }
}
