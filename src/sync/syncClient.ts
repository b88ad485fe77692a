import type { MediaCache } from './mediaCache';
import { MediaSync } from './mediaSync';
import { runSyncCycle, SYNC_LOCK } from './syncCycle';
import { SyncScheduler } from './syncScheduler';
import type { MemberIdentity } from '../domain/mutations';
import { createApiClient, type ApiClient } from '../services/apiClient';
import type { AppServices } from '../services/appServices';
import type { KeyValueStorage } from '../services/storage/keyValueStorage';
import { createMemberStorage } from '../store/memberStorage';
import { Replica, REPLICA_TOPIC } from '../store/replica';
import type { SessionStore } from '../store/sessionStore';
import type { NewUpload, UploadQueue } from '../store/uploadQueue';
import type { MutationInput } from '../types/api';
import type { Unsubscribe } from '../types/subscriptions';
import { generateId } from '../utils/ids';

/** Everything that belongs to one signed-in member: their API client, storage, replica and sync. */
export class SyncClient {
  readonly api: ApiClient;
  readonly memberStorage: KeyValueStorage;
  readonly replica: Replica;
  readonly scheduler: SyncScheduler;
  readonly uploads: UploadQueue;
  readonly media: MediaCache;
  private readonly mediaSync: MediaSync;
  private subscriptions: Unsubscribe[] = [];

  constructor(
    private readonly services: AppServices,
    private readonly sessionStore: SessionStore,
    readonly identity: MemberIdentity,
  ) {
    this.api = createApiClient({
      serverUrl: sessionStore.store.getState().serverUrl,
      adapter: services.httpAdapter,
      getToken: () => this.getToken(),
      onUnauthorized: () => sessionStore.markExpired(),
      onDeactivated: () => void this.endDeactivatedSession(),
    });
    this.memberStorage = createMemberStorage(services.storage, identity.userId);
    this.replica = new Replica({
      identity,
      memberStorage: this.memberStorage,
      coordinator: services.coordinator,
      generateId,
      getCurrentTime: () => Date.now(),
    });
    this.scheduler = new SyncScheduler((signal) =>
      runSyncCycle({ api: this.api, replica: this.replica, getCurrentTime: () => Date.now(), signal }),
    );
    this.mediaSync = new MediaSync({
      userId: identity.userId,
      api: this.api,
      replica: this.replica,
      memberStorage: this.memberStorage,
      connectivity: services.connectivity,
      coordinator: services.coordinator,
    });
    this.uploads = this.mediaSync.uploads;
    this.media = this.mediaSync.cache;
  }

  startSyncing(): void {
    const { connectivity, coordinator, openChangeSocket } = this.services;
    const requestSync = (): void => void this.scheduler.requestSync();
    this.subscriptions = [
      connectivity.subscribe((isConnected) => this.scheduler.handleConnectivityChange(isConnected)),
      coordinator.subscribe(REPLICA_TOPIC, () => void this.replica.readStorage()),
      openChangeSocket({ baseUrl: this.api.baseUrl, getToken: this.api.getToken, onChange: requestSync }),
      this.sessionStore.store.subscribe((state, previousState) => {
        if (state.session && state.session.token !== previousState.session?.token) requestSync();
      }),
      this.scheduler.store.subscribe(({ errorMessage }, previousStatus) => {
        if (errorMessage === null && previousStatus.errorMessage !== null) this.mediaSync.requestUploads();
      }),
    ];
    requestSync();
    this.mediaSync.startSyncing();
  }

  stopSyncing(): void {
    this.subscriptions.splice(0).forEach((unsubscribe) => unsubscribe());
    this.scheduler.stopSyncing();
    this.mediaSync.stopSyncing();
  }

  /** Resolves once `inputs` are stored on the device. They are sent in the background. */
  async saveMutations(inputs: MutationInput[]): Promise<void> {
    await this.replica.saveMutations(inputs);
    void this.scheduler.requestSync();
  }

  /** Stores the files first, so that no stored mutation refers to a file that a restart could lose. */
  async saveWithFiles(uploads: NewUpload[], inputs: MutationInput[]): Promise<void> {
    await this.uploads.addEntries(uploads);
    try {
      await this.saveMutations(inputs);
    } catch (error) {
      await this.uploads.removeEntries(uploads.map(({ file }) => file.id));
      throw error;
    }
    this.mediaSync.requestUploads();
  }

  retryUpload(mediaId: string): Promise<void> {
    return this.mediaSync.retryUpload(mediaId);
  }

  async retryConflicts(mutationIds: string[]): Promise<void> {
    await this.replica.retryConflicts(mutationIds);
    void this.scheduler.requestSync();
  }

  /** Stops syncing and removes the cached records and files. Unsent changes stay for the member's next sign-in. */
  async clearRecords(): Promise<void> {
    this.stopSyncing();
    await this.replica.runLocked(SYNC_LOCK, () => this.replica.replaceRecords([]));
    await this.mediaSync.clearCache();
  }

  /** Removes the records before the token, so that the next launch repeats an interrupted removal. */
  private async endDeactivatedSession(): Promise<void> {
    await this.clearRecords();
    await this.sessionStore.clearSession();
    this.sessionStore.markDeactivated();
  }

  /** Never returns another member's token, which another tab can store at any time. */
  private getToken(): string | null {
    const { session } = this.sessionStore.store.getState();
    return session?.member.userId === this.identity.userId ? session.token : null;
  }
}
