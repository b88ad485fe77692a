import { mergeChanges, type RecordChanges } from './recordChanges';
import { buildCompactedChunks, partitionChanges } from './recordChunks';
import {
  EMPTY_MANIFEST,
  getRange,
  truncateLogs,
  type Chunk,
  type LogName,
  type PullProgress,
  type RecordLog,
} from './recordLog';
import type { RecordMaps } from '../domain/recordMaps';
import type { CollectionName, Deletion } from '../types/api';

export const MAX_ACTIVE_CHUNK_COUNT = 500;
const HISTORY_CHUNKS_PER_READ = 10;

/** The device's copy of server records, in memory and in a RecordLog. Callers must not overlap its methods. */
export class RecordCache {
  active: RecordMaps = {};
  history: RecordMaps = {};
  private manifest = EMPTY_MANIFEST;
  private activeDeletions: Deletion[] = [];
  /** The index of the first unread chunk of each history log that is being read. */
  private historyPositions = new Map<CollectionName, number>();

  constructor(private readonly log: RecordLog) {}

  get progress(): PullProgress {
    return this.manifest.progress;
  }

  get storedHistory(): CollectionName[] {
    const historyLogs = Object.entries(this.manifest.ranges).filter(
      ([logName, { start, end }]) => logName !== 'active' && start < end,
    );
    return historyLogs.map(([logName]) => logName as CollectionName);
  }

  /** Reads the active chunks that this instance has not seen, which is all of them at launch. */
  async readNewChunks(): Promise<void> {
    const manifest = await this.log.readManifest();
    const knownRange = getRange(this.manifest, 'active');
    const { start, end } = getRange(manifest, 'active');
    const wasRewritten = start !== knownRange.start || end < knownRange.end;
    const chunks = await this.log.readChunks('active', { start: wasRewritten ? start : knownRange.end, end });
    if (wasRewritten) {
      this.active = {};
      this.history = {};
      this.activeDeletions = [];
      this.historyPositions.clear();
    }
    this.mergeActiveChunks(chunks);
    this.manifest = manifest;
  }

  hasUnreadHistory(collection: CollectionName): boolean {
    return this.getHistoryPosition(collection) < getRange(this.manifest, collection).end;
  }

  async readHistoryBatch(collection: CollectionName): Promise<void> {
    const start = this.getHistoryPosition(collection);
    const end = Math.min(start + HISTORY_CHUNKS_PER_READ, getRange(this.manifest, collection).end);
    const chunks = await this.log.readChunks(collection, { start, end });
    this.history = mergeChanges(this.history, [...chunks, { records: {}, deletions: this.activeDeletions }]);
    this.historyPositions.set(collection, end);
  }

  storePulledChanges(changes: RecordChanges, progress: PullProgress): Promise<void> {
    return this.storeChunks(partitionChanges(changes, this.active), progress);
  }

  /** Keeps even closed records in memory, because the member has just written them and may be viewing them. */
  storePushedChanges({ records, deletions }: RecordChanges): Promise<void> {
    return this.storeChunks([{ logName: 'active', changes: { records, deletions } }], this.progress);
  }

  private async storeChunks(chunks: Chunk[], progress: PullProgress): Promise<void> {
    this.manifest = await this.log.appendChunks({ ...this.manifest, progress }, chunks);
    this.mergeActiveChunks(
      chunks.filter(({ logName }) => logName === 'active').map((chunk) => chunk.changes),
    );

    const { start, end } = getRange(this.manifest, 'active');
    if (end - start > MAX_ACTIVE_CHUNK_COUNT) {
      await this.rewriteLogs(['active'], buildCompactedChunks(this.active, this.activeDeletions), progress);
    }
  }

  /** Replaces every stored record with `pages` in one commit. */
  async replaceRecords(pages: RecordChanges[], progress: PullProgress): Promise<void> {
    // Every record of these pages goes to the active log, where a later page can supersede it.
    const pagedRecords = mergeChanges({}, pages);
    const chunks = pages.flatMap((page) => partitionChanges(page, pagedRecords));
    await this.rewriteLogs(Object.keys(this.manifest.ranges) as LogName[], chunks, progress);
  }

  private async rewriteLogs(logNames: LogName[], chunks: Chunk[], progress: PullProgress): Promise<void> {
    const manifest = await this.log.appendChunks(
      { ...truncateLogs(this.manifest, logNames), progress },
      chunks,
    );
    await this.readNewChunks();
    await this.log.removeUnreferencedChunks(manifest);
  }

  private mergeActiveChunks(chunks: RecordChanges[]): void {
    const deletions = chunks.flatMap((chunk) => chunk.deletions);
    this.active = mergeChanges(this.active, chunks);
    this.history = mergeChanges(this.history, [{ records: {}, deletions }]);
    this.activeDeletions = this.activeDeletions.concat(deletions);
  }

  private getHistoryPosition(collection: CollectionName): number {
    return this.historyPositions.get(collection) ?? getRange(this.manifest, collection).start;
  }
}
