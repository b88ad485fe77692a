import { MediaCache } from './mediaCache';
import { SyncScheduler } from './syncScheduler';
import { runUploadCycle } from './uploadCycle';
import { listOfflineMediaIds } from '../domain/workOrders/attachments';
import type { ApiClient } from '../services/apiClient';
import type { AppServices } from '../services/appServices';
import { createFileStore } from '../services/media/fileStore';
import { createNamespacedStorage, type KeyValueStorage } from '../services/storage/keyValueStorage';
import { createQueuedIdMatcher } from '../store/queuedIds';
import type { Replica } from '../store/replica';
import { UploadQueue, UPLOADS_TOPIC } from '../store/uploadQueue';
import type { Unsubscribe } from '../types/subscriptions';

const MAX_CACHE_BYTES = 500 * 1024 * 1024;

type MediaSyncOptions = Pick<AppServices, 'connectivity' | 'coordinator'> & {
  userId: string;
  api: ApiClient;
  replica: Replica;
  memberStorage: KeyValueStorage;
};

/** Uploads and downloads one member's files. Each has its own scheduler, so neither delays a mutation. */
export class MediaSync {
  readonly uploads: UploadQueue;
  readonly cache: MediaCache;
  private readonly uploadScheduler: SyncScheduler;
  private readonly downloadScheduler: SyncScheduler;
  private subscriptions: Unsubscribe[] = [];
  private offlineIds: string[] = [];

  constructor(private readonly options: MediaSyncOptions) {
    const { userId, api, replica, memberStorage, coordinator } = options;
    const fileStore = createFileStore(userId);
    this.cache = new MediaCache(api, fileStore);
    this.uploads = new UploadQueue({
      storage: createNamespacedStorage(memberStorage, 'uploads/'),
      fileStore,
      runLocked: (task) => replica.runLocked('upload-queue', task),
      notifyPeers: () => coordinator.notifyPeers(UPLOADS_TOPIC),
    });
    this.uploadScheduler = this.createScheduler('upload-cycle', (signal) =>
      runUploadCycle({ api, uploads: this.uploads, fileStore, signal }),
    );
    this.downloadScheduler = this.createScheduler('download-cycle', () =>
      this.cache.prefetchFiles(this.offlineIds),
    );
  }

  startSyncing(): void {
    const { connectivity, coordinator, replica } = this.options;
    this.subscriptions = [
      connectivity.subscribe((isConnected) => {
        this.uploadScheduler.handleConnectivityChange(isConnected);
        this.downloadScheduler.handleConnectivityChange(isConnected);
      }),
      coordinator.subscribe(UPLOADS_TOPIC, () => void this.uploads.readEntries()),
      replica.store.subscribe(({ serverView }, previousState) => {
        if (serverView.active !== previousState.serverView.active) this.updateOfflineIds();
      }),
    ];
    this.updateOfflineIds();
    void this.evictFiles(MAX_CACHE_BYTES, this.offlineIds);
    this.requestUploads();
  }

  stopSyncing(): void {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.uploadScheduler.stopSyncing();
    this.downloadScheduler.stopSyncing();
    this.cache.stopDownloads();
  }

  requestUploads(): void {
    void this.uploadScheduler.requestSync();
  }

  async retryUpload(id: string): Promise<void> {
    await this.uploads.setRejection(id, null);
    this.requestUploads();
  }

  clearCache(): Promise<void> {
    return this.evictFiles(0, []);
  }

  /** Never removes a file that is unsent, or that a pending or rejected mutation refers to. */
  private evictFiles(maxBytes: number, retainedIds: string[]): Promise<void> {
    return this.uploads.runWithEntries((entries) => {
      const protectedIds = new Set([...retainedIds, ...entries.map(({ id }) => id)]);
      const isQueuedId = createQueuedIdMatcher(this.options.replica.store.getState().queue);
      return this.cache.evictFiles(maxBytes, (id) => protectedIds.has(id) || isQueuedId(id));
    });
  }

  private updateOfflineIds(): void {
    const { replica, userId } = this.options;
    const previousIds = new Set(this.offlineIds);
    this.offlineIds = listOfflineMediaIds(replica.store.getState().serverView, userId);
    if (this.offlineIds.some((id) => !previousIds.has(id))) void this.downloadScheduler.requestSync();
  }

  private createScheduler(lockName: string, runCycle: (signal: AbortSignal) => Promise<void>): SyncScheduler {
    return new SyncScheduler(async (signal) => {
      await this.options.replica.runLocked(lockName, () => runCycle(signal));
      return false;
    });
  }
}
