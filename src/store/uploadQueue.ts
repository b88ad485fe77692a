import { createStore } from 'zustand/vanilla';

import type { FileStore } from '../services/media/fileStoreTypes';
import { readJsonItems, writeJson, type KeyValueStorage } from '../services/storage/keyValueStorage';
import type { AttachmentFields, MediaFile } from '../types/media';

export const UPLOADS_TOPIC = 'uploads';

export type NewUpload = {
  file: MediaFile;
  /** The file in the user's words, such as "Photo for #1042". */
  description: string;
  /** The record that shows this upload's pending badge. */
  recordId?: string;
  /** Set for a work order's attachment, so that a refused file can be attached to another one. */
  attachmentFields?: AttachmentFields;
};

export type UploadEntry = Omit<NewUpload, 'file'> & {
  /** The media id, which is also the file's key in the file store. */
  id: string;
  /** Entries are sent in ascending order of position. */
  position: number;
  /** Why the server refused the file, in the user's words. Such an entry waits for the user. */
  rejectionMessage: string | null;
};

/** The latest attempt of this instance: running while `errorMessage` is null, otherwise failed. */
export type UploadAttempt = { progress: number; errorMessage: string | null; failedAt?: number };

export type UploadQueueState = {
  entries: readonly UploadEntry[];
  attempts: Partial<Record<string, UploadAttempt>>;
};

export type UploadQueueOptions = {
  storage: KeyValueStorage;
  fileStore: FileStore;
  /** Runs `task` while no other instance changes the queue. */
  runLocked(task: () => Promise<void>): Promise<void>;
  notifyPeers(): void;
};

export function isRejectedUpload(entry: UploadEntry): boolean {
  return entry.rejectionMessage !== null;
}

/** The files that the server has not confirmed, one storage key each. */
export class UploadQueue {
  readonly store = createStore<UploadQueueState>(() => ({ entries: [], attempts: {} }));

  constructor(private readonly options: UploadQueueOptions) {}

  readEntries(): Promise<void> {
    return this.runWithEntries(async () => {});
  }

  /** Runs `task` with the stored entries, which no instance can change until it ends. */
  runWithEntries(task: (entries: readonly UploadEntry[]) => Promise<void>): Promise<void> {
    return this.options.runLocked(async () => task(await this.publishEntries()));
  }

  /** Copies the files to durable storage, then stores their entries. It adds all of them or none. */
  addEntries(uploads: NewUpload[]): Promise<void> {
    const { storage, fileStore } = this.options;
    return this.changeEntries(async (entries) => {
      const firstPosition = (entries.at(-1)?.position ?? 0) + 1;
      const newEntries = uploads.map(({ file: { id }, ...fields }, index): UploadEntry => ({
        ...fields,
        id,
        position: firstPosition + index,
        rejectionMessage: null,
      }));
      try {
        for (const { file } of uploads) await fileStore.copyFile(file.id, file);
        await storage.setItems(newEntries.map((entry) => [entry.id, JSON.stringify(entry)]));
      } catch (error) {
        await fileStore.removeFiles(newEntries.map(({ id }) => id));
        throw error;
      }
    });
  }

  /** The files stay in the file store as cached media. */
  removeEntries(ids: string[]): Promise<void> {
    return this.changeEntries(() => this.options.storage.removeItems(ids));
  }

  setRejection(id: string, rejectionMessage: string | null): Promise<void> {
    return this.changeEntries(async (entries) => {
      const entry = entries.find((other) => other.id === id);
      if (entry) await writeJson(this.options.storage, id, { ...entry, rejectionMessage });
    });
  }

  setAttempt(id: string, attempt: UploadAttempt | undefined): void {
    this.store.setState(({ attempts }) => ({ attempts: { ...attempts, [id]: attempt } }));
  }

  private changeEntries(task: (entries: readonly UploadEntry[]) => Promise<void>): Promise<void> {
    return this.runWithEntries(async (entries) => {
      await task(entries);
      await this.publishEntries();
      this.options.notifyPeers();
    });
  }

  private async publishEntries(): Promise<UploadEntry[]> {
    const { storage } = this.options;
    const entries = await readJsonItems<UploadEntry>(storage, await storage.listKeys(''));
    entries.sort((left, right) => left.position - right.position);
    if (JSON.stringify(entries) !== JSON.stringify(this.store.getState().entries))
      this.store.setState({ entries });
    return entries;
  }
}
