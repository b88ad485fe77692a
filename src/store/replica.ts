import { createStore } from 'zustand/vanilla';

import type { HistoryScan } from './historyScan';
import { checkStorageVersion } from './memberStorage';
import { MutationQueue, type QueueEntry } from './mutationQueue';
import { buildQueueEntries, listPendingMutations, overlayPendingMutations } from './pendingChanges';
import { RecordCache } from './recordCache';
import type { RecordChanges } from './recordChanges';
import { EMPTY_MANIFEST, RecordLog, type Manifest, type PullProgress } from './recordLog';
import type { IndexedCollection } from '../domain/historyIndexes';
import { getMutationTarget, type MemberIdentity } from '../domain/mutations';
import { findRecord, NO_IDS, type RecordView } from '../domain/recordMaps';
import type { InstanceCoordinator } from '../services/appServices';
import { createNamespacedStorage, type KeyValueStorage } from '../services/storage/keyValueStorage';
import type { CollectionName, MutationInput, Schemas } from '../types/api';
import { Mutex } from '../utils/mutex';

export const REPLICA_TOPIC = 'replica';

export type ReplicaState = {
  /** The records as the server last sent them. */
  serverView: RecordView;
  /** `serverView` with the pending mutations applied on top. */
  view: RecordView;
  queue: readonly QueueEntry[];
  progress: PullProgress;
  /** The chunks that each log has in storage. */
  chunkRanges: Manifest['ranges'];
  /** The collections whose whole stored history is in memory. */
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
    chunkRanges: EMPTY_MANIFEST.ranges,
    loadedHistory: [],
  }));
  private readonly cache: RecordCache;
  private readonly queue: MutationQueue;
  private readonly queueMutex = new Mutex();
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
    await this.runLocked('queue', () => this.queueMutex.runExclusive(() => this.queue.readEntries()));
    await this.runLocked('records', () => this.cache.readNewChunks());
    await this.readRequiredHistory();
  }

  /** Reads the whole stored history of `collection` into memory and keeps it current from then on. */
  async loadHistory(collection: CollectionName): Promise<void> {
    this.requestedHistory.add(collection);
    await this.readRequiredHistory();
  }

  /** Reads one record from stored history, if it is there, and keeps it current from then on. */
  loadHistoryRecord(collection: CollectionName, id: string): Promise<void> {
    return this.readHistory(() => this.cache.history.readRecords(collection, [{ id, changeSequence: 0 }]));
  }

  /** Publishes the records that `scan` finds, batch by batch, until it ends or `signal` aborts. */
  async runHistoryScan<Name extends IndexedCollection>(
    scan: HistoryScan<Name>,
    signal?: AbortSignal,
  ): Promise<void> {
    let hasMore = true;
    while (hasMore && !signal?.aborted) {
      hasMore = await this.readHistory(() => scan.readBatch(this.cache.history, this.store.getState().view));
    }
  }

  /** Only adds keys that no other instance knows, so it does not wait for the lock that instances share. */
  saveMutations(inputs: MutationInput[]): Promise<void> {
    const { identity, generateId, getCurrentTime } = this.options;
    const now = getCurrentTime();
    return this.writeQueue(async () => {
      this.publishState();
      const { view, queue } = this.store.getState();
      const saved = buildQueueEntries(inputs, { view, queue, identity, now, generateId });
      await this.queue.writeEntries(saved.entries);
      // Unless records arrived meanwhile, the earlier mutations need not be applied again.
      if (this.store.getState().view === view)
        this.store.setState({ view: saved.view, queue: this.queue.entries });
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
    return this.runLocked('queue', () => this.writeQueue(task));
  }

  private writeQueue(task: () => Promise<void>): Promise<void> {
    return this.queueMutex.runExclusive(async () => {
      await task();
      this.publishState();
      this.options.coordinator.notifyPeers(REPLICA_TOPIC);
    });
  }

  private async changeRecords(task: () => Promise<void>): Promise<void> {
    await this.runLocked('records', task);
    this.options.coordinator.notifyPeers(REPLICA_TOPIC);
    await this.readRequiredHistory();
  }

  private async readHistory<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = await this.runLocked('records', task);
    this.publishState();
    return result;
  }

  /** Publishes the state, then reads the targets of pending mutations and the collections that loadHistory named. */
  private async readRequiredHistory(): Promise<void> {
    this.publishState();
    for (const { collection, id } of listPendingMutations(this.queue.entries).map(getMutationTarget)) {
      const { view } = this.store.getState();
      if (!view.deletedIds.has(id) && !findRecord(view, collection, id))
        await this.loadHistoryRecord(collection, id);
    }
    for (const collection of this.requestedHistory) {
      while (this.cache.history.hasUnreadChunks(collection)) {
        await this.readHistory(() => this.cache.history.readChunkBatch(collection));
      }
    }
  }

  private publishState(): void {
    const { active, progress, chunkRanges } = this.cache;
    const history = this.cache.history.records;
    const queue = this.queue.entries;
    const loadedHistory = [...this.requestedHistory].filter(
      (collection) => !this.cache.history.hasUnreadChunks(collection),
    );
    const previous = this.store.getState();
    if (
      previous.serverView.active === active &&
      previous.serverView.history === history &&
      previous.queue === queue
    ) {
      const isUnchanged =
        previous.progress === progress &&
        previous.chunkRanges === chunkRanges &&
        previous.loadedHistory.join() === loadedHistory.join();
      if (!isUnchanged) this.store.setState({ progress, chunkRanges, loadedHistory });
      return;
    }
    const serverView = { active, history, deletedIds: NO_IDS };
    const view = overlayPendingMutations(serverView, queue, this.options.identity);
    this.store.setState({ serverView, view, queue, progress, chunkRanges, loadedHistory });
  }
}
