import type { ApiClient } from '../services/apiClient';
import { ApiError } from '../services/apiError';
import { listPendingMutations } from '../store/pendingChanges';
import type { PullProgress } from '../store/recordLog';
import type { Replica } from '../store/replica';
import type { Mutation, Schemas } from '../types/api';
import { isEmptyObject } from '../utils/objects';

type PullResponse = Schemas['PullResponse'];

export type SyncDependencies = {
  api: ApiClient;
  replica: Replica;
  getCurrentTime(): number;
  signal?: AbortSignal;
};

export const SYNC_LOCK = 'sync';

const MAX_BATCH_COUNT = 200;
/** At most 900 kB as UTF-8, which is within the server's limit and a proxy's usual 1 MB. */
const MAX_BATCH_CHARACTERS = 300_000;
const PAYLOAD_TOO_LARGE_STATUS = 413;

/** Pushes the whole queue, then pulls one page, or all active records on a new device. Resolves to true when more pages remain. */
export function runSyncCycle(dependencies: SyncDependencies): Promise<boolean> {
  return dependencies.replica.runLocked(SYNC_LOCK, async () => {
    await dependencies.replica.readStorage();
    await pushQueue(dependencies);
    return pullChanges(dependencies);
  });
}

async function pushQueue(dependencies: SyncDependencies): Promise<void> {
  for (;;) {
    const batch = takeBatch(listPendingMutations(dependencies.replica.store.getState().queue));
    if (batch.length === 0) return;
    await pushBatch(dependencies, batch);
  }
}

/** Takes the longest prefix within the limits. An oversized mutation forms a batch of its own. */
function takeBatch(mutations: Mutation[]): Mutation[] {
  const batch: Mutation[] = [];
  let characterCount = 0;
  for (const mutation of mutations.slice(0, MAX_BATCH_COUNT)) {
    characterCount += JSON.stringify(mutation).length;
    if (batch.length > 0 && characterCount > MAX_BATCH_CHARACTERS) break;
    batch.push(mutation);
  }
  return batch;
}

async function pushBatch(
  { api, replica, getCurrentTime, signal }: SyncDependencies,
  mutations: Mutation[],
): Promise<void> {
  try {
    const body = { sentAt: new Date(getCurrentTime()).toISOString(), mutations };
    const response = await api.sendRequest('post', '/sync/push', { body, signal });
    await replica.storePushResults(response, response.results);
  } catch (error) {
    const isOversized =
      error instanceof ApiError && error.status === PAYLOAD_TOO_LARGE_STATUS && mutations.length === 1;
    if (!isOversized) throw error;
    const results = mutations.map(({ id }) => ({
      id,
      status: 'rejected' as const,
      error: { ...error.body, code: 'payload_too_large' },
    }));
    await replica.storePushResults({ records: {}, deletions: [] }, results);
  }
}

async function pullChanges(dependencies: SyncDependencies): Promise<boolean> {
  const { progress, serverView } = dependencies.replica.store.getState();
  // Records that a push stored before the first pull would never get a tombstone.
  if (progress.cursor === null && !isEmptyObject(serverView.active)) return reloadRecords(dependencies);
  let page = await fetchPage(dependencies, progress.cursor);
  // The user is waiting for these pages, so each one downloads while the previous one is stored.
  while (!page.resetRequired && !page.hasAllActiveRecords) {
    const nextPage = fetchPage(dependencies, page.cursor);
    const storing = storePage(dependencies, page);
    await Promise.allSettled([nextPage, storing]);
    await storing;
    page = await nextPage;
  }
  if (page.resetRequired) return reloadRecords(dependencies);
  await storePage(dependencies, page);
  return page.hasMore;
}

function storePage(dependencies: SyncDependencies, page: PullResponse): Promise<void> {
  return dependencies.replica.storePullPage(page, getProgress(dependencies, page));
}

/** Collects all active records before it replaces the old ones, so an interruption loses nothing. */
async function reloadRecords(dependencies: SyncDependencies): Promise<boolean> {
  let page = await fetchPage(dependencies, null);
  const pages = [page];
  while (!page.hasAllActiveRecords) {
    page = await fetchPage(dependencies, page.cursor);
    if (page.resetRequired) return true;
    pages.push(page);
  }
  await dependencies.replica.replaceRecords(pages, getProgress(dependencies, page));
  return page.hasMore;
}

function fetchPage({ api, signal }: SyncDependencies, cursor: string | null): Promise<PullResponse> {
  return api.sendRequest('get', '/sync/pull', { query: { cursor }, signal });
}

function getProgress(
  { getCurrentTime }: SyncDependencies,
  { cursor, hasMore, hasAllActiveRecords }: PullResponse,
): PullProgress {
  return { cursor, hasMore, hasAllActiveRecords, lastSyncedAt: new Date(getCurrentTime()).toISOString() };
}
