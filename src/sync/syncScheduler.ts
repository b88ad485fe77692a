import { createStore } from 'zustand/vanilla';

import { hasErrorCode, NETWORK_ERROR_CODE } from '../services/apiError';
import { describeError } from '../services/describeError';
import { computeRetryDelayMs } from '../utils/retryDelay';

/** Polling covers a change socket that dropped without notice. */
export const POLL_INTERVAL_MS = 30_000;

export type SyncStatus = {
  isOnline: boolean;
  isSyncing: boolean;
  /** Why the last cycle failed, in the user's words. */
  errorMessage: string | null;
};

/** Runs one cycle and resolves to true when another is needed at once. */
type CycleRunner = (signal: AbortSignal) => Promise<boolean>;

/** Decides when sync cycles run: on request, by polling, and with backoff after a failure. */
export class SyncScheduler {
  readonly store = createStore<SyncStatus>(() => ({ isOnline: true, isSyncing: false, errorMessage: null }));
  private abortController = new AbortController();
  private currentRun: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private isCycleRequested = false;
  private isStopped = false;
  private failureCount = 0;

  constructor(private readonly runCycle: CycleRunner) {}

  /** Resolves when the device has caught up or a cycle has failed. It never rejects. */
  requestSync(): Promise<void> {
    if (this.isStopped) return Promise.resolve();
    this.isCycleRequested = true;
    this.currentRun ??= this.runRequestedCycles();
    return this.currentRun;
  }

  handleConnectivityChange(isConnected: boolean): void {
    if (isConnected) {
      void this.requestSync();
    } else {
      // A request on the lost connection would otherwise delay the next cycle until its timeout.
      this.abortController.abort();
      this.store.setState({ isOnline: false });
    }
  }

  stopSyncing(): void {
    this.isStopped = true;
    clearTimeout(this.timer);
    this.abortController.abort();
  }

  private async runRequestedCycles(): Promise<void> {
    clearTimeout(this.timer);
    this.store.setState({ isSyncing: true });
    while (this.isCycleRequested && !this.isStopped) {
      this.isCycleRequested = false;
      await this.attemptCycle();
    }
    this.currentRun = null;
    if (this.isStopped) return;
    this.store.setState({ isSyncing: false });
    const delayMs = this.failureCount > 0 ? computeRetryDelayMs(this.failureCount) : POLL_INTERVAL_MS;
    this.timer = setTimeout(() => this.requestSync(), delayMs);
  }

  private async attemptCycle(): Promise<void> {
    this.abortController = new AbortController();
    try {
      if (await this.runCycle(this.abortController.signal)) this.isCycleRequested = true;
      this.failureCount = 0;
      this.store.setState({ isOnline: true, errorMessage: null });
    } catch (error) {
      this.failureCount += 1;
      this.store.setState({
        isOnline: !hasErrorCode(error, NETWORK_ERROR_CODE),
        errorMessage: describeError(error),
      });
    }
  }
}
