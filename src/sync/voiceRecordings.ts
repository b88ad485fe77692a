import { createStore } from 'zustand/vanilla';

import { buildAttachmentChanges } from './attachmentChanges';
import type { SyncClient } from './syncClient';
import { MAX_VOICE_NOTE_SECONDS } from '../domain/media/voiceNotes';
import { findRecord } from '../domain/recordMaps';
import { readRecording, removeRecording } from '../services/media/recordingFiles';
import {
  createNamespacedStorage,
  readJson,
  readJsonItems,
  writeJson,
  type KeyValueStorage,
} from '../services/storage/keyValueStorage';
import type { WorkOrder } from '../types/api';

/** Audio that is not attached to its work order yet. `id` becomes the attachment's id. */
export type Recording = {
  id: string;
  recordingKey: string;
  workOrder: Pick<WorkOrder, 'id' | 'title'>;
  levels?: number[];
};

export type RunningRecording = {
  /** Resolves to false if no audio was recorded. */
  saveNote(levels: number[]): Promise<boolean>;
  discardNote(): Promise<void>;
};

/** Keeps each recording on the device from its start until it is attached, across crashes and failed saves. */
export class VoiceRecordings {
  /** The recordings whose last save failed, by id. */
  readonly store = createStore<Partial<Record<string, Recording>>>(() => ({}));
  private readonly storage: KeyValueStorage;

  constructor(private readonly client: SyncClient) {
    this.storage = createNamespacedStorage(client.memberStorage, 'recordings/');
  }

  /** Holds the recording's lock until it ends, so that another tab does not save it meanwhile. */
  async beginRecording(recording: Recording): Promise<RunningRecording> {
    await writeJson(this.storage, recording.id, recording);
    const releaseLock = await new Promise<() => void>((resolveAcquired) => {
      void this.runLocked(recording, () => new Promise<void>((resolve) => resolveAcquired(resolve)));
    });
    return {
      saveNote: (levels) => this.attachRecording({ ...recording, levels }).finally(releaseLock),
      discardNote: () => this.deleteRecording(recording).finally(releaseLock),
    };
  }

  async listRecordings(): Promise<Recording[]> {
    return readJsonItems<Recording>(this.storage, await this.storage.listKeys(''));
  }

  /** Attaches a recording that has ended. Resolves to false if it has no audio or another tab attached it. */
  recoverRecording(recording: Recording): Promise<boolean> {
    return this.runLocked(recording, async () => {
      if ((await readJson(this.storage, recording.id)) && !this.isAttached(recording))
        return this.attachRecording(recording);
      await this.deleteRecording(recording);
      return false;
    });
  }

  private async attachRecording(recording: Recording): Promise<boolean> {
    const { id, recordingKey, workOrder, levels } = recording;
    try {
      const audio = await readRecording(recordingKey);
      if (audio) {
        const durationSec = Math.min(MAX_VOICE_NOTE_SECONDS, Math.round(audio.durationSec) || 1);
        const note = { kind: 'voice' as const, file: { ...audio.file, id }, durationSec, levels };
        const { uploads, inputs } = buildAttachmentChanges(workOrder, [note]);
        await this.client.saveWithFiles(uploads, inputs);
      }
      await this.deleteRecording(recording);
      return audio !== null;
    } catch (error) {
      this.store.setState({ [id]: recording });
      throw error;
    }
  }

  private async deleteRecording({ id, recordingKey }: Recording): Promise<void> {
    await removeRecording(recordingKey);
    await this.storage.removeItems([id]);
    this.store.setState({ [id]: undefined });
  }

  private isAttached({ id, workOrder }: Recording): boolean {
    const record = findRecord(this.client.replica.store.getState().view, 'workOrders', workOrder.id);
    return record?.attachments.some((attachment) => attachment.id === id) ?? false;
  }

  private runLocked<Result>({ id }: Recording, task: () => Promise<Result>): Promise<Result> {
    return this.client.replica.runLocked(`recording/${id}`, task);
  }
}

const instancesByClient = new WeakMap<SyncClient, VoiceRecordings>();

export function getVoiceRecordings(client: SyncClient): VoiceRecordings {
  const recordings = instancesByClient.get(client) ?? new VoiceRecordings(client);
  instancesByClient.set(client, recordings);
  return recordings;
}
