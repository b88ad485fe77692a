import { HistoryCache } from './historyCache';
import { mergeChanges, type RecordChanges } from './recordChanges';
import { buildCompactedChunks, partitionChanges } from './recordChunks';
import {
  EMPTY_MANIFEST,
  getRange,
  listChunkIndexes,
  truncateLogs,
  type Chunk,
  type LogName,
  type Manifest,
  type PullProgress,
  type RecordLog,
} from './recordLog';
import type { RecordMaps } from '../domain/recordMaps';

export const MAX_ACTIVE_CHUNK_COUNT = 500;

/** The device's copy of server records, in memory and in a RecordLog. Callers must not overlap its methods. */
export class RecordCache {
  active: RecordMaps = {};
  readonly history: HistoryCache;
  private manifest = EMPTY_MANIFEST;

  constructor(private readonly log: RecordLog) {
    this.history = new HistoryCache(log);
  }

  get progress(): PullProgress {
    return this.manifest.progress;
  }

  get chunkRanges(): Manifest['ranges'] {
    return this.manifest.ranges;
  }

  /** Reads the active chunks that this instance has not seen, which is all of them at launch. */
  async readNewChunks(): Promise<void> {
    const manifest = await this.log.readManifest();
    const knownRange = getRange(this.manifest, 'active');
    const { start, end } = getRange(manifest, 'active');
    const wasRewritten = start !== knownRange.start || end < knownRange.end;
    const unreadRange = { start: wasRewritten ? start : knownRange.end, end };
    const chunks = await this.log.readChunks('active', listChunkIndexes(unreadRange));
    // History first: a record that leaves the active log must not reveal an older version.
    await this.history.applyManifest(manifest);
    if (wasRewritten) {
      this.active = {};
      this.history.activeDeletions = [];
    }
    this.mergeActiveChunks(chunks);
    this.manifest = manifest;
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
    await this.history.applyManifest(this.manifest);

    const { start, end } = getRange(this.manifest, 'active');
    if (end - start > MAX_ACTIVE_CHUNK_COUNT) {
      const compactedChunks = buildCompactedChunks(this.active, this.history.activeDeletions);
      await this.rewriteLogs(['active'], compactedChunks, progress);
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
    this.active = mergeChanges(this.active, chunks);
    this.history.addActiveDeletions(chunks.flatMap((chunk) => chunk.deletions));
  }
}
