import { AxiosError, getAdapter, type AxiosAdapter } from 'axios';

import { openReplica } from '../../dev/factories/replica';
import { FakeStorage } from '../../dev/fakes/FakeStorage';
import { findRecord, getCollection } from '../../src/domain/recordMaps';
import { createApiClient } from '../../src/services/apiClient';
import { hasErrorCode, NETWORK_ERROR_CODE } from '../../src/services/apiError';
import type { StorageEntry } from '../../src/services/storage/keyValueStorage';
import type { Replica } from '../../src/store/replica';
import { runSyncCycle } from '../../src/sync/syncCycle';
import type { CollectionName, Mutation, MutationInput, RecordOf } from '../../src/types/api';
import type { MemberApi } from '../support/memberApi';

export type NetworkFault = 'none' | 'lost request' | 'lost response';

class SimulatedCrash extends Error {}

/** Storage whose process dies before a chosen write. */
class CrashingStorage extends FakeStorage {
  remainingWriteCount = Infinity;

  override async setItems(entries: StorageEntry[]): Promise<void> {
    this.countWrite();
    await super.setItems(entries);
  }

  override async removeItems(keys: string[]): Promise<void> {
    this.countWrite();
    await super.removeItems(keys);
  }

  private countWrite(): void {
    if (this.remainingWriteCount === 0) throw new SimulatedCrash();
    this.remainingWriteCount -= 1;
  }
}

function createFaultyAdapter(fault: NetworkFault): AxiosAdapter {
  return async (config) => {
    if (fault === 'lost request') throw new AxiosError(fault);
    const response = await getAdapter('http')(config);
    if (fault === 'lost response') throw new AxiosError(fault);
    return response;
  };
}

/** The app's real replica and sync cycle, with a wrong clock and injectable faults. */
export class SimulatedDevice {
  replica!: Replica;
  /** The mutations whose save was confirmed to the user. */
  readonly savedMutations: Mutation[] = [];
  private readonly storage = new CrashingStorage();

  constructor(
    readonly account: MemberApi,
    private readonly clockOffsetMs: number,
  ) {}

  private readonly getCurrentTime = (): number => Date.now() + this.clockOffsetMs;

  async restartApp(): Promise<void> {
    this.replica = await openReplica({
      identity: this.account.member,
      memberStorage: this.storage,
      getCurrentTime: this.getCurrentTime,
    });
  }

  async saveMutation(input: MutationInput): Promise<void> {
    await this.replica.saveMutations([input]);
    this.savedMutations.push(
      ...this.replica.store
        .getState()
        .queue.slice(-1)
        .map(({ mutation }) => mutation),
    );
  }

  async syncChanges(fault: NetworkFault = 'none'): Promise<void> {
    const {
      serverUrl,
      api: { getToken },
    } = this.account;
    const api = createApiClient({ serverUrl, getToken, adapter: createFaultyAdapter(fault) });
    try {
      while (await runSyncCycle({ api, replica: this.replica, getCurrentTime: this.getCurrentTime }));
    } catch (error) {
      if (fault === 'none' || !hasErrorCode(error, NETWORK_ERROR_CODE)) throw error;
    }
  }

  /** Runs `task`, and restarts the app if it attempts more than `writeCount` storage writes. */
  async runWithWriteLimit(writeCount: number, task: () => Promise<void>): Promise<void> {
    this.storage.remainingWriteCount = writeCount;
    const error: unknown = await task().catch((reason: unknown) => reason);
    this.storage.remainingWriteCount = Infinity;
    if (error instanceof SimulatedCrash) await this.restartApp();
    else if (error) throw error;
  }

  async listRecords<Name extends CollectionName>(collection: Name): Promise<RecordOf<Name>[]> {
    await this.replica.loadHistory(collection);
    const { view } = this.replica.store.getState();
    const ids = new Set([
      ...getCollection(view.active, collection).keys(),
      ...getCollection(view.history, collection).keys(),
    ]);
    return [...ids].flatMap((id) => findRecord(view, collection, id) ?? []);
  }
}
