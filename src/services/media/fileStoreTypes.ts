import type { LocalFile } from '../../types/media';

export type StoredFile = { key: string; byteCount: number; storedAt: number };

/** One member's durable files. A write that fails rejects with a StorageWriteError and stores nothing. */
export type FileStore = {
  copyFile(key: string, source: LocalFile): Promise<void>;
  writeFile(key: string, bytes: Uint8Array<ArrayBuffer>, mimeType: string): Promise<void>;
  findFile(key: string): Promise<LocalFile | null>;
  listFiles(): Promise<StoredFile[]>;
  removeFiles(keys: string[]): Promise<void>;
};
