import { Directory, File, Paths } from 'expo-file-system';

import { FILE_EXTENSIONS, getFileExtension } from './fileExtensions';
import type { FileStore } from './fileStoreTypes';
import { generateId } from '../../utils/ids';
import { StorageWriteError } from '../storage/keyValueStorage';

function getKey(file: File): string {
  return file.name.slice(0, -file.extension.length);
}

/** Uses the document directory, which the system never clears. iOS finds a file's type by its extension. */
export function createFileStore(userId: string): FileStore {
  const directory = new Directory(Paths.document, 'media', userId);

  function listDirectory(): File[] {
    return directory.exists ? directory.list().filter((entry) => entry instanceof File) : [];
  }

  /** Fills a temporary file first, so that a crash never leaves a partial file under `key`. */
  async function storeFile(key: string, mimeType: string, fillFile: (file: File) => unknown): Promise<void> {
    const file = new File(Paths.cache, generateId());
    try {
      await fillFile(file);
      directory.create({ intermediates: true, idempotent: true });
      await file.move(new File(directory, key + getFileExtension(mimeType)), { overwrite: true });
    } catch (error) {
      if (file.exists) file.delete();
      throw new StorageWriteError(error);
    }
  }

  return {
    copyFile: (key, { uri, mimeType }) => storeFile(key, mimeType, (file) => new File(uri).copy(file)),
    writeFile: (key, bytes, mimeType) =>
      storeFile(key, mimeType, (file) => {
        file.create();
        file.write(bytes);
      }),
    async findFile(key) {
      for (const [mimeType, extension] of Object.entries(FILE_EXTENSIONS)) {
        const file = new File(directory, key + extension);
        if (file.exists) return { uri: file.uri, mimeType };
      }
      return null;
    },
    listFiles: async () =>
      listDirectory().map((file) => ({
        key: getKey(file),
        byteCount: file.size,
        storedAt: file.lastModified ?? 0,
      })),
    async removeFiles(keys) {
      const removedKeys = new Set(keys);
      for (const file of listDirectory()) if (removedKeys.has(getKey(file))) file.delete();
    },
  };
}
