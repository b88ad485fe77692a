import { createStore } from 'zustand/vanilla';

import { checkStorageVersion } from './memberStorage';
import { MutationQueue, type QueueEntry } from './mutationQueue';
import { buildQueueEntries, listPendingMutations, overlayPendingMutations } from './pendingChanges';
import { RecordCache } from './recordCache';
import type { RecordChanges } from './recordChanges';
import { EMPTY_MANIFEST, RecordLog, type PullProgress } from './recordLog';
import { getMutationTarget, type MemberIdentity } from '../domain/mutations';
import { findRecord, NO_IDS, type RecordView } from '../domain/recordMaps';
import type { InstanceCoordinator } from '../services/appServices';
import { createNamespacedStorage, type KeyValueStorage } from '../services/storage/keyValueStorage';
import type { CollectionName, MutationInput, Schemas } from '../types/api';

export const REPLICA_TOPIC = 'replica';

export type ReplicaState = {
  /** The records as the server last sent them. */
  serverView: RecordView;
  /** `serverView` with the pending mutations applied on top. */
  view: RecordView;
  queue: readonly QueueEntry[];
  progress: PullProgress;
  /** The collections that have history in storage. */
  storedHistory: readonly CollectionName[];
  /** The collections whose stored history is in memory. */
  loadedHistory: readonly CollectionName[];
};

export type ReplicaOptions = {
  identity: MemberIdentity;
  memberStorage: KeyValueStorage;
  coordinator: InstanceCoordinator;
  generateId(): string;
  getCurrentTime(): number;
};

const EMPTY_VIEW: RecordView = { active: {}, history: {}, deletedIds: NO_IDS };

/** One member's records and mutation queue on this device. Every change is stored before it is published. */
export class Replica {
  readonly store = createStore<ReplicaState>(() => ({
    serverView: EMPTY_VIEW,
    view: EMPTY_VIEW,
    queue: [],
    progress: EMPTY_MANIFEST.progress,
    storedHistory: [],
    loadedHistory: [],
  }));
  private readonly cache: RecordCache;
  private readonly queue: MutationQueue;
  private readonly requestedHistory = new Set<CollectionName>();

  constructor(private readonly options: ReplicaOptions) {
    this.cache = new RecordCache(new RecordLog(createNamespacedStorage(options.memberStorage, 'records/')));
    this.queue = new MutationQueue(createNamespacedStorage(options.memberStorage, 'queue/'));
  }

  async openStorage(): Promise<void> {
    await checkStorageVersion(this.options.memberStorage);
    await this.readStorage();
  }

  /** Reads what was stored since the last read, by this instance or another. */
  async readStorage(): Promise<void> {
    // Queue first: an entry leaves it only after its records are stored, so no change is missed.
    await this.runLocked('queue', () => this.queue.readEntries());
    await this.runLocked('records', () => this.cache.readNewChunks());
    this.publishState();
    const { view, queue } = this.store.getState();
    for (const { collection, id } of listPendingMutations(queue).map(getMutationTarget)) {
      if (!view.deletedIds.has(id) && !findRecord(view, collection, id))
        this.requestedHistory.add(collection);
    }
    await this.readRequestedHistory();
  }

  /** Reads the stored history of `collection` into memory and keeps it current from then on. */
  async loadHistory(collection: CollectionName): Promise<void> {
    this.requestedHistory.add(collection);
    await this.readRequestedHistory();
  }

  saveMutations(inputs: MutationInput[]): Promise<void> {
    const { identity, generateId, getCurrentTime } = this.options;
    const now = getCurrentTime();
    return this.changeQueue(() => {
      const { view } = this.store.getState();
      return this.queue.writeEntries(
        buildQueueEntries(inputs, { view, queue: this.queue.entries, identity, now, generateId }),
      );
    });
  }

  retryConflicts(mutationIds: string[]): Promise<void> {
    return this.changeQueue(async () => {
      await this.queue.readEntries();
      await this.queue.retryConflicts(mutationIds);
    });
  }

  discardConflicts(mutationIds: string[]): Promise<void> {
    return this.changeQueue(() => this.queue.removeEntries(mutationIds));
  }

  async storePushResults(changes: RecordChanges, results: Schemas['MutationResult'][]): Promise<void> {
    await this.runLocked('records', () => this.cache.storePushedChanges(changes));
    await this.changeQueue(() => this.queue.storeResults(results));
  }

  storePullPage(changes: RecordChanges, progress: PullProgress): Promise<void> {
    return this.changeRecords(() => this.cache.storePulledChanges(changes, progress));
  }

  /** Replaces all records and keeps the queue. */
  replaceRecords(pages: RecordChanges[], progress = EMPTY_MANIFEST.progress): Promise<void> {
    return this.changeRecords(async () => {
      await this.cache.readNewChunks();
      await this.cache.replaceRecords(pages, progress);
    });
  }

  /** Runs `task` under this member's lock `name`, which all instances share. */
  runLocked<Result>(name: string, task: () => Promise<Result>): Promise<Result> {
    return this.options.coordinator.runExclusive(`${this.options.identity.userId}/${name}`, task);
  }

  private changeQueue(task: () => Promise<void>): Promise<void> {
    return this.runLocked('queue', async () => {
      await task();
      this.publishState();
      this.options.coordinator.notifyPeers(REPLICA_TOPIC);
    });
  }

  private async changeRecords(task: () => Promise<void>): Promise<void> {
    await this.runLocked('records', task);
    this.options.coordinator.notifyPeers(REPLICA_TOPIC);
    await this.readRequestedHistory();
  }

  private async readRequestedHistory(): Promise<void> {
    for (const collection of this.requestedHistory) {
      while (this.cache.hasUnreadHistory(collection)) {
        await this.runLocked('records', () => this.cache.readHistoryBatch(collection));
        this.publishState();
      }
    }
    this.publishState();
  }

  private publishState(): void {
    const { active, history, progress, storedHistory } = this.cache;
    const queue = this.queue.entries;
    const loadedHistory = [...this.requestedHistory].filter(
      (collection) => !this.cache.hasUnreadHistory(collection),
    );
    const previous = this.store.getState();
    if (
      previous.serverView.active === active &&
      previous.serverView.history === history &&
      previous.queue === queue
    ) {
      this.store.setState({ progress, storedHistory, loadedHistory });
      return;
    }
    const serverView = { active, history, deletedIds: NO_IDS };
    const view = overlayPendingMutations(serverView, queue, this.options.identity);
    this.store.setState({ serverView, view, queue, progress, storedHistory, loadedHistory });
  }
}
