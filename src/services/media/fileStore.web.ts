import { createStore, delMany, entries, get, set } from 'idb-keyval';

import type { FileStore } from './fileStoreTypes';
import { readFileBytes } from './localFile';
import { StorageWriteError } from '../storage/keyValueStorage';

type StoredBlob = { blob: Blob; storedAt: number };

export function createFileStore(userId: string): FileStore {
  const store = createStore(`tappet-media-${userId}`, 'files');
  const objectUrls = new Map<string, string>();

  async function writeFile(key: string, bytes: Uint8Array<ArrayBuffer>, mimeType: string): Promise<void> {
    const value: StoredBlob = { blob: new Blob([bytes], { type: mimeType }), storedAt: Date.now() };
    try {
      await set(key, value, store);
    } catch (error) {
      throw new StorageWriteError(error);
    }
  }

  return {
    writeFile,
    // A picked File only refers to the file on disk, which can change before it is uploaded.
    copyFile: async (key, source) => writeFile(key, await readFileBytes(source), source.mimeType),
    async findFile(key) {
      const { blob } = (await get<StoredBlob>(key, store)) ?? {};
      if (!blob) return null;
      const uri = objectUrls.get(key) ?? URL.createObjectURL(blob);
      objectUrls.set(key, uri);
      return { uri, mimeType: blob.type, blob };
    },
    async listFiles() {
      const storedBlobs = await entries<string, StoredBlob>(store);
      return storedBlobs.map(([key, { blob, storedAt }]) => ({ key, byteCount: blob.size, storedAt }));
    },
    async removeFiles(keys) {
      await delMany(keys, store);
      for (const key of keys) {
        URL.revokeObjectURL(objectUrls.get(key) ?? '');
        objectUrls.delete(key);
      }
    },
  };
}
